import Bone from 'lucide-react-native/icons/bone';
import Coffee from 'lucide-react-native/icons/coffee';
import Soup from 'lucide-react-native/icons/soup';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListItem, type ListItemProps } from '../../components/ListItem';
import { Text } from '../../components/Text';
import type { TipTier } from '../../dependencies';
import { TIP_PRODUCT_IDS, type TipProductId } from '../../domain/tipProducts';
import { usePurchaseStore } from '../../store/storeHooks';
import { useColors } from '../../theme/ThemeProvider';

const TIER_ITEMS: Record<TipProductId, ListItemProps> = {
  'com.pochikana.app.tip.small': { icon: Bone, title: 'Small tip', description: 'A biscuit' },
  'com.pochikana.app.tip.medium': {
    icon: Coffee,
    title: 'Medium tip',
    description: 'A cup of matcha',
  },
  'com.pochikana.app.tip.large': { icon: Soup, title: 'Large tip', description: 'A bowl of ramen' },
};

function PricePlaceholder() {
  return (
    <View
      accessible
      aria-label="Loading price"
      className="h-11 w-20 items-center justify-center rounded-button bg-surfaceMuted"
    >
      <ActivityIndicator color={useColors().muted} />
    </View>
  );
}

function PriceButton({ tier: { productId, displayPrice } }: { tier: TipTier }) {
  const buyTip = usePurchaseStore(state => state.buyTip);
  const purchasingId = usePurchaseStore(({ checkout }) =>
    checkout?.status === 'purchasing' ? checkout.productId : null,
  );
  return (
    <Button
      label={displayPrice}
      aria-label={`${TIER_ITEMS[productId].title}, ${displayPrice}`}
      variant="tinted"
      isSmall
      isDisabled={purchasingId !== null}
      isBusy={purchasingId === productId}
      className="min-w-20"
      onPress={() => void buyTip(productId)}
    />
  );
}

/** `tiers` is null while the store's prices load. */
export function TierList({ tiers }: { tiers: TipTier[] | null }) {
  return (
    <View className="gap-3.5">
      <ListGroup>
        {tiers
          ? tiers.map(tier => (
              <ListItem
                key={tier.productId}
                {...TIER_ITEMS[tier.productId]}
                accessory={<PriceButton tier={tier} />}
              />
            ))
          : TIP_PRODUCT_IDS.map(productId => (
              <ListItem
                key={productId}
                {...TIER_ITEMS[productId]}
                accessory={<PricePlaceholder />}
              />
            ))}
      </ListGroup>
      <Text variant="caption" color="muted" className="text-center">
        Each tip is a one-time payment
      </Text>
    </View>
  );
}
