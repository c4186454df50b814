import * as z from 'zod/mini';

import { type Attempt, MODES, QUIZ_DIRECTIONS } from '../domain/attempt';
import { CHARACTERS, SCRIPTS } from '../domain/characters';
import type { ProgressSnapshot } from '../domain/progress';
import type { Session } from '../domain/session';

export const scriptSchema = z.enum(SCRIPTS);
const modeSchema = z.enum(MODES);
const characterIdSchema = z.enum(CHARACTERS.map(character => character.id));
export const countSchema = z.int().check(z.nonnegative());
const durationSchema = z.number().check(z.nonnegative());
const timestampSchema = z.number();

function createCharacterRecordSchema<Value>(valueSchema: z.ZodMiniType<Value>) {
  // With the enum itself as the key schema, zod would require all 142 keys.
  return z.record(z.pipe(z.string(), characterIdSchema), valueSchema);
}

export const attemptSchema: z.ZodMiniType<Attempt> = z.object({
  id: z.string(),
  sessionId: z.string(),
  characterId: characterIdSchema,
  mode: modeSchema,
  direction: z.enum([...QUIZ_DIRECTIONS, 'typing']),
  correct: z.boolean(),
  answeredCharacterId: z.optional(characterIdSchema),
  responseMs: durationSchema,
  hintShown: z.boolean(),
  at: timestampSchema,
});

const confusionPairSchema = z.object({
  characterIds: z.tuple([characterIdSchema, characterIdSchema]),
  count: countSchema,
  streaks: createCharacterRecordSchema(countSchema),
});

export const sessionSchema: z.ZodMiniType<Session> = z.object({
  id: z.string(),
  mode: modeSchema,
  script: scriptSchema,
  focusCharacterIds: z.nullable(z.array(characterIdSchema)),
  startedAt: timestampSchema,
  lastActivityAt: timestampSchema,
  endedAt: z.nullable(timestampSchema),
  answered: countSchema,
  correct: countSchema,
  currentStreak: countSchema,
  bestStreak: countSchema,
  newBestTimes: createCharacterRecordSchema(durationSchema),
  confusionPairs: z.array(confusionPairSchema),
  responseTimeHistogram: z.record(z.string(), countSchema),
  hasUnlockedDakuten: z.boolean(),
});

const characterStatSchema = z.object({
  characterId: characterIdSchema,
  mode: modeSchema,
  attempts: countSchema,
  correct: countSchema,
  bestMs: z.nullable(durationSchema),
  lastSeen: z.nullable(timestampSchema),
  recent: z.array(z.boolean()),
});

const sessionSummarySchema = z.object({
  endedAt: timestampSchema,
  answered: countSchema,
  correct: countSchema,
  medianResponseMs: z.nullable(durationSchema),
});

const scriptProgressSchema = z.object({
  deckState: z.object({
    script: scriptSchema,
    dakutenUnlocked: z.boolean(),
    unlockedAt: z.nullable(timestampSchema),
  }),
  stats: z.record(modeSchema, createCharacterRecordSchema(characterStatSchema)),
  recentBaseResults: z.array(z.boolean()),
  confusionPairs: z.array(confusionPairSchema),
  sessionSummaries: z.record(modeSchema, z.array(sessionSummarySchema)),
});

export const snapshotSchema: z.ZodMiniType<ProgressSnapshot> = z.object({
  scripts: z.record(scriptSchema, scriptProgressSchema),
  openSession: z.nullable(sessionSchema),
  sessionCount: countSchema,
});
