import { Platform } from 'react-native';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type Purchase,
  type PurchaseError,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from 'react-native-iap';

import type { PurchaseResult, StorePurchase, TipStore, TipTier } from '../dependencies';
import { TIP_PRODUCT_IDS, type TipProductId } from '../domain/tipProducts';
import { getResultForErrorCode } from './purchaseErrors';

interface PurchaseRequest {
  productId: TipProductId;
  resolve: (result: PurchaseResult) => void;
}

/** Precedes every store call: it is a no-op while connected, and reconnects otherwise. */
async function ensureConnection(): Promise<void> {
  if (!(await initConnection())) {
    throw new Error('initConnection returned false');
  }
}

async function loadTiers(): Promise<TipTier[]> {
  await ensureConnection();
  const products = await fetchProducts({ skus: [...TIP_PRODUCT_IDS], type: 'in-app' });

  // iOS omits an unknown product; Android returns a placeholder with an empty displayPrice.
  const tiers = TIP_PRODUCT_IDS.flatMap(productId => {
    const displayPrice = products?.find(product => product.id === productId)?.displayPrice;
    return displayPrice ? [{ productId, displayPrice }] : [];
  });
  if (tiers.length === 0) {
    throw new Error('The store has no priced product for any of TIP_PRODUCT_IDS');
  }
  return tiers;
}

function isPaid(purchase: Purchase): boolean {
  return purchase.purchaseState === 'purchased';
}

/** iOS also sends a fetchProducts failure to the purchase error listener. */
function isProductFetchError(error: PurchaseError): boolean {
  return Platform.OS === 'ios' && error.code === ErrorCode.QueryProduct;
}

export function createTipStore(): TipStore {
  // finishTransaction takes the whole purchase, while the app stores only its id.
  const purchasesById = new Map<string, Purchase>();
  // Play rejects a second consume call, so callers share one promise per transaction.
  const finishPromisesById = new Map<string, Promise<void>>();
  let latestRequest: PurchaseRequest | undefined;

  function trackPurchase(purchase: Purchase): StorePurchase {
    purchasesById.set(purchase.id, purchase);
    // purchase.transactionId can be null on Android.
    return { productId: purchase.productId, transactionId: purchase.id };
  }

  async function consumePurchase(transactionId: string): Promise<void> {
    const purchase = purchasesById.get(transactionId);
    if (!purchase) {
      throw new Error('transactionId does not match a purchase that the store reported');
    }
    await ensureConnection();
    await finishTransaction({ purchase, isConsumable: true });
  }

  // The outcome of requestPurchase arrives only through these listeners. They are registered once:
  // a listener added later is sent the errors of earlier calls.
  purchaseUpdatedListener(purchase => {
    if (purchase.productId === latestRequest?.productId) {
      latestRequest.resolve(
        isPaid(purchase)
          ? { status: 'success', purchase: trackPurchase(purchase) }
          : { status: 'pending' },
      );
    }
  });
  purchaseErrorListener(error => {
    if (!isProductFetchError(error)) {
      latestRequest?.resolve(getResultForErrorCode(error.code));
    }
  });

  return {
    loadTiers,

    async buy(productId) {
      try {
        await ensureConnection();
      } catch {
        return getResultForErrorCode(ErrorCode.InitConnection);
      }
      return new Promise(resolve => {
        latestRequest = { productId, resolve };
        requestPurchase({
          type: 'in-app',
          request: { apple: { sku: productId }, google: { skus: [productId] } },
        }).catch(() => resolve(getResultForErrorCode(ErrorCode.Unknown)));
      });
    },

    async finishPurchase(transactionId) {
      const finishPromise = finishPromisesById.get(transactionId) ?? consumePurchase(transactionId);
      finishPromisesById.set(transactionId, finishPromise);
      try {
        await finishPromise;
      } catch (error) {
        finishPromisesById.delete(transactionId);
        throw error;
      }
    },

    async getUnfinishedPurchases() {
      await ensureConnection();
      const purchases =
        Platform.OS === 'ios' ? await getPendingTransactionsIOS() : await getAvailablePurchases();
      return purchases.filter(isPaid).map(trackPurchase);
    },

    subscribeToPurchases(listener) {
      const subscription = purchaseUpdatedListener(purchase => {
        if (isPaid(purchase)) {
          listener(trackPurchase(purchase));
        }
      });
      return () => subscription.remove();
    },
  };
}
