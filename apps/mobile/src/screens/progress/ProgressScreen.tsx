import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { ScriptToggle } from '../../containers/ScriptToggle';
import { formatCount } from '../../domain/format';
import { useAppNavigation } from '../../navigation/routes';
import { useProgressStore } from '../../store/storeHooks';
import { History } from './History';
import { MasteryChart } from './MasteryChart';
import { MasteryLegend } from './MasteryLegend';

function SelectionInstruction() {
  return (
    <View className="min-h-11 justify-center">
      <Text color="muted">Tap characters to practise, or a circle for its whole row.</Text>
    </View>
  );
}

function SelectionFooter({ selectedIds }: { selectedIds: string[] }) {
  const navigation = useAppNavigation();
  const isEmpty = selectedIds.length === 0;
  return (
    <ScreenFooter>
      <Button
        label={isEmpty ? 'Practise' : `Practise ${formatCount(selectedIds.length, 'character')}`}
        isDisabled={isEmpty}
        onPress={() => navigation.navigate('Focus', { characterIds: selectedIds })}
      />
    </ScreenFooter>
  );
}

export function ProgressScreen() {
  const progress = useProgressStore(state => state.snapshot.scripts[state.selectedScript]);
  /** Null unless the learner is choosing characters to practise. */
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);

  return (
    <Screen>
      <ScreenHeader
        title="Progress"
        action={
          selectedIds ? (
            <TextButton label="Cancel" onPress={() => setSelectedIds(null)} />
          ) : (
            <TextButton label="Select" onPress={() => setSelectedIds([])} />
          )
        }
      />
      <ScreenBody className="gap-6">
        <View className="gap-4 px-5">
          {selectedIds ? <SelectionInstruction /> : <ScriptToggle />}
          <MasteryLegend progress={progress} />
          <MasteryChart progress={progress} selectedIds={selectedIds} onSelect={setSelectedIds} />
        </View>
        {!selectedIds && <History progress={progress} />}
      </ScreenBody>
      {selectedIds && <SelectionFooter selectedIds={selectedIds} />}
    </Screen>
  );
}
