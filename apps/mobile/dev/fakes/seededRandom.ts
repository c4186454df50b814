import type { GetRandomNumber } from '../../src/domain/random';

/** A linear congruential generator, with the constants of Numerical Recipes. */
export function createSeededRandom(seed: number): GetRandomNumber {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}
