import { FEEDBACK_MAX_CODE_POINTS } from '@pochikana/contract';
import { useState } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useStores } from '../../store/storeHooks';

const OVER_LIMIT_MESSAGE = 'Too long to send';

interface FeedbackFieldProps {
  codePointCount: number;
  isOverLimit: boolean;
}

export function FeedbackField({ codePointCount, isOverLimit }: FeedbackFieldProps) {
  const { feedbackStore } = useStores();
  // A defaultValue that followed the typing would reach the native field like a value.
  const [initialText] = useState(() => feedbackStore.getState().text);
  const heightClassName = useIsShortScreen() ? 'h-28' : 'h-48';
  const counter = [codePointCount, FEEDBACK_MAX_CODE_POINTS]
    .map(count => count.toLocaleString('en-GB'))
    .join(' / ');
  useAnnouncement(isOverLimit ? OVER_LIMIT_MESSAGE : null);

  return (
    <View className="gap-1.5">
      <TextField
        aria-label="Your feedback"
        placeholder="An idea, a bug, a mistake…"
        multiline
        autoCorrect
        textAlignVertical="top"
        defaultValue={initialText}
        onChangeText={text => feedbackStore.getState().setText(text)}
        className={`rounded-button py-3.5 ${heightClassName}`}
      />
      <View className="flex-row flex-wrap justify-end gap-x-3">
        {isOverLimit && (
          <Text variant="caption" color="error" className="grow">
            {OVER_LIMIT_MESSAGE}
          </Text>
        )}
        <Text variant="caption" color={isOverLimit ? 'error' : 'muted'} isTabular>
          {counter}
        </Text>
      </View>
    </View>
  );
}
