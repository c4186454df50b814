import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { RichText } from '../../components/RichText';
import { Text } from '../../components/Text';
import { getCharacter, getGroupCharacters } from '../../domain/characters';
import { formatPercentage, NO_VALUE } from '../../domain/format';
import type { ScriptProgress } from '../../domain/progress';
import {
  getUnlockConditions,
  UNLOCK_ACCURACY_WINDOW,
  UNLOCK_MIN_ACCURACY,
  UNLOCK_MIN_ATTEMPTS,
} from '../../domain/unlock';

function ConditionItem({ label, value, isMet }: { label: string; value: string; isMet: boolean }) {
  const status = isMet ? 'Done' : value;
  return (
    <View accessible aria-label={`${label}: ${status}`} className="flex-row items-center gap-2.5">
      <Icon
        icon={isMet ? CircleCheck : CircleDashed}
        color={isMet ? 'primary' : 'muted'}
        size={19}
      />
      <Text variant="detail" className="flex-1">
        {label}
      </Text>
      <Text variant="detail" color="muted" isTabular>
        {status}
      </Text>
    </View>
  );
}

export function UnlockChecklist({ progress }: { progress: ScriptProgress }) {
  const { script } = progress.deckState;
  const { attempts, accuracy, coverage } = getUnlockConditions(progress);
  const baseCount = getGroupCharacters(script, 'base').length;
  const dakutenCount = getGroupCharacters(script, 'dakuten').length;
  const accuracySuffix = attempts.count < UNLOCK_ACCURACY_WINDOW ? ' so far' : '';
  const examples = `${getCharacter(`${script}-ga`).kana} and ${getCharacter(`${script}-ba`).kana}`;

  return (
    <View className="gap-[9px]">
      <RichText variant="caption" color="muted">
        {`To unlock ${dakutenCount} voiced characters, like ${examples}`}
      </RichText>
      <ConditionItem
        label={`Give ${UNLOCK_MIN_ATTEMPTS} answers`}
        value={`${attempts.count} of ${UNLOCK_MIN_ATTEMPTS}`}
        isMet={attempts.isMet}
      />
      <ConditionItem
        label={`Get ${formatPercentage(UNLOCK_MIN_ACCURACY)} of your last ${UNLOCK_ACCURACY_WINDOW} right`}
        value={attempts.count === 0 ? NO_VALUE : formatPercentage(accuracy.ratio) + accuracySuffix}
        isMet={accuracy.isMet}
      />
      <ConditionItem
        label="Get every character right twice"
        value={`${baseCount - coverage.remainingCharacters.length} of ${baseCount}`}
        isMet={coverage.isMet}
      />
    </View>
  );
}
