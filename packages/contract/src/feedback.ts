import * as z from 'zod/mini';

import { appVersionSchema, createStrictObjectSchema, createTextSchema } from './sharedSchemas';

export const FEEDBACK_MAX_CODE_POINTS = 1000;

export const feedbackRequestSchema = createStrictObjectSchema({
  text: createTextSchema(FEEDBACK_MAX_CODE_POINTS).check(
    z.refine(text => text.trim() !== '', 'must not be empty'),
  ),
  appVersion: appVersionSchema,
  /** Identifies one message, not a device. It only deduplicates retries. */
  clientId: z.guid('must be a UUID'),
});

export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;
