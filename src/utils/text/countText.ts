const countFormat = new Intl.NumberFormat('en-US');

export function formatCount(count: number): string {
  return countFormat.format(count);
}

export function formatReviewCount(count: number): string {
  return count === 1 ? '1 review' : `${formatCount(count)} reviews`;
}

export function formatPlaceCount(count: number): string {
  return count === 1 ? '1 place' : `${formatCount(count)} places`;
}
