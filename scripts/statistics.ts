export function getMedian(values: readonly number[]): number {
  const sorted = [...values].sort((left, right) => left - right);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

export function getPercentile(values: readonly number[], percent: number): number {
  return [...values].sort((left, right) => left - right)[
    Math.floor((values.length * percent) / 100)
  ];
}
