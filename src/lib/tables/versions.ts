/** Compares part by part as numbers, so 2027.10 is newer than 2027.9. */
export function compareVersions(a: string, b: string): number {
  const [left, right] = [a.split('.').map(Number), b.split('.').map(Number)]
  const longer = left.length > right.length ? left : right
  return longer.map((_, index) => (left[index] ?? 0) - (right[index] ?? 0)).find(Boolean) ?? 0
}

export const isNewer = (version: string, than: string): boolean => compareVersions(version, than) > 0
