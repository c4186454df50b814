import * as z from 'zod/mini';

/** The body of every error response. `message` names the cause. */
export const errorResponseSchema = z.object({ message: z.string() });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
