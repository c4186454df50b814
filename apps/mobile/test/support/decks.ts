import { SCRIPTS } from '../../src/domain/characters';
import { EMPTY_SNAPSHOT } from '../../src/domain/progress';

/** Both scripts, locked and unlocked, without any answers. */
export const DECK_CASES = SCRIPTS.flatMap(script =>
  [false, true].map(dakutenUnlocked => ({
    name: `${dakutenUnlocked ? 'unlocked' : 'locked'} ${script}`,
    progress: {
      ...EMPTY_SNAPSHOT.scripts[script],
      deckState: { script, dakutenUnlocked, unlockedAt: null },
    },
  })),
);
