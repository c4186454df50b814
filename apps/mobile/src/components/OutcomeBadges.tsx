import LockOpen from 'lucide-react-native/icons/lock-open';
import Timer from 'lucide-react-native/icons/timer';

import { formatBestTime, UNLOCK_NOTE } from '../domain/format';
import { AnimatedEntrance } from './AnimatedEntrance';
import { Badge } from './Badge';

export function BestTimeBadge({ bestMs }: { bestMs: number }) {
  return (
    <AnimatedEntrance effect="zoom">
      <Badge
        variant="accent"
        icon={Timer}
        label={formatBestTime(bestMs)}
        testID="best-time-badge"
      />
    </AnimatedEntrance>
  );
}

export function UnlockBadge() {
  return (
    <AnimatedEntrance effect="zoom">
      <Badge variant="tinted" icon={LockOpen} label={UNLOCK_NOTE} />
    </AnimatedEntrance>
  );
}
