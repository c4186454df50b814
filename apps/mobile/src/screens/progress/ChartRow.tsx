import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';

import { Icon } from '../../components/Icon';
import type { Character } from '../../domain/characters';
import { toggleSelection } from '../../domain/chart';
import { isInActiveDeck } from '../../domain/deck';
import { formatKanaList } from '../../domain/format';
import type { ScriptProgress } from '../../domain/progress';
import { useAppNavigation } from '../../navigation/routes';
import { MasteryCell } from './MasteryCell';

export interface ChartProps {
  progress: ScriptProgress;
  /** While null, a tap opens the character instead of selecting it. */
  selectedIds: string[] | null;
  onSelect: (selectedIds: string[]) => void;
}

interface RowCheckboxProps {
  characters: Character[];
  isChecked: boolean;
  onPress: () => void;
}

function RowCheckbox({ characters, isChecked, onPress }: RowCheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={`Row ${formatKanaList(characters)}`}
      aria-checked={isChecked}
      onPress={onPress}
      className="flex-1 items-center justify-center active:opacity-50"
    >
      <Icon icon={isChecked ? CircleCheck : Circle} color={isChecked ? 'primary' : 'muted'} />
    </Pressable>
  );
}

export function ChartRow({
  row,
  progress,
  selectedIds,
  onSelect,
}: ChartProps & { row: (Character | null)[] }) {
  const navigation = useAppNavigation();
  const characters = row.filter(character => character !== null);
  const isLocked = !characters.every(character => isInActiveDeck(character, progress.deckState));

  function handlePress(character: Character) {
    if (selectedIds) {
      onSelect(toggleSelection(selectedIds, [character]));
    } else {
      navigation.navigate('Character', { characterId: character.id });
    }
  }

  return (
    <View className="flex-row gap-1.5">
      {selectedIds && (
        <View className="-ml-3 -mr-1.5 w-11">
          {!isLocked && (
            <RowCheckbox
              characters={characters}
              isChecked={characters.every(({ id }) => selectedIds.includes(id))}
              onPress={() => onSelect(toggleSelection(selectedIds, characters))}
            />
          )}
        </View>
      )}
      {row.map((character, columnIndex) =>
        character ? (
          <MasteryCell
            key={columnIndex}
            character={character}
            progress={progress}
            isSelected={selectedIds?.includes(character.id)}
            onPress={() => handlePress(character)}
          />
        ) : (
          <View key={columnIndex} className="flex-1" />
        ),
      )}
    </View>
  );
}
