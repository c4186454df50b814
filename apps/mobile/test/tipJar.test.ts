import { act, screen } from '@testing-library/react-native';

import { FAKE_LATENCY_MS } from '../dev/fakes/latency';
import { getStoredTipPurchases } from '../src/storage/settingsFormat';
import { launchApp, pressLabels } from './support/app';
import { advanceTime, device, failWrites, runInBackground } from './support/device';

const PRODUCT_ID = 'com.pochikana.app.tip.medium';
const readTipPurchases = () => getStoredTipPurchases(device.settingsStorage).read().value ?? [];

async function openTipJar(behavior) {
  device.tipStore.behavior = behavior;
  await launchApp();
  await pressLabels('Settings', 'Tip jar');
  await advanceTime(FAKE_LATENCY_MS);
}

async function buyTip(behavior) {
  await openTipJar(behavior);
  await pressLabels(/^Medium tip/);
  await advanceTime(FAKE_LATENCY_MS);
}

it('shows placeholders while the prices load', async () => {
  await launchApp();
  await pressLabels('Settings', 'Tip jar');
  expect(screen.getAllByLabelText('Loading price')).toHaveLength(3);
});

it.each(['Small tip, $0.99', 'Medium tip, $2.99', 'Large tip, $7.99'])(
  'offers "%s"',
  async label => {
    await openTipJar('success');
    expect(screen.getByLabelText(label)).toBeEnabled();
  },
);

it('shows "Store unavailable" when the store cannot be reached', async () => {
  await openTipJar('unavailable');
  expect(screen.getByText('Store unavailable')).toBeOnTheScreen();
});

it('loads the tiers on a retry', async () => {
  await openTipJar('unavailable');
  device.tipStore.behavior = 'success';
  await pressLabels('Try again');
  await advanceTime(FAKE_LATENCY_MS);
  expect(screen.getByText('$0.99')).toBeOnTheScreen();
});

it('starts no second purchase while one is in progress', async () => {
  await openTipJar('success');
  await pressLabels(/^Medium tip/, /^Medium tip/, /^Large tip/);
  await advanceTime(FAKE_LATENCY_MS);
  expect(readTipPurchases()).toHaveLength(1);
});

describe('a successful purchase', () => {
  it('shows a thank-you', async () => {
    await buyTip('success');
    expect(screen.getByText('Thank you!')).toBeOnTheScreen();
  });

  it('is recorded once, although buy and the subscription both report it', async () => {
    await buyTip('success');
    expect(readTipPurchases()).toEqual([
      { productId: PRODUCT_ID, transactionId: expect.any(String), at: Date.now() },
    ]);
  });

  it('is finished', async () => {
    await buyTip('success');
    expect(device.tipStore.unfinishedPurchases).toEqual([]);
  });

  it('stays unfinished when it cannot be recorded', async () => {
    failWrites(device.settingsStorage);
    await buyTip('success');
    expect(device.tipStore.unfinishedPurchases).toHaveLength(1);
  });
});

it.each([
  ['failure', 'Your payment method was declined.'],
  ['pending', 'Your tip awaits approval'],
])('explains a %s result', async (behavior, expectedText) => {
  await buyTip(behavior);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each(['failure', 'pending'])('records nothing for a %s result', async behavior => {
  await buyTip(behavior);
  expect(readTipPurchases()).toEqual([]);
});

it('clears a failure when the tip jar is opened again', async () => {
  await buyTip('failure');
  await pressLabels('Back', 'Tip jar');
  expect(screen.queryByText(/declined/)).toBeNull();
});

it('thanks the learner when a pending purchase completes', async () => {
  await buyTip('pending');
  await act(async () => device.tipStore.completePurchase(PRODUCT_ID));
  expect(screen.getByText('Thank you!')).toBeOnTheScreen();
});

describe('an unfinished purchase', () => {
  beforeEach(() => {
    device.tipStore.completePurchase(PRODUCT_ID);
  });

  it('is recovered at launch, after Home is shown', async () => {
    await launchApp();
    expect(screen.getByTestId('start-quiz')).toBeOnTheScreen();
    expect(readTipPurchases()).toHaveLength(0);
    await advanceTime(FAKE_LATENCY_MS);
    expect(readTipPurchases()).toHaveLength(1);
  });

  it('is recovered on foreground when the store was unreachable at launch', async () => {
    await openTipJar('unavailable');
    device.tipStore.behavior = 'success';
    await runInBackground(1000);
    await advanceTime(FAKE_LATENCY_MS);
    expect(readTipPurchases()).toHaveLength(1);
  });
});
