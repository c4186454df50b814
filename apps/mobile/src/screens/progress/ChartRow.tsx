import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { type Character, getRomajiLabel } from '../../domain/characters';
import { getAccuracy, getCombinedStat } from '../../domain/characterStat';
import { isInActiveDeck } from '../../domain/deck';
import { toggleSelection } from '../../domain/focus';
import { getMastery } from '../../domain/mastery';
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
      aria-label={`Row ${characters.map(({ kana }) => kana).join('')}`}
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
      {row.map((character, columnIndex) => (
        <View key={columnIndex} className="flex-1">
          {character && (
            <Pressable
              role={selectedIds ? 'checkbox' : 'button'}
              aria-label={`${character.kana}, ${getRomajiLabel(character)}, ${getMastery(progress, character)}`}
              aria-checked={selectedIds?.includes(character.id)}
              disabled={selectedIds !== null && isLocked}
              onPress={() => handlePress(character)}
              className="grow active:opacity-70"
            >
              <MasteryCell
                character={character}
                mastery={getMastery(progress, character)}
                recentAccuracy={getAccuracy(getCombinedStat(progress.stats, character.id).recent)}
                isSelected={selectedIds?.includes(character.id) ?? false}
              />
            </Pressable>
          )}
        </View>
      ))}
    </View>
  );
}
