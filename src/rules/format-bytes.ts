const UNITS = [
  { name: 'GB', bytes: 1e9 },
  { name: 'MB', bytes: 1e6 },
  { name: 'kB', bytes: 1e3 },
];

/** In the decimal units that phones use for storage: "830 kB", "48.2 MB". */
export function formatBytes(bytes: number): string {
  // Just under a unit, the smaller one would round up to "1000".
  const unit = UNITS.find((candidate) => bytes >= candidate.bytes * 0.9995);
  if (!unit) return `${Math.max(0, bytes)} B`;
  const amount = bytes / unit.bytes;
  return `${amount.toFixed(amount < 99.95 && unit.name !== 'kB' ? 1 : 0)} ${unit.name}`;
}
