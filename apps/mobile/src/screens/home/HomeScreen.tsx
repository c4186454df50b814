import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';

import { Heading } from '../../components/Heading';
import { IconButton } from '../../components/IconButton';
import { LinkItem } from '../../components/LinkItem';
import { ListGroup } from '../../components/ListGroup';
import { ScrollScreen } from '../../components/ScrollScreen';
import { ScriptToggle } from '../../containers/ScriptToggle';
import type { Mode } from '../../domain/attempt';
import { getFocusSuggestion } from '../../domain/focusSuggestion';
import { useStartSession } from '../../hooks/useStartSession';
import { useVisibleProgress } from '../../hooks/useVisibleProgress';
import { useAppNavigation } from '../../navigation/routes';
import { DeckSummary } from './DeckSummary';
import { Greeting } from './Greeting';
import { ChatCard, QuizCard } from './ModeCards';
import { SuggestionItem } from './SuggestionItem';

function HomeHeader() {
  const navigation = useAppNavigation();
  return (
    <View className="min-h-14 flex-row items-center justify-between pl-5 pr-2.5">
      <Heading variant="title">Pochikana</Heading>
      <IconButton
        icon={Settings}
        aria-label="Settings"
        testID="open-settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

export function HomeScreen() {
  const navigation = useAppNavigation();
  const progress = useVisibleProgress();
  const startSession = useStartSession();
  const { script } = progress.deckState;
  const suggestion = getFocusSuggestion(progress);

  function startMode(mode: Mode) {
    startSession({ mode, script, focusCharacterIds: null });
  }

  return (
    <ScrollScreen header={<HomeHeader />} className="gap-4 px-5">
      <Greeting progress={progress} />
      <ScriptToggle />
      <View className="mb-1.5 gap-3">
        <QuizCard script={script} onPress={() => startMode('quiz')} />
        <ChatCard script={script} onPress={() => startMode('chat')} />
      </View>
      <DeckSummary progress={progress} />
      <ListGroup isInset>
        {suggestion && <SuggestionItem suggestion={suggestion} />}
        <LinkItem
          icon={LayoutGrid}
          title="Progress"
          testID="open-progress"
          onPress={() => navigation.navigate('Progress')}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
