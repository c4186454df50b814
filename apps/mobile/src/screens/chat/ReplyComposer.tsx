import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ScaleOnPress } from '../../components/ScaleOnPress';
import { TextField } from '../../components/TextField';
import { useProgressStore } from '../../store/storeHooks';
import { PinnedPrompt } from './PinnedPrompt';
import { useKeyboardDetection } from './useKeyboardDetection';
import { useReplyField } from './useReplyField';

export function ReplyComposer() {
  const script = useProgressStore(state => state.selectedScript);
  const { fieldRef, hasText, handleChangeText, handleSend } = useReplyField();
  const [isFieldFocused, setIsFieldFocused] = useState(true);
  useKeyboardDetection(isFieldFocused);

  return (
    <View className="flex-row items-center gap-2 border-t border-divider px-3.5 py-2">
      <PinnedPrompt />
      <TextField
        ref={fieldRef}
        aria-label={`Reply in ${script}`}
        placeholder={`Reply in ${script}`}
        testID="chat-input"
        autoFocus
        // False would remove the suggestion bar, which is how katakana is typed.
        autoCorrect
        autoCapitalize="none"
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSend}
        onFocus={() => setIsFieldFocused(true)}
        onBlur={() => setIsFieldFocused(false)}
        className="min-h-11 min-w-0 flex-1 rounded-full py-2"
      />
      <ScaleOnPress aria-label="Send" testID="chat-send" onPress={handleSend}>
        <View
          className={`h-11 w-11 items-center justify-center rounded-full ${hasText ? 'bg-bubbleCorrect' : 'bg-surfaceMuted'}`}
        >
          <Icon icon={ArrowUp} color={hasText ? 'onDarkFill' : 'muted'} strokeWidth={2.5} />
        </View>
      </ScaleOnPress>
    </View>
  );
}
