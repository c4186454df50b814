import '../../test/nativeFakes/install';

import { Platform } from 'react-native';
import { resetListenerState } from 'react-native-iap';

import { iapHybridObject, nativeBilling } from '../../test/nativeFakes/billing';
import { TIP_PRODUCT_IDS } from '../domain/tipProducts';
import { createTipStore } from './tipStore';

const [SMALL_TIP, MEDIUM_TIP, LARGE_TIP] = TIP_PRODUCT_IDS;

let tipStore;

function setUpTipStore(osName) {
  jest.replaceProperty(Platform, 'OS', osName);
  // The library logs each native failure before it rethrows it.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  nativeBilling.reset();
  resetListenerState();
  tipStore = createTipStore();
}

/** Buys SMALL_TIP, and calls `emitEvents` once the requestPurchase promise has resolved. */
async function buyWithEvents(emitEvents) {
  const result = tipStore.buy(SMALL_TIP);
  await new Promise(setImmediate);
  emitEvents();
  return result;
}

async function buySuccessfully() {
  const purchase = nativeBilling.createPurchase(SMALL_TIP);
  await buyWithEvents(() => nativeBilling.deliverPurchase(purchase));
  return purchase;
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe.each(['ios', 'android'])('on %s', osName => {
  beforeEach(() => setUpTipStore(osName));

  describe('loadTiers', () => {
    it("returns the three tiers with the store's prices", async () => {
      expect(await tipStore.loadTiers()).toEqual([
        { productId: SMALL_TIP, displayPrice: '¥160' },
        { productId: MEDIUM_TIP, displayPrice: '¥480' },
        { productId: LARGE_TIP, displayPrice: '¥1,000' },
      ]);
    });

    it('omits a product that the store does not know', async () => {
      nativeBilling.state.prices.delete(MEDIUM_TIP);

      const tiers = await tipStore.loadTiers();

      expect(tiers.map(tier => tier.productId)).toEqual([SMALL_TIP, LARGE_TIP]);
    });

    it('rejects when the store knows no product', async () => {
      nativeBilling.state.prices.clear();

      await expect(tipStore.loadTiers()).rejects.toThrow('no priced product');
    });

    it('rejects when the connection fails', async () => {
      nativeBilling.state.isReachable = false;

      await expect(tipStore.loadTiers()).rejects.toThrow(/init-?connection/i);
    });

    it('retries a failed connection', async () => {
      nativeBilling.state.isReachable = false;
      await tipStore.loadTiers().catch(() => {});
      nativeBilling.state.isReachable = true;

      expect(await tipStore.loadTiers()).toHaveLength(3);
    });
  });

  describe('buy', () => {
    it('requests productId from the store', async () => {
      await buySuccessfully();

      expect(nativeBilling.state.requestedProductId).toBe(SMALL_TIP);
    });

    it('returns success with purchase.id as transactionId', async () => {
      const purchase = nativeBilling.createPurchase(SMALL_TIP);

      expect(await buyWithEvents(() => nativeBilling.deliverPurchase(purchase))).toEqual({
        status: 'success',
        purchase: { productId: SMALL_TIP, transactionId: purchase.id },
      });
    });

    it('leaves the purchase unfinished', async () => {
      await buySuccessfully();

      expect(nativeBilling.state.unfinishedPurchases.size).toBe(1);
    });

    it('returns cancel for user-cancelled', async () => {
      const result = await buyWithEvents(() => nativeBilling.emitError('user-cancelled'));

      expect(result).toEqual({ status: 'cancel' });
    });

    it.each([
      ['network-error', 'The store could not be reached. Check your connection and try again.'],
      ['billing-unavailable', 'This phone or store account cannot make purchases at the moment.'],
      ['sku-not-found', 'This tip is not available in your store.'],
      ['already-owned', 'The store is still processing your last tip. Please try again later.'],
      ['developer-error', 'The store could not complete the purchase. Please try again later.'],
    ])('returns a failure with a readable reason for %s', async (code, reason) => {
      const result = await buyWithEvents(() => nativeBilling.emitError(code));

      expect(result).toEqual({ status: 'failure', reason });
    });

    it('returns a failure when the connection fails', async () => {
      nativeBilling.state.isReachable = false;

      expect(await tipStore.buy(SMALL_TIP)).toMatchObject({ status: 'failure' });
    });

    it('returns a failure when requestPurchase rejects', async () => {
      jest.spyOn(iapHybridObject, 'requestPurchase').mockRejectedValue(new Error('Native failure'));

      expect(await tipStore.buy(SMALL_TIP)).toMatchObject({ status: 'failure' });
    });

    it("ignores another product's purchase", async () => {
      const result = await buyWithEvents(() => {
        nativeBilling.deliverPurchase(nativeBilling.createPurchase(LARGE_TIP));
        nativeBilling.emitError('user-cancelled');
      });

      expect(result).toEqual({ status: 'cancel' });
    });

    it('returns the outcome of a second purchase after a cancel', async () => {
      await buyWithEvents(() => nativeBilling.emitError('user-cancelled'));
      const purchase = nativeBilling.createPurchase(SMALL_TIP);

      const result = await buyWithEvents(() => nativeBilling.deliverPurchase(purchase));

      expect(result.status).toBe('success');
    });
  });

  describe('finishPurchase', () => {
    it('consumes the purchase', async () => {
      const purchase = await buySuccessfully();

      await tipStore.finishPurchase(purchase.id);

      expect(nativeBilling.state.unfinishedPurchases.size).toBe(0);
    });

    it('makes one store call for concurrent calls', async () => {
      const finishTransaction = jest.spyOn(iapHybridObject, 'finishTransaction');
      const { id } = await buySuccessfully();

      await Promise.all([tipStore.finishPurchase(id), tipStore.finishPurchase(id)]);

      expect(finishTransaction).toHaveBeenCalledTimes(1);
    });

    it('makes no second store call when a finished purchase is delivered again', async () => {
      const finishTransaction = jest.spyOn(iapHybridObject, 'finishTransaction');
      const purchase = await buySuccessfully();
      await tipStore.finishPurchase(purchase.id);

      nativeBilling.emitPurchaseUpdate(purchase);
      await tipStore.finishPurchase(purchase.id);

      expect(finishTransaction).toHaveBeenCalledTimes(1);
    });

    it('can be retried after it rejects', async () => {
      const purchase = await buySuccessfully();
      nativeBilling.state.isReachable = false;
      await expect(tipStore.finishPurchase(purchase.id)).rejects.toThrow();
      nativeBilling.state.isReachable = true;

      await tipStore.finishPurchase(purchase.id);

      expect(nativeBilling.state.unfinishedPurchases.size).toBe(0);
    });

    it('rejects an unknown transactionId', async () => {
      await expect(tipStore.finishPurchase('unknown')).rejects.toThrow('transactionId');
    });
  });

  describe('getUnfinishedPurchases', () => {
    it('returns a purchase left by an earlier process', async () => {
      const purchase = nativeBilling.createPurchase(LARGE_TIP);
      nativeBilling.addUnfinishedPurchase(purchase);

      expect(await tipStore.getUnfinishedPurchases()).toEqual([
        { productId: LARGE_TIP, transactionId: purchase.id },
      ]);
    });

    it('returns purchases that finishPurchase accepts', async () => {
      nativeBilling.addUnfinishedPurchase(nativeBilling.createPurchase(LARGE_TIP));
      const [{ transactionId }] = await tipStore.getUnfinishedPurchases();

      await tipStore.finishPurchase(transactionId);

      expect(nativeBilling.state.unfinishedPurchases.size).toBe(0);
    });
  });

  describe('subscribeToPurchases', () => {
    it('reports a purchase that completes outside buy', () => {
      const listener = jest.fn();
      const purchase = nativeBilling.createPurchase(SMALL_TIP);
      tipStore.subscribeToPurchases(listener);

      nativeBilling.deliverPurchase(purchase);

      expect(listener.mock.calls).toEqual([[{ productId: SMALL_TIP, transactionId: purchase.id }]]);
    });

    it('stops reporting after unsubscribe', () => {
      const listener = jest.fn();
      const unsubscribe = tipStore.subscribeToPurchases(listener);

      unsubscribe();
      nativeBilling.deliverPurchase(nativeBilling.createPurchase(SMALL_TIP));

      expect(listener).not.toHaveBeenCalled();
    });
  });
});

describe('only on ios', () => {
  beforeEach(() => setUpTipStore('ios'));

  it('returns pending from buy for deferred-payment', async () => {
    const result = await buyWithEvents(() => nativeBilling.emitError('deferred-payment'));

    expect(result).toEqual({ status: 'pending' });
  });

  it('ignores a product fetch error during buy', async () => {
    const result = await buyWithEvents(() => {
      nativeBilling.emitError('query-product');
      nativeBilling.deliverPurchase(nativeBilling.createPurchase(SMALL_TIP));
    });

    expect(result.status).toBe('success');
  });
});

describe('only on android', () => {
  beforeEach(() => setUpTipStore('android'));

  it('returns pending from buy for a pending purchase', async () => {
    const purchase = nativeBilling.createPurchase(SMALL_TIP, 'pending');

    const result = await buyWithEvents(() => nativeBilling.deliverPurchase(purchase));

    expect(result).toEqual({ status: 'pending' });
  });

  it('returns a failure from buy when its own product query fails', async () => {
    const result = await buyWithEvents(() => nativeBilling.emitError('query-product'));

    expect(result.status).toBe('failure');
  });

  it('does not report a pending purchase to subscribers', () => {
    const listener = jest.fn();
    tipStore.subscribeToPurchases(listener);

    nativeBilling.deliverPurchase(nativeBilling.createPurchase(SMALL_TIP, 'pending'));

    expect(listener).not.toHaveBeenCalled();
  });

  it('omits a pending purchase from getUnfinishedPurchases', async () => {
    nativeBilling.addUnfinishedPurchase(nativeBilling.createPurchase(SMALL_TIP, 'pending'));

    expect(await tipStore.getUnfinishedPurchases()).toEqual([]);
  });

  it('reconnects after the billing service disconnects', async () => {
    await tipStore.loadTiers();
    nativeBilling.state.isConnected = false;

    expect(await tipStore.loadTiers()).toHaveLength(3);
  });
});
