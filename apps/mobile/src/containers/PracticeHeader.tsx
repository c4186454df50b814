import type { ReactNode } from 'react';

import { ScreenHeader } from '../components/ScreenHeader';
import { TextButton } from '../components/TextButton';
import { formatKanaList } from '../domain/format';
import { useAppNavigation } from '../navigation/routes';
import { getLatestSession } from '../store/sessionStore';
import { useSessionStore } from '../store/storeHooks';

export function PracticeHeader({ title, avatar }: { title: string; avatar?: ReactNode }) {
  const navigation = useAppNavigation();
  const focusCharacterIds = useSessionStore(state => getLatestSession(state)?.focusCharacterIds);

  return (
    <ScreenHeader
      title={title}
      subtitle={focusCharacterIds ? `Practising ${formatKanaList(focusCharacterIds)}` : undefined}
      avatar={avatar}
      action={<TextButton label="Finish" onPress={() => navigation.goBack()} />}
    />
  );
}
