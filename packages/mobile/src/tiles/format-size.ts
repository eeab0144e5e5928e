/** `820 kB`, `12.5 MB`, `2.1 GB`. */
export function formatSize(bytes: number): string {
  if (bytes < 999_000) return `${Math.ceil(bytes / 1e3)} kB`;
  const [unit, unitBytes] = bytes < 999e6 ? ["MB", 1e6] : ["GB", 1e9];
  return `${Number((bytes / unitBytes).toFixed(1))} ${unit}`;
}
