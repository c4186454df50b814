/** The query parameters that configure the fakes. The first value of each is its default. */
export const OPTIONS = {
  profile: ['stored', 'new', 'learning', 'almost-unlocked', 'unlocked', 'mastered'],
  keyboard: ['ja', 'en'],
  network: ['online', 'offline'],
  store: ['success', 'cancel', 'failure', 'pending', 'unavailable'],
  api: ['server', 'accept', 'timeout', 'rate-limit', 'reject'],
  voice: ['ja', 'none'],
  random: ['unseeded', 'seeded'],
  os: ['ios', 'android'],
} as const;

export type OptionName = keyof typeof OPTIONS;

export function readOption<Name extends OptionName>(name: Name): (typeof OPTIONS)[Name][number] {
  const values = OPTIONS[name];
  const parameter = new URLSearchParams(location.search).get(name) ?? values[0];
  const value = values.find(candidate => candidate === parameter);
  if (value === undefined) {
    throw new Error(`Expected ${name} to be one of ${values.join(', ')}, received "${parameter}"`);
  }
  return value;
}

/** Reads an option and removes it from the address, so that a reload does not apply it again. */
export function consumeOption<Name extends OptionName>(name: Name) {
  const value = readOption(name);
  const url = new URL(location.href);
  url.searchParams.delete(name);
  history.replaceState(null, '', url);
  return value;
}
