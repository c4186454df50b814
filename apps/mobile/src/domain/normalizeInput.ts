const FORMAT_CHARACTERS = /\p{Cf}/gu;

/** Makes typed or pasted text comparable, whatever its width, voicing marks and padding. */
export function normalizeInput(text: string): string {
  return (
    text
      .replace(FORMAT_CHARACTERS, '')
      // NFKC turns a spacing ゛ or ゜ into a space and a mark; the combining forms compose instead.
      .replaceAll('\u309B', '\u3099')
      .replaceAll('\u309C', '\u309A')
      .normalize('NFKC')
      .trim()
  );
}
