import { joinKana, parseKana } from '../../test/support/answers';
import { getCharacter } from './characters';
import { getChartRows, toggleSelection } from './chart';

const formatRow = row => row.map(cell => (cell === null ? '_' : cell.kana)).join('');

describe('getChartRows', () => {
  it.each([
    [
      'hiragana',
      'base',
      'あいうえお かきくけこ さしすせそ たちつてと なにぬねの はひふへほ まみむめも や_ゆ_よ らりるれろ わ___を ん____',
    ],
    ['hiragana', 'dakuten', 'がぎぐげご ざじずぜぞ だぢづでど ばびぶべぼ ぱぴぷぺぽ'],
    [
      'katakana',
      'base',
      'アイウエオ カキクケコ サシスセソ タチツテト ナニヌネノ ハヒフヘホ マミムメモ ヤ_ユ_ヨ ラリルレロ ワ___ヲ ン____',
    ],
    ['katakana', 'dakuten', 'ガギグゲゴ ザジズゼゾ ダヂヅデド バビブベボ パピプペポ'],
  ])('lays out %s %s in five columns', (script, group, expectedRows) => {
    expect(getChartRows(script, group).map(formatRow)).toEqual(expectedRows.split(' '));
  });
});

describe('toggleSelection', () => {
  it.each([
    ['か', 'あ', 'あか'],
    ['あか', 'あ', 'か'],
    ['い', 'あいう', 'あいう'],
    ['あいうか', 'あいう', 'か'],
  ])('turns %s, toggled with %s, into %s', (selectedKana, toggledKana, expectedKana) => {
    const selectedIds = toggleSelection(
      parseKana(selectedKana).map(({ id }) => id),
      parseKana(toggledKana),
    );
    expect(joinKana(selectedIds.map(getCharacter))).toBe(expectedKana);
  });
});
