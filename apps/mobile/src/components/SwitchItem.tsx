import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { shadows } from '../theme/tokens';
import { ListItem } from './ListItem';

const THUMB_TRAVEL = 20;

interface SwitchItemProps {
  title: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target and the accessible control. */
export function SwitchItem({ title, description, isOn, onChange }: SwitchItemProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      className="active:bg-surfaceMuted"
    >
      <ListItem
        title={title}
        description={description}
        accessory={
          <View
            className={`w-[50px] flex-row rounded-full p-0.5 ${isOn ? 'bg-primary' : 'bg-disabled'}`}
          >
            <Animated.View style={thumbStyle}>
              <View
                className="h-[26px] w-[26px] rounded-full bg-onDarkFill"
                style={shadows.control}
              />
            </Animated.View>
          </View>
        }
      />
    </Pressable>
  );
}
