import Globe from 'lucide-react-native/icons/globe';
import X from 'lucide-react-native/icons/x';
import { Keyboard, Pressable, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/routes';
import { useChatStore, useKeyboardStore } from '../../store/storeHooks';

function FullMessage() {
  return (
    <View className="flex-1">
      <Text font="semibold">Switch to a Japanese keyboard</Text>
      <Text variant="detail">
        Tap the globe key, or add one in your phone’s settings.{' '}
        <Text variant="detail" font="semibold" className="underline">
          Show&nbsp;me&nbsp;how
        </Text>
      </Text>
    </View>
  );
}

export function KeyboardNotice({ isCompact }: { isCompact: boolean }) {
  const navigation = useAppNavigation();
  const isVisible = useKeyboardStore(
    state => state.language === 'other' && !state.isNoticeDismissed,
  );
  const dismissNotice = useKeyboardStore(state => state.dismissNotice);
  // A hint and the full notice do not both fit above a keyboard.
  const isOneLine = useChatStore(({ messages }) => isCompact || messages[0]?.type === 'hint');

  function openHelp() {
    Keyboard.dismiss();
    navigation.navigate('KeyboardHelp');
  }

  if (!isVisible) {
    return null;
  }
  return (
    <View
      testID="keyboard-notice"
      className={`flex-row bg-accentTint ${isOneLine ? '' : 'mx-3.5 mb-2.5 rounded-button'}`}
    >
      <Pressable
        role="button"
        aria-label="Add a Japanese keyboard"
        onPress={openHelp}
        className="flex-1 flex-row gap-3 py-[11px] pl-3.5 active:opacity-60"
      >
        <Icon icon={Globe} color="accentText" />
        {isOneLine ? (
          <Text font="semibold" className="flex-1 underline">
            Add a Japanese keyboard
          </Text>
        ) : (
          <FullMessage />
        )}
      </Pressable>
      <IconButton icon={X} color="muted" size={20} aria-label="Dismiss" onPress={dismissNotice} />
    </View>
  );
}
