import type { ReactNode } from 'react';

import { ScreenHeader } from '../components/ScreenHeader';
import { TextButton } from '../components/TextButton';
import { getCharacter } from '../domain/characters';
import { formatKanaList } from '../domain/format';
import { useAppNavigation } from '../navigation/routes';
import { getLatestSession } from '../store/sessionStore';
import { useSessionStore } from '../store/storeHooks';

export function PracticeHeader({ title, avatar }: { title: string; avatar?: ReactNode }) {
  const navigation = useAppNavigation();
  const focusCharacterIds = useSessionStore(state => getLatestSession(state)?.focusCharacterIds);
  const focusCharacters = focusCharacterIds?.map(getCharacter);

  return (
    <ScreenHeader
      title={title}
      subtitle={focusCharacters && `Practising ${formatKanaList(focusCharacters)}`}
      avatar={avatar}
      action={<TextButton label="Finish" onPress={() => navigation.goBack()} />}
    />
  );
}
