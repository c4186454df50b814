import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Sprout from 'lucide-react-native/icons/sprout';

import { LinkItem } from '../../components/LinkItem';
import type { FocusSuggestion } from '../../domain/focusSuggestion';
import { formatKanaList } from '../../domain/format';
import { useAppNavigation } from '../../navigation/routes';

function describeSuggestion({ reason, characters }: FocusSuggestion) {
  switch (reason) {
    case 'firstRow':
      return { icon: Sprout, title: `Start with ${formatKanaList(characters)}` };
    case 'nextRow':
      return { icon: Sprout, title: `Next, meet ${formatKanaList(characters)}` };
    case 'unlock': {
      const remainder = characters.length === 1 ? 'one' : characters.length;
      return { icon: LockOpen, title: `Practise the last ${remainder} to unlock` };
    }
    case 'confusionPair':
      return { icon: ArrowLeftRight, title: `Tell ${formatKanaList(characters, ' and ')} apart` };
  }
}

export function SuggestionItem({ suggestion }: { suggestion: FocusSuggestion }) {
  const navigation = useAppNavigation();
  const characterIds = suggestion.characters.map(character => character.id);
  return (
    <LinkItem
      {...describeSuggestion(suggestion)}
      onPress={() => navigation.navigate('Focus', { characterIds })}
    />
  );
}
