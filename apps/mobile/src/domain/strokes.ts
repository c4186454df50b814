import strokeRecords from '../data/strokes.json';
import type { Character } from './characters';

/** The width and height of the SVG view box that all stroke coordinates refer to. */
export const STROKE_VIEW_BOX_SIZE = 109;

export interface Stroke {
  /** SVG path data along the stroke's centre line, in writing direction. */
  path: string;
  /** Rounded up, so that a dash of this length covers the whole path. */
  length: number;
  /** With labelY, the centre of the stroke's number. There is room for a font size of 8. */
  labelX: number;
  labelY: number;
}

const strokesById: Record<string, Stroke[]> = strokeRecords;

/** In writing order. */
export function getStrokes(character: Character): Stroke[] {
  const strokes = strokesById[character.id];
  if (!strokes) {
    throw new Error(`No strokes for characterId "${character.id}"`);
  }
  return strokes;
}
