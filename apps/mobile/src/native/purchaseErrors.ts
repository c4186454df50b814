import { ErrorCode } from 'react-native-iap';

import type { PurchaseResult } from '../dependencies';

const STORE_UNREACHABLE = 'The store could not be reached. Check your connection and try again.';
const PURCHASES_DISABLED = 'This phone or store account cannot make purchases at the moment.';
const PRODUCT_UNAVAILABLE = 'This tip is not available in your store.';
const DEFAULT_REASON = 'The store could not complete the purchase. Please try again later.';

// The library's own messages are written for developers.
const FAILURE_REASONS: Partial<Record<ErrorCode, string>> = {
  [ErrorCode.InitConnection]: STORE_UNREACHABLE,
  [ErrorCode.NetworkError]: STORE_UNREACHABLE,
  [ErrorCode.ServiceDisconnected]: STORE_UNREACHABLE,
  [ErrorCode.ServiceTimeout]: STORE_UNREACHABLE,
  [ErrorCode.BillingUnavailable]: PURCHASES_DISABLED,
  [ErrorCode.IapNotAvailable]: PURCHASES_DISABLED,
  [ErrorCode.ItemUnavailable]: PRODUCT_UNAVAILABLE,
  [ErrorCode.SkuNotFound]: PRODUCT_UNAVAILABLE,
  [ErrorCode.AlreadyOwned]: 'The store is still processing your last tip. Please try again later.',
};

export function getResultForErrorCode(code: ErrorCode): PurchaseResult {
  if (code === ErrorCode.UserCancelled) {
    return { status: 'cancel' };
  }
  if (code === ErrorCode.DeferredPayment) {
    return { status: 'pending' };
  }
  return { status: 'failure', reason: FAILURE_REASONS[code] ?? DEFAULT_REASON };
}
