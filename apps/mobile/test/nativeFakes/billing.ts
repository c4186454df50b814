import { Platform } from 'react-native';
import type { NitroPurchase, NitroPurchaseResult } from 'react-native-iap';

type PurchaseListener = (purchase: NitroPurchase) => void;
type ErrorListener = (error: NitroPurchaseResult) => void;
type PurchaseState = NitroPurchase['purchaseState'];

function createInitialState() {
  return {
    isReachable: true,
    isConnected: false,
    prices: new Map([
      ['com.pochikana.app.tip.small', '¥160'],
      ['com.pochikana.app.tip.medium', '¥480'],
      ['com.pochikana.app.tip.large', '¥1,000'],
    ]),
    requestedProductId: undefined as string | undefined,
    purchaseCount: 0,
    unfinishedPurchases: new Map<string, NitroPurchase>(),
    purchaseListener: undefined as PurchaseListener | undefined,
    errorListener: undefined as ErrorListener | undefined,
  };
}

const state = createInitialState();

function createNativeError(code: string) {
  return new Error(JSON.stringify({ code, message: `Native message for ${code}` }));
}

/** iOS connects on demand; Android fails until initConnection is called again. */
function assertConnected() {
  if (Platform.OS === 'android' && !state.isConnected) {
    throw createNativeError('not-prepared');
  }
}

/** The app store's side of a purchase, as tests control it. */
export const nativeBilling = {
  state,

  reset() {
    Object.assign(state, createInitialState());
  },

  createPurchase(productId: string, purchaseState: PurchaseState = 'purchased'): NitroPurchase {
    state.purchaseCount += 1;
    const id = `purchase-${state.purchaseCount}`;
    const isIos = Platform.OS === 'ios';
    return {
      id,
      productId,
      purchaseState,
      store: isIos ? 'apple' : 'google',
      // Without a Play order id, transactionId is null and id is the purchase token.
      transactionId: isIos ? id : null,
      purchaseToken: isIos ? 'signed-transaction' : id,
      transactionDate: 0,
      quantity: 1,
      isAutoRenewing: false,
    };
  },

  /** Stores a purchase without an event, as when it happens while the app is not running. */
  addUnfinishedPurchase(purchase: NitroPurchase) {
    state.unfinishedPurchases.set(purchase.id, purchase);
  },

  deliverPurchase(purchase: NitroPurchase) {
    nativeBilling.addUnfinishedPurchase(purchase);
    nativeBilling.emitPurchaseUpdate(purchase);
  },

  emitPurchaseUpdate(purchase: NitroPurchase) {
    state.purchaseListener?.(purchase);
  },

  emitError(code: string) {
    state.errorListener?.({ code, message: `Native message for ${code}`, responseCode: -1 });
  },
};

/** Follows react-native-iap's HybridRnIap.swift and HybridRnIap.kt. */
export const iapHybridObject = {
  async initConnection() {
    state.isConnected = state.isReachable;
    if (Platform.OS === 'android' && !state.isReachable) {
      throw createNativeError('init-connection');
    }
    return state.isConnected;
  },

  async fetchProducts(skus: string[]) {
    assertConnected();
    return skus
      .filter(id => Platform.OS === 'android' || state.prices.has(id))
      .map(id => ({
        id,
        title: id,
        description: '',
        type: 'in-app',
        platform: Platform.OS,
        displayPrice: state.prices.get(id) ?? '',
      }));
  },

  /** Resolves whatever the outcome, which only the listeners receive. */
  async requestPurchase(request: { apple?: { sku: string }; google?: { skus: string[] } }) {
    assertConnected();
    state.requestedProductId = request.apple?.sku ?? request.google?.skus[0];
    return [];
  },

  async finishTransaction({
    ios,
    android,
  }: {
    ios?: { transactionId: string };
    android?: { purchaseToken: string; isConsumable: boolean };
  }) {
    assertConnected();
    if (ios) {
      state.unfinishedPurchases.delete(ios.transactionId);
    }
    if (android?.isConsumable && !state.unfinishedPurchases.delete(android.purchaseToken)) {
      return { responseCode: -1, code: 'item-not-owned', message: 'Item is not owned' };
    }
    return true;
  },

  async getPendingTransactionsIOS() {
    return [...state.unfinishedPurchases.values()];
  },

  /** On iOS this lists entitlements, which never include a consumable. */
  async getAvailablePurchases(options: { android?: { type: string } }) {
    assertConnected();
    return options.android?.type === 'in-app' ? [...state.unfinishedPurchases.values()] : [];
  },

  addPurchaseUpdatedListener(listener: PurchaseListener) {
    state.purchaseListener = listener;
  },

  addPurchaseErrorListener(listener: ErrorListener) {
    state.errorListener = listener;
  },
};
