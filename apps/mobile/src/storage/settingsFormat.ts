import { diagnosticEventSchema } from '@pochikana/contract';
import * as z from 'zod/mini';

import type { KeyValueStorage } from '../dependencies';
import { QUIZ_DIRECTIONS } from '../domain/attempt';
import type { FeedbackOutbox } from '../domain/feedback';
import type { Settings } from '../domain/settings';
import type { TipPurchase } from '../domain/tipProducts';
import { createStoredValue } from './storedValue';

// The values in settingsStorage, which survive a progress reset.

const settingsSchema = z.object({
  direction: z.enum(['mixed', ...QUIZ_DIRECTIONS]),
  haptics: z.boolean(),
  speech: z.boolean(),
  diagnostics: z.boolean(),
});

const tipPurchaseSchema = z.object({
  productId: z.string(),
  transactionId: z.string(),
  at: z.number(),
});

const feedbackOutboxSchema = z.object({
  drafts: z.array(
    z.object({
      id: z.string(),
      text: z.string(),
      appVersion: z.string(),
      queuedAt: z.number(),
      sent: z.boolean(),
    }),
  ),
  rejections: z.array(z.object({ id: z.string(), text: z.string(), reason: z.string() })),
});

export function getStoredSettings(storage: KeyValueStorage) {
  return createStoredValue<Settings>(storage, 'settings', settingsSchema);
}

export function getStoredTipPurchases(storage: KeyValueStorage) {
  return createStoredValue<TipPurchase[]>(storage, 'tipPurchases', z.array(tipPurchaseSchema));
}

export function getStoredFeedbackOutbox(storage: KeyValueStorage) {
  return createStoredValue<FeedbackOutbox>(storage, 'feedbackOutbox', feedbackOutboxSchema);
}

export function getStoredFeedbackText(storage: KeyValueStorage) {
  return createStoredValue(storage, 'feedbackText', z.string());
}

export function getStoredDiagnosticEvents(storage: KeyValueStorage) {
  return createStoredValue(storage, 'diagnosticEvents', z.array(diagnosticEventSchema));
}
