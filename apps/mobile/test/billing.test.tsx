import './nativeFakes/install';

import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { resetListenerState } from 'react-native-iap';

import { TIP_PRODUCT_IDS } from '../src/domain/tipProducts';
import { createTipStore } from '../src/native/tipStore';
import { getStoredTipPurchases } from '../src/storage/settingsFormat';
import { iapHybridObject, nativeBilling } from './nativeFakes/billing';
import { launchApp, pressLabels, relaunchApp } from './support/app';
import { device } from './support/device';

const [SMALL_TIP] = TIP_PRODUCT_IDS;

const finishTransaction = jest.spyOn(iapHybridObject, 'finishTransaction');
let purchase;

/** A new process has none of the previous one's listeners. */
function createTipStoreForNewProcess() {
  resetListenerState();
  return createTipStore();
}

function getRecordedTransactionIds() {
  const records = getStoredTipPurchases(device.settingsStorage).read().value ?? [];
  return records.map(record => record.transactionId);
}

beforeEach(async () => {
  nativeBilling.reset();
  purchase = nativeBilling.createPurchase(SMALL_TIP);
  await launchApp({ tipStore: createTipStoreForNewProcess() });
  await pressLabels('Settings', 'Tip jar', 'Small tip, ¥160');
});

describe('a purchase event delivered twice', () => {
  beforeEach(async () => {
    await act(async () => nativeBilling.deliverPurchase(purchase));
    await act(async () => nativeBilling.emitPurchaseUpdate(purchase));
  });

  it('shows the thank-you', () => {
    expect(screen.getByText('Thank you!')).toBeOnTheScreen();
  });

  it('is recorded once', () => {
    expect(getRecordedTransactionIds()).toEqual([purchase.id]);
  });

  it('is finished once', () => {
    expect(finishTransaction).toHaveBeenCalledTimes(1);
  });
});

describe('a process kill between recording and finishing', () => {
  beforeEach(async () => {
    // The process ends before this call reaches the store.
    finishTransaction.mockReturnValueOnce(new Promise(() => {}));
    await act(async () => nativeBilling.deliverPurchase(purchase));
  });

  it('leaves the purchase recorded but unfinished', () => {
    expect(getRecordedTransactionIds()).toEqual([purchase.id]);
    expect(nativeBilling.state.unfinishedPurchases.size).toBe(1);
  });

  it('finishes the purchase at the next launch', async () => {
    await relaunchApp({ tipStore: createTipStoreForNewProcess() });

    expect(nativeBilling.state.unfinishedPurchases.size).toBe(0);
  });

  it('adds no second record at the next launch', async () => {
    await relaunchApp({ tipStore: createTipStoreForNewProcess() });

    expect(getRecordedTransactionIds()).toEqual([purchase.id]);
  });
});

describe('a purchase that awaits approval', () => {
  beforeEach(async () => {
    await act(async () =>
      Platform.OS === 'ios'
        ? nativeBilling.emitError('deferred-payment')
        : nativeBilling.deliverPurchase({ ...purchase, purchaseState: 'pending' }),
    );
  });

  it('shows the pending notice', () => {
    expect(screen.getByText('Your tip awaits approval')).toBeOnTheScreen();
  });

  it('is not recorded', () => {
    expect(getRecordedTransactionIds()).toEqual([]);
  });

  it('is recorded once the store completes it', async () => {
    await act(async () => nativeBilling.deliverPurchase(purchase));

    expect(getRecordedTransactionIds()).toEqual([purchase.id]);
  });
});
