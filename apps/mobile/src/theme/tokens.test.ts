import { colorSchemes } from './tokens';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const FILLS_BY_TEXT_ROLE = {
  foreground: [
    'background',
    'surface',
    'surfaceElevated',
    'surfaceMuted',
    'primaryBorder',
    'accentTint',
  ],
  muted: ['background', 'surface', 'surfaceMuted', 'primaryTint', 'errorTint'],
  primaryText: ['background', 'surface', 'primaryTint', 'errorTint'],
  error: ['background', 'surface', 'errorTint'],
  accentText: ['accentTint'],
  onPrimary: ['primary'],
  background: ['foreground', 'error'],
  onDarkFill: ['bubbleCorrect', 'bubbleWrong', 'unlockGradientStart'],
};
const ROLE_PAIRS = Object.entries(FILLS_BY_TEXT_ROLE).flatMap(([textRole, fillRoles]) =>
  fillRoles.map(fillRole => [textRole, fillRole]),
);

describe.each(Object.entries(colorSchemes))('the %s scheme', (_name, colors) => {
  it.each(ROLE_PAIRS)('passes WCAG AA for %s text on %s', (textRole, fillRole) => {
    expect(getContrastRatio(colors[textRole], colors[fillRole])).toBeGreaterThanOrEqual(4.5);
  });
});
