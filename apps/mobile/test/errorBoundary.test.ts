import { screen } from '@testing-library/react-native';

import { launchApp, pressLabels } from './support/app';
import { advanceTime, device } from './support/device';

function BrokenGradientView() {
  throw new RangeError('Broken gradient');
}

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => undefined);
  await launchApp({ GradientView: BrokenGradientView });
  await pressLabels('Quiz');
});

it('replaces a screen that fails to render', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('leads back to Home', async () => {
  await pressLabels('Back to Home');
  expect(screen.getByTestId('start-quiz')).toBeOnTheScreen();
});

it('reports the error to diagnostics', async () => {
  await advanceTime(60_000);
  expect(device.backendApi.diagnosticsRequests).toMatchObject([
    { body: { events: [{ name: 'RangeError', message: 'Broken gradient' }] } },
  ]);
});
