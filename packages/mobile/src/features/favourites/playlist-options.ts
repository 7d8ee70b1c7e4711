export const INTERVAL_OPTIONS = [
  { value: 15_000, label: '15 s' },
  { value: 60_000, label: '1 min' },
  { value: 300_000, label: '5 min' },
];

export const ORDER_OPTIONS = [
  { value: false, label: 'In order' },
  { value: true, label: 'Shuffled' },
];

export function describePlaylist(intervalMs: number, isShuffled: boolean): string {
  const order = ORDER_OPTIONS.find(({ value }) => value === isShuffled)?.label;
  const interval = INTERVAL_OPTIONS.find(({ value }) => value === intervalMs)?.label;
  return `${order}, every ${interval}`;
}
