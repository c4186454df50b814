import type { TipStore, Unsubscribe } from '../dependencies';
import type { PurchaseStore } from '../store/purchaseStore';
import { subscribeToForeground } from './appActivity';

/** Records the purchases that complete outside `buy`: approved later, or left unfinished. */
export function startPurchaseRecovery(
  tipStore: TipStore,
  purchaseStore: PurchaseStore,
): Unsubscribe {
  const { recordPurchase } = purchaseStore.getState();

  async function recordUnfinishedPurchases() {
    // An unreachable store is asked again at the next foreground.
    const purchases = await tipStore.getUnfinishedPurchases().catch(() => []);
    purchases.forEach(recordPurchase);
  }

  const unsubscribeFromPurchases = tipStore.subscribeToPurchases(recordPurchase);
  const unsubscribeFromForeground = subscribeToForeground(() => void recordUnfinishedPurchases());
  void recordUnfinishedPurchases();

  return () => {
    unsubscribeFromPurchases();
    unsubscribeFromForeground();
  };
}
