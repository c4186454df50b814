import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useLayoutEffect } from 'react';
import { View } from 'react-native';

import { MascotMessage } from '../../components/MascotMessage';
import { Notice, type NoticeProps } from '../../components/Notice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Checkout } from '../../store/purchaseStore';
import { usePurchaseStore } from '../../store/storeHooks';
import { StoreUnavailable } from './StoreUnavailable';
import { TierList } from './TierList';

const INVITATION = {
  title: 'Treat Pochi',
  description:
    'Pochikana is free, with no ads and no subscription. A tip unlocks nothing. It just helps us keep going.',
};

const THANK_YOU = {
  title: 'Thank you!',
  description:
    'Pochi’s tail hasn’t stopped wagging. Your tip helps keep Pochikana free for everyone.',
  isSmiling: true,
};

function getCheckoutNotice(checkout: Checkout | null): NoticeProps | null {
  if (checkout?.status === 'pending') {
    return {
      variant: 'neutral',
      icon: Hourglass,
      title: 'Your tip awaits approval',
      description: 'It will go through once the store confirms it. There’s no need to stay here.',
    };
  }
  if (checkout?.status === 'failure') {
    return {
      variant: 'error',
      icon: CircleAlert,
      title: 'The tip didn’t go through',
      description: checkout.reason,
    };
  }
  return null;
}

export function TipJarScreen() {
  const catalog = usePurchaseStore(state => state.catalog);
  const checkout = usePurchaseStore(state => state.checkout);
  const loadCatalog = usePurchaseStore(state => state.loadCatalog);
  const notice = getCheckoutNotice(checkout);
  const hasTipped = checkout?.status === 'success';
  useAnnouncement(hasTipped ? THANK_YOU.title : null);

  // Before the first paint, so that the previous visit's result never shows.
  useLayoutEffect(() => {
    void loadCatalog();
  }, [loadCatalog]);

  return (
    <ScrollScreen header={<ScreenHeader title="Tip jar" />} className="gap-6 pt-5">
      <MascotMessage {...(hasTipped ? THANK_YOU : INVITATION)} />
      {notice && (
        <View className="px-5">
          <Notice {...notice} />
        </View>
      )}
      {catalog.status === 'unavailable' ? (
        <StoreUnavailable onRetry={() => void loadCatalog()} />
      ) : (
        <TierList tiers={catalog.status === 'ready' ? catalog.tiers : null} />
      )}
    </ScrollScreen>
  );
}
