import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { colors as iosSplashColors } from '../ios/Pochikana/Images.xcassets/BootSplashBackground.colorset/Contents.json';
import { colorSchemes, fontFamilies } from '../src/theme/tokens';

it('has exactly one font file for each of fontFamilies', () => {
  const fontNames = readdirSync(path.join(__dirname, '../assets/fonts'))
    .filter(fileName => /\.[ot]tf$/.test(fileName))
    .map(fileName => path.parse(fileName).name);

  expect(fontNames.sort()).toEqual(Object.values(fontFamilies).sort());
});

it.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('uses the %s background on the Android splash screen', (schemeName, directory) => {
  const filePath = path.join(__dirname, '../android/app/src/main/res', directory, 'colors.xml');

  expect(readFileSync(filePath, 'utf8')).toContain(
    `<color name="app_background">${colorSchemes[schemeName].background}</color>`,
  );
});

it.each([
  ['light', 0],
  ['dark', 1],
])('uses the %s background on the iOS splash screen', (schemeName, colorIndex) => {
  const { red, green, blue } = iosSplashColors[colorIndex].color.components;

  expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(colorSchemes[schemeName].background);
});
