import type { ReactNode } from 'react';

import { ScreenHeader } from '../components/ScreenHeader';
import { TextButton } from '../components/TextButton';
import { getCharacter } from '../domain/characters';
import { useAppNavigation } from '../navigation/routes';
import { useSessionStore } from '../store/storeHooks';

export function PracticeHeader({ title, avatar }: { title: string; avatar?: ReactNode }) {
  const navigation = useAppNavigation();
  const focusCharacterIds = useSessionStore(({ session }) => session?.focusCharacterIds);
  const focusKana = focusCharacterIds?.map(id => getCharacter(id).kana).join('');

  return (
    <ScreenHeader
      title={title}
      subtitle={focusKana && `Practising ${focusKana}`}
      avatar={avatar}
      action={<TextButton label="Finish" onPress={() => navigation.goBack()} />}
    />
  );
}
