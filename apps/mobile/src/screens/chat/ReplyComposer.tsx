import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useEffect, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ScaleOnPress } from '../../components/ScaleOnPress';
import { TextField } from '../../components/TextField';
import { useAppNavigation } from '../../navigation/routes';
import { useChatStore, useKeyboardStore, useProgressStore } from '../../store/storeHooks';
import { PinnedPrompt } from './PinnedPrompt';
import { useKeyboardDetection } from './useKeyboardDetection';

export function ReplyComposer() {
  const navigation = useAppNavigation();
  const script = useProgressStore(state => state.selectedScript);
  const sendReply = useChatStore(state => state.sendReply);
  const observeTypedText = useKeyboardStore(state => state.observeTypedText);
  const fieldRef = useRef<TextInput>(null);
  const textRef = useRef('');
  const [hasText, setHasText] = useState(false);
  const [isFieldFocused, setIsFieldFocused] = useState(true);
  useKeyboardDetection(isFieldFocused);

  // Brings the keyboard back after the help screen. A field cannot take focus mid-transition.
  useEffect(
    () =>
      navigation.addListener('transitionEnd', ({ data }) => {
        if (!data.closing) {
          fieldRef.current?.focus();
        }
      }),
    [navigation],
  );

  function handleChangeText(text: string) {
    textRef.current = text;
    setHasText(text.trim() !== '');
  }

  function handleSend() {
    const text = textRef.current;
    fieldRef.current?.clear();
    handleChangeText('');
    observeTypedText(text);
    sendReply(text);
  }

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
        // eslint-disable-next-line @typescript-eslint/no-deprecated -- react-native-web lacks submitBehavior.
        blurOnSubmit={false}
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
