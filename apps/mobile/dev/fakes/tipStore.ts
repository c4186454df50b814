import type { PurchaseResult, StorePurchase, TipStore, TipTier } from '../../src/dependencies';
import { createEmitter } from './emitter';
import { simulateLatency } from './latency';

const TIERS: TipTier[] = [
  { productId: 'com.pochikana.app.tip.small', displayPrice: '$0.99' },
  { productId: 'com.pochikana.app.tip.medium', displayPrice: '$2.99' },
  { productId: 'com.pochikana.app.tip.large', displayPrice: '$7.99' },
];

interface FakeTipStore extends TipStore {
  behavior: PurchaseResult['status'] | 'unavailable';
  unfinishedPurchases: StorePurchase[];
  /** What the store does when a payment, possibly a pending one, goes through. */
  completePurchase(productId: string): StorePurchase;
}

export function createFakeTipStore(): FakeTipStore {
  const purchaseEmitter = createEmitter<StorePurchase>();

  async function queryStore<Value>(getValue: () => Value): Promise<Value> {
    await simulateLatency();
    if (tipStore.behavior === 'unavailable') {
      throw new Error('The fake store has behavior "unavailable"');
    }
    return getValue();
  }

  const tipStore: FakeTipStore = {
    behavior: 'success',
    unfinishedPurchases: [],
    loadTiers: () => queryStore(() => TIERS),
    getUnfinishedPurchases: () => queryStore(() => tipStore.unfinishedPurchases),
    subscribeToPurchases: purchaseEmitter.subscribe,
    async buy(productId) {
      await simulateLatency();
      switch (this.behavior) {
        case 'success':
          return { status: 'success', purchase: this.completePurchase(productId) };
        case 'cancel':
        case 'pending':
          return { status: this.behavior };
        case 'failure':
        case 'unavailable':
          return { status: 'failure', reason: 'Your payment method was declined.' };
      }
    },
    completePurchase(productId) {
      const purchase = { productId, transactionId: crypto.randomUUID() };
      this.unfinishedPurchases = [...this.unfinishedPurchases, purchase];
      purchaseEmitter.emit(purchase);
      return purchase;
    },
    finishPurchase(transactionId) {
      this.unfinishedPurchases = this.unfinishedPurchases.filter(
        purchase => purchase.transactionId !== transactionId,
      );
      return Promise.resolve();
    },
  };
  return tipStore;
}
