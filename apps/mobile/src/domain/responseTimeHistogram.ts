const BUCKET_MS = 100;

/**
 * Answer counts keyed by responseMs, rounded to the precision that the learner sees.
 * Unlike a list of times, it stays small however long a session runs.
 */
export type ResponseTimeHistogram = Record<string, number>;

export function addResponseTime(
  histogram: ResponseTimeHistogram,
  responseMs: number,
): ResponseTimeHistogram {
  const bucketMs = Math.round(responseMs / BUCKET_MS) * BUCKET_MS;
  return { ...histogram, [bucketMs]: (histogram[bucketMs] ?? 0) + 1 };
}

export function getMedianResponseMs(histogram: ResponseTimeHistogram): number | null {
  const sortedTimes = Object.entries(histogram)
    .flatMap(([bucketMs, count]) => Array<number>(count).fill(Number(bucketMs)))
    .sort((first, second) => first - second);
  const lowerMs = sortedTimes[Math.floor((sortedTimes.length - 1) / 2)];
  const upperMs = sortedTimes[Math.floor(sortedTimes.length / 2)];
  return lowerMs === undefined || upperMs === undefined ? null : (lowerMs + upperMs) / 2;
}
