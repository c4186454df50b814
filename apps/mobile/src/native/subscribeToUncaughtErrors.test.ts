import '../../test/nativeFakes/install';

import { subscribeToUncaughtErrors } from './subscribeToUncaughtErrors';

const error = new Error('Uncaught');
const previousHandler = jest.fn();
const listener = jest.fn();
let unsubscribe;

function emitUnhandledRejection() {
  const [{ onUnhandled }] = HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(0, error);
}

beforeEach(() => {
  jest.resetAllMocks();
  ErrorUtils.setGlobalHandler(previousHandler);
  unsubscribe = subscribeToUncaughtErrors(listener);
});

it('reports an uncaught error', () => {
  ErrorUtils.reportFatalError(error);

  expect(listener.mock.calls).toEqual([[error]]);
});

it('passes an uncaught error to the previous handler', () => {
  ErrorUtils.reportFatalError(error);

  expect(previousHandler.mock.calls).toEqual([[error, true]]);
});

it('calls the previous handler even when the listener throws', () => {
  listener.mockImplementation(() => {
    throw new Error('Disk full');
  });

  expect(() => ErrorUtils.reportFatalError(error)).toThrow('Disk full');
  expect(previousHandler).toHaveBeenCalledWith(error, true);
});

it('reports an unhandled rejection', () => {
  emitUnhandledRejection();

  expect(listener.mock.calls).toEqual([[error]]);
});

it('passes an unhandled rejection to the previous handler as non-fatal', () => {
  emitUnhandledRejection();

  expect(previousHandler.mock.calls).toEqual([[error, false]]);
});

it('reports nothing after unsubscribe', () => {
  unsubscribe();

  ErrorUtils.reportFatalError(error);
  emitUnhandledRejection();

  expect(listener).not.toHaveBeenCalled();
});
