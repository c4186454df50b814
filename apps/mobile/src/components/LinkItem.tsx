import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { ListItem, type ListItemProps } from './ListItem';

interface LinkItemProps extends Omit<ListItemProps, 'accessory' | 'value'> {
  onPress: () => void;
  testID?: string;
}

export function LinkItem({ onPress, testID, ...props }: LinkItemProps) {
  return (
    <Pressable
      role="button"
      aria-label={props.title}
      accessibilityHint={props.description}
      testID={testID}
      onPress={onPress}
      className="active:bg-surfaceMuted"
    >
      <ListItem {...props} accessory={<Icon icon={ChevronRight} size={20} />} />
    </Pressable>
  );
}
