import { View } from 'react-native';

import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { Heading } from './Heading';
import { MascotAvatar } from './Mascot';
import { Text } from './Text';

export interface MascotMessageProps {
  title: string;
  description: string;
  isSmiling?: boolean;
}

export function MascotMessage({ title, description, isSmiling }: MascotMessageProps) {
  const avatarSize = useIsShortScreen() ? 76 : 112;
  return (
    <View className="items-center px-7">
      <MascotAvatar size={avatarSize} isSmiling={isSmiling} />
      <Heading variant="display" className="mb-1 mt-3.5 text-center">
        {title}
      </Heading>
      <Text color="muted" className="text-center">
        {description}
      </Text>
    </View>
  );
}
