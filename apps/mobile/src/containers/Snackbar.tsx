import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AnimatedEntrance } from '../components/AnimatedEntrance';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useSnackbarStore } from '../store/storeHooks';
import { shadows } from '../theme/tokens';

const DURATIONS_MS = { success: 3000, error: 6000 };
const ICONS = { success: CircleCheck, error: CircleAlert };

/** Shown at the top, because the keyboard or the quiz options occupy the bottom. */
export function Snackbar() {
  const message = useSnackbarStore(state => state.message);
  const hideSnackbar = useSnackbarStore(state => state.hideSnackbar);
  const { top } = useSafeAreaInsets();
  useAnnouncement(message?.text);

  useEffect(() => {
    if (!message) {
      return;
    }
    const timeoutId = setTimeout(hideSnackbar, DURATIONS_MS[message.type]);
    return () => clearTimeout(timeoutId);
  }, [message, hideSnackbar]);

  if (!message) {
    return null;
  }
  return (
    <View className="pointer-events-none absolute inset-x-3.5 mt-1" style={{ top }}>
      <AnimatedEntrance effect="rise">
        <View
          className="flex-row items-center gap-2.5 rounded-card bg-foreground px-4 py-3.5"
          style={shadows.floating}
        >
          <Icon icon={ICONS[message.type]} color="background" size={20} />
          <Text variant="detail" font="semibold" color="background" className="flex-1">
            {message.text}
          </Text>
        </View>
      </AnimatedEntrance>
    </View>
  );
}
