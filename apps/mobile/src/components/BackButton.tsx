import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';

import { IconButton } from './IconButton';

export function BackButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      size={26}
      aria-label="Back"
      testID="back-button"
      onPress={() => navigation.goBack()}
    />
  );
}
