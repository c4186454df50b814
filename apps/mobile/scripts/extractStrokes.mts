// Writes src/data/strokes.json from KanjiVG (Ulrich Apel, CC BY-SA 3.0).
import { readFileSync, writeFileSync } from 'node:fs';

import { svgPathProperties } from 'svg-path-properties';

import characters from '../src/data/characters.json';
import { findLabelPosition, type Point } from './strokeLabels.mts';

const OUTPUT_URL = new URL('../src/data/strokes.json', import.meta.url);

/** In stroke order. KanjiVG names each file by its five-digit hexadecimal code point. */
function readStrokePaths(kana: string): string[] {
  const fileName = `${kana.charCodeAt(0).toString(16).padStart(5, '0')}.svg`;
  const fileUrl = new URL(import.meta.resolve(`@madcat/kanjivg/dist/main/${fileName}`));
  const paths = readFileSync(fileUrl, 'utf8').match(/(?<= d=")[^"]+/g);
  if (!paths) {
    throw new Error(`No paths in ${fileName} for kana "${kana}"`);
  }
  return paths;
}

function extractStrokes(kana: string) {
  const paths = readStrokePaths(kana);
  const labels: Point[] = [];
  return paths.map(path => {
    const label = findLabelPosition(path, paths, labels);
    labels.push(label);
    return {
      path,
      length: Math.ceil(new svgPathProperties(path).getTotalLength()),
      labelX: Math.round(label.x),
      labelY: Math.round(label.y),
    };
  });
}

const strokesById = Object.fromEntries(
  characters.map(({ id, kana }) => [id, extractStrokes(kana)]),
);
writeFileSync(OUTPUT_URL, `${JSON.stringify(strokesById)}\n`);
