import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { ScriptToggle } from '../../containers/ScriptToggle';
import { formatCount } from '../../domain/format';
import { useAppNavigation } from '../../navigation/routes';
import { getSelectedProgress } from '../../store/progressStore';
import { useProgressStore } from '../../store/storeHooks';
import { History } from './History';
import { MasteryChart } from './MasteryChart';
import { MasteryLegend } from './MasteryLegend';

function SelectionInstruction() {
  return (
    <View className="gap-1">
      <Text variant="headline">Choose what to practise</Text>
      <Text color="muted">Tap characters, or a circle for a row.</Text>
    </View>
  );
}

function OpenFocusButton({ selectedIds }: { selectedIds: string[] }) {
  const navigation = useAppNavigation();
  const isEmpty = selectedIds.length === 0;
  return (
    <Button
      label={isEmpty ? 'Practise' : `Practise ${formatCount(selectedIds.length, 'character')}`}
      isDisabled={isEmpty}
      onPress={() => navigation.navigate('Focus', { characterIds: selectedIds })}
    />
  );
}

export function ProgressScreen() {
  const progress = useProgressStore(getSelectedProgress);
  /** Null unless the learner is choosing characters to practise. */
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  // The base chart fills the screen, so the rest renders after the first frame.
  const isFullyRendered = useDeferredValue(true, false);
  const chartProps = { progress, selectedIds, onSelect: setSelectedIds };

  return (
    <ScrollScreen
      header={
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
      }
      footer={selectedIds && <OpenFocusButton selectedIds={selectedIds} />}
      className="gap-6"
    >
      <View className="gap-4 px-5">
        {/* Both alternatives have this height, so that the chart stays in place. */}
        <View className="min-h-20 justify-center gap-4">
          {selectedIds ? (
            <SelectionInstruction />
          ) : (
            <>
              <ScriptToggle />
              <MasteryLegend progress={progress} />
            </>
          )}
        </View>
        <MasteryChart group="base" {...chartProps} />
        {isFullyRendered && <MasteryChart group="dakuten" {...chartProps} />}
      </View>
      {isFullyRendered && !selectedIds && <History progress={progress} />}
    </ScrollScreen>
  );
}
