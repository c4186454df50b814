import * as z from 'zod/mini';

import { isStorableText } from './text';

// zod/mini has no default messages. Each one in this package is written to follow the field's
// path, as in "text must not be empty".

const APP_VERSION_MAX_LENGTH = 32;

export const appVersionSchema = z
  .string('must be a string')
  .check(
    z.regex(
      new RegExp(`^[ -~]{1,${APP_VERSION_MAX_LENGTH}}$`),
      `must be 1 to ${APP_VERSION_MAX_LENGTH} printable ASCII characters`,
    ),
  );

export function createTextSchema(maxCodePoints: number) {
  return z.string('must be a string').check(
    z.maxLength(maxCodePoints, {
      error: `must have at most ${maxCodePoints} code points`,
      abort: true,
    }),
    z.refine(isStorableText, 'must not contain NUL or a lone surrogate'),
  );
}

export function createEnumSchema<const Values extends readonly string[]>(values: Values) {
  return z.enum(values, `must be one of: ${values.join(', ')}`);
}

/** Refuses unknown fields, so that nothing beyond the documented ones can be collected. */
export function createStrictObjectSchema<Shape extends z.core.$ZodShape>(shape: Shape) {
  return z.strictObject(shape, {
    error: issue =>
      issue.code === 'unrecognized_keys'
        ? `has unknown fields: ${issue.keys.join(', ')}`
        : 'must be a JSON object',
  });
}
