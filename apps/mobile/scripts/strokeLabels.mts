// @madcat/kanjivg omits KanjiVG's stroke number positions, so they are computed from the paths.
import { svgPathProperties } from 'svg-path-properties';

export interface Point {
  x: number;
  y: number;
}

const VIEW_BOX_SIZE = 109;
const CANDIDATE_COUNT = 36;

// Distances are in view box units, and suit a label with a font size of about 8.
const LABEL_OFFSET = 8;
const EDGE_MARGIN = 4;
// A label is wider than a stroke, so it needs this much more clearance.
const LABEL_MARGIN = 2;

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function getMinDistance(origin: Point, points: Point[]): number {
  return Math.min(...points.map(point => getDistance(origin, point)));
}

function isInsideViewBox({ x, y }: Point): boolean {
  return Math.min(x, y) >= EDGE_MARGIN && Math.max(x, y) <= VIEW_BOX_SIZE - EDGE_MARGIN;
}

function samplePath(path: string): Point[] {
  const properties = new svgPathProperties(path);
  const length = Math.ceil(properties.getTotalLength());
  return Array.from({ length }, (_, distance) => properties.getPointAtLength(distance));
}

/** The point at LABEL_OFFSET from the start of path that is farthest from strokes and labels. */
export function findLabelPosition(path: string, allPaths: string[], otherLabels: Point[]): Point {
  const start = new svgPathProperties(path).getPointAtLength(0);
  const strokePoints = allPaths.flatMap(samplePath);
  const getClearance = (point: Point) =>
    Math.min(
      getMinDistance(point, strokePoints),
      getMinDistance(point, otherLabels) - LABEL_MARGIN,
    );

  const candidates = Array.from({ length: CANDIDATE_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CANDIDATE_COUNT;
    return {
      x: start.x + LABEL_OFFSET * Math.cos(angle),
      y: start.y + LABEL_OFFSET * Math.sin(angle),
    };
  });
  return candidates
    .filter(isInsideViewBox)
    .reduce((best, point) => (getClearance(point) > getClearance(best) ? point : best));
}
