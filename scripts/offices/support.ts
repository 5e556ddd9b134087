import type { Point } from '@/src/lib/offices/geo'
import { nearestRows, packPoints } from '@/src/lib/offices/pointTree'

export function groupBy<T>(items: Iterable<T>, keyOf: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>()
  for (const item of items) {
    const key = keyOf(item)
    const group = groups.get(key)
    if (group) group.push(item)
    else groups.set(key, [item])
  }
  return groups
}

/** The first of the items with the lowest cost. */
export function leastBy<T>(items: T[], costOf: (item: T) => number): T | undefined {
  const costs = items.map(costOf)
  return items[costs.indexOf(Math.min(...costs))]
}

export const commonest = (values: string[]): string | undefined =>
  leastBy([...groupBy(values, (value) => value).values()], (group) => -group.length)?.[0]

/** Counts what the build dropped or mended, by reason. */
export class Tally {
  readonly counts = new Map<string, number>()

  note(reason: string): void {
    this.counts.set(reason, (this.counts.get(reason) ?? 0) + 1)
  }
}

/** Indexes items by position. The result lists those within a distance of a point, nearest first. */
export function indexByPoint<T>(items: [T, Point][]): (from: Point, withinKm: number, count?: number) => T[] {
  const points = packPoints(
    items.map(([, point]) => point),
    items.map((_, row) => row),
  )
  return (from, withinKm, count = 50) =>
    nearestRows(points, { from, withinKm, count, tieRank: (row) => row }).map(({ row }) => items[row]![0])
}
