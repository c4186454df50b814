import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../dependencies';

const FEEDBACK_TYPES = { success: 'notificationSuccess', error: 'notificationError' } as const;

export const haptics: Haptics = {
  playHaptic: type => trigger(FEEDBACK_TYPES[type]),
};
