import { svgPathProperties } from 'svg-path-properties';

import { CHARACTERS, findCharacterByKana } from './characters';
import { getStrokes, STROKE_VIEW_BOX_SIZE } from './strokes';

// The textbook counts. U+3099 and U+309A are the combining forms of ゛ and ゜.
const KANA_BY_STROKE_COUNT = {
  1: 'くしそつてのひへるろんノフヘレ\u309A',
  2: 'いうえこすちとぬねみめゆよらりれわアイカクコスセソトナニヌハヒマムメヤユラリルワン\u3099',
  3: 'あおかけさせにはまむもやをウエオキケサシタチツテミモヨロヲ',
  4: 'きたなふほネホ',
};
const LABEL_FONT_SIZE = 8;

function getExpectedStrokeCount(kana) {
  const entries = Object.entries(KANA_BY_STROKE_COUNT);
  return [...kana.normalize('NFD')]
    .map(component => entries.find(([, members]) => members.includes(component)))
    .reduce((total, [strokeCount]) => total + Number(strokeCount), 0);
}

const findKanaWithStroke = predicate =>
  CHARACTERS.filter(character => getStrokes(character).some(predicate)).map(({ kana }) => kana);

describe('getStrokes', () => {
  it.each(CHARACTERS)('returns the textbook stroke count for $kana', character => {
    expect(getStrokes(character)).toHaveLength(getExpectedStrokeCount(character.kana));
  });

  it.each([
    ['シ', 'up'],
    ['ン', 'up'],
    ['ツ', 'down'],
    ['ソ', 'down'],
  ])('draws the last stroke of %s %s', (kana, expectedDirection) => {
    const { path, length } = getStrokes(findCharacterByKana(kana)).at(-1);
    const { getPointAtLength } = new svgPathProperties(path);

    const direction = getPointAtLength(length).y < getPointAtLength(0).y ? 'up' : 'down';

    expect(direction).toBe(expectedDirection);
  });

  it('rounds the length of every path up', () => {
    const hasIncorrectLength = ({ path, length }) =>
      length !== Math.ceil(new svgPathProperties(path).getTotalLength());

    expect(findKanaWithStroke(hasIncorrectLength)).toEqual([]);
  });

  it('keeps every label inside the view box', () => {
    const isClipped = ({ labelX, labelY }) =>
      Math.min(labelX, labelY) < LABEL_FONT_SIZE / 2 ||
      Math.max(labelX, labelY) > STROKE_VIEW_BOX_SIZE - LABEL_FONT_SIZE / 2;

    expect(findKanaWithStroke(isClipped)).toEqual([]);
  });

  it('keeps the labels of one character from overlapping', () => {
    const overlapsEarlierLabel = ({ labelX, labelY }, index, strokes) =>
      strokes
        .slice(0, index)
        .some(other => Math.hypot(other.labelX - labelX, other.labelY - labelY) < LABEL_FONT_SIZE);

    expect(findKanaWithStroke(overlapsEarlierLabel)).toEqual([]);
  });

  it('throws for a character without stroke data', () => {
    expect(() => getStrokes({ ...CHARACTERS[0], id: 'hiragana-xx' })).toThrow(
      'No strokes for characterId "hiragana-xx"',
    );
  });
});
