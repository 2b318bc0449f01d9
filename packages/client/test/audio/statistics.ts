export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

export function computeStandardDeviation(values: readonly number[]): number {
  const mean = computeMean(values);
  return Math.sqrt(computeMean(values.map((value) => (value - mean) ** 2)));
}

/** Returns the largest value minus the smallest. */
export function computeRange(values: readonly number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** Returns the least-squares slope of `values` against their indexes. */
export function computeSlope(values: readonly number[]): number {
  const meanIndex = (values.length - 1) / 2;
  const indexVariance = (values.length ** 2 - 1) / 12;
  return (
    computeMean(values.map((value, index) => value * (index - meanIndex))) /
    indexVariance
  );
}

export function computeRelativeError(actual: number, expected: number): number {
  return Math.abs(actual / expected - 1);
}
