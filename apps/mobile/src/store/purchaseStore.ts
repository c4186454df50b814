import { createStore } from 'zustand';

import type { AppDependencies, PurchaseResult, StorePurchase, TipTier } from '../dependencies';
import type { TipProductId } from '../domain/tipProducts';
import { getStoredTipPurchases } from '../storage/settingsFormat';
import type { SnackbarStore } from './snackbarStore';
import type { StorageGuard } from './storageGuard';

type Catalog = { status: 'loading' | 'unavailable' } | { status: 'ready'; tiers: TipTier[] };

export type Checkout = PurchaseResult | { status: 'purchasing'; productId: TipProductId };

interface PurchaseState {
  catalog: Catalog;
  /** The purchase in progress, or how the latest one ended. */
  checkout: Checkout | null;
  loadCatalog: () => Promise<void>;
  buyTip: (productId: TipProductId) => Promise<void>;
  /** Idempotent: every completed purchase goes through it, however it is reported. */
  recordPurchase: (purchase: StorePurchase) => void;
}

export type PurchaseStore = ReturnType<typeof createPurchaseStore>;

export function createPurchaseStore(
  { tipStore, settingsStorage }: AppDependencies,
  { tryWrite, readOrReplace }: StorageGuard,
  snackbarStore: SnackbarStore,
) {
  const storedPurchases = getStoredTipPurchases(settingsStorage);

  return createStore<PurchaseState>((set, get) => ({
    catalog: { status: 'loading' },
    checkout: null,
    async loadCatalog() {
      const { checkout } = get();
      const isUnsettled = checkout?.status === 'purchasing' || checkout?.status === 'pending';
      set({ catalog: { status: 'loading' }, checkout: isUnsettled ? checkout : null });
      try {
        set({ catalog: { status: 'ready', tiers: await tipStore.loadTiers() } });
      } catch {
        set({ catalog: { status: 'unavailable' } });
      }
    },
    async buyTip(productId) {
      if (get().checkout?.status === 'purchasing') {
        return;
      }
      set({ checkout: { status: 'purchasing', productId } });
      const result = await tipStore.buy(productId);
      if (result.status === 'success') {
        get().recordPurchase(result.purchase);
      }
      set({ checkout: result });
    },
    recordPurchase(purchase) {
      const { productId, transactionId } = purchase;
      const records = readOrReplace(storedPurchases, 'the list of your past tips', []);
      if (!records.some(record => record.transactionId === transactionId)) {
        const record = { productId, transactionId, at: Date.now() };
        // A purchase that stays unfinished, here or below, is recovered at the next foreground.
        if (!tryWrite(() => storedPurchases.write([...records, record]))) {
          return;
        }
        if (get().checkout?.status !== 'purchasing') {
          set({ checkout: { status: 'success', purchase } });
          const { showSnackbar } = snackbarStore.getState();
          showSnackbar({ type: 'success', text: 'Your tip has arrived. Pochi is delighted!' });
        }
      }
      tipStore.finishPurchase(transactionId).catch(() => undefined);
    },
  }));
}
