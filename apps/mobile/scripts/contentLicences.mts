// Credits for bundled content, which the runtime dependencies in package.json do not name.
export const CONTENT_ENTRIES = [
  {
    name: 'Pretendard',
    licence: 'OFL-1.1',
    copyright:
      'Copyright (c) 2021, Kil Hyung-jin (https://github.com/orioncactus/pretendard), with Reserved Font Name Pretendard.',
    group: 'content',
  },
  {
    name: 'Klee One',
    licence: 'OFL-1.1',
    copyright: 'Copyright 2020 The Klee Project Authors (https://github.com/fontworks-fonts/Klee)',
    group: 'content',
  },
  {
    name: 'KanjiVG',
    licence: 'CC-BY-SA-3.0',
    copyright: 'Copyright (c) Ulrich Apel',
    group: 'content',
  },
  // Lucide's licence requires this notice for the icons that it derives from Feather.
  {
    name: 'Feather icons',
    licence: 'MIT',
    copyright: 'Copyright (c) 2013-present Cole Bemis',
    group: 'content',
  },
];

export const KANJIVG_ATTRIBUTION = [
  'The stroke order diagrams are adapted from KanjiVG (https://github.com/KanjiVG/kanjivg) by Ulrich Apel, under the Creative Commons Attribution-ShareAlike 3.0 licence: https://creativecommons.org/licenses/by-sa/3.0/',
  'We took the strokes of 142 kana, left their shapes unchanged, and added the length of each stroke and a position for its number. Our adapted data is shared under the same licence.',
].join('\n\n');
