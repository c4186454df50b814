const REPLACEMENT_CHARACTER = '\uFFFD';
const LONE_SURROGATE_PATTERN = /^[\uD800-\uDFFF]$/;

/** Counts as PostgreSQL and zod do. `String.length` counts most emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** PostgreSQL rejects NUL in text, and UTF-8 cannot encode a lone surrogate. */
function isStorableCodePoint(codePoint: string): boolean {
  return codePoint !== '\0' && !LONE_SURROGATE_PATTERN.test(codePoint);
}

export function isStorableText(text: string): boolean {
  return Array.from(text).every(isStorableCodePoint);
}

/** Truncates `text` to `maxCodePoints`, and replaces NUL and lone surrogates with U+FFFD. */
export function toStorableText(text: string, maxCodePoints: number): string {
  return Array.from(text)
    .slice(0, maxCodePoints)
    .map(codePoint => (isStorableCodePoint(codePoint) ? codePoint : REPLACEMENT_CHARACTER))
    .join('');
}
