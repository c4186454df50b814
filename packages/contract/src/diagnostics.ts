import * as z from 'zod/mini';

import {
  appVersionSchema,
  createEnumSchema,
  createStrictObjectSchema,
  createTextSchema,
} from './sharedSchemas';

export const DIAGNOSTICS_MAX_BATCH_SIZE = 50;
export const ERROR_NAME_MAX_CODE_POINTS = 100;
export const ERROR_MESSAGE_MAX_CODE_POINTS = 200;
export const ERROR_STACK_MAX_CODE_POINTS = 2000;

const osNameSchema = createEnumSchema(['ios', 'android']);
const scriptSchema = createEnumSchema(['hiragana', 'katakana']);
const countSchema = z
  .int32('must be a 32-bit integer')
  .check(z.nonnegative('must not be negative'));

const occurredAtSchema = z.iso
  .datetime({
    precision: 3,
    error: 'must be a UTC time such as 2027-01-09T09:00:00.000Z',
    abort: true,
  })
  .check(
    // A finer time could link one learner's events to each other.
    z.endsWith(':00:00.000Z', 'must be rounded down to the hour'),
    // ISO 8601 has a year 0, and PostgreSQL does not.
    z.refine(time => !time.startsWith('0000'), 'must not be in year 0'),
  );

const commonFields = {
  appVersion: appVersionSchema,
  osName: osNameSchema,
  occurredAt: occurredAtSchema,
};

const sessionEndedSchema = createStrictObjectSchema({
  type: z.literal('sessionEnded'),
  ...commonFields,
  mode: createEnumSchema(['quiz', 'chat']),
  script: scriptSchema,
  answered: countSchema,
  correct: countSchema,
}).check(
  z.refine(event => event.correct <= event.answered, {
    error: 'must not exceed answered',
    path: ['correct'],
  }),
);

const dakutenUnlockedSchema = createStrictObjectSchema({
  type: z.literal('dakutenUnlocked'),
  ...commonFields,
  script: scriptSchema,
});

const errorSchema = createStrictObjectSchema({
  type: z.literal('error'),
  ...commonFields,
  name: createTextSchema(ERROR_NAME_MAX_CODE_POINTS),
  message: createTextSchema(ERROR_MESSAGE_MAX_CODE_POINTS),
  stack: createTextSchema(ERROR_STACK_MAX_CODE_POINTS),
});

export const diagnosticEventSchema = z.discriminatedUnion(
  'type',
  [sessionEndedSchema, dakutenUnlockedSchema, errorSchema],
  'must be one of the event types: sessionEnded, dakutenUnlocked, error',
);

export const diagnosticsRequestSchema = createStrictObjectSchema({
  // The size is checked first, so that an oversized batch is refused without validating its events.
  events: z.pipe(
    z
      .array(z.unknown(), 'must be an array')
      .check(
        z.minLength(1, 'must not be empty'),
        z.maxLength(
          DIAGNOSTICS_MAX_BATCH_SIZE,
          `must have at most ${DIAGNOSTICS_MAX_BATCH_SIZE} items`,
        ),
      ),
    z.array(diagnosticEventSchema),
  ),
});

export type OsName = z.infer<typeof osNameSchema>;
export type DiagnosticEvent = z.infer<typeof diagnosticEventSchema>;
export type DiagnosticsRequest = z.infer<typeof diagnosticsRequestSchema>;
