import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Heading } from '../../components/Heading';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const TITLE = 'Store unavailable';

export function StoreUnavailable({ onRetry }: { onRetry: () => void }) {
  useAnnouncement(TITLE);
  return (
    <View className="mx-5 items-center gap-1.5 border-t border-divider pt-6">
      <Icon icon={CloudOff} size={28} />
      <Heading>{TITLE}</Heading>
      <Text variant="detail" color="muted" className="text-center">
        Check your connection and try again.
      </Text>
      <Button label="Try again" variant="secondary" className="mt-3 min-w-40" onPress={onRetry} />
    </View>
  );
}
