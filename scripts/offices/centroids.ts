import { distanceKm, isInIndiaBox, median, medianPoint, type Point } from '@/src/lib/offices/geo'
import { range } from '@/src/lib/offices/rows'
import type { Evidence } from './evidence'
import type { GeoNamesRow } from './sources'
import { groupBy, leastBy, type Tally } from './support'

export interface Centroids {
  centroids: Map<string, Point>
  /** PINs whose centroid was estimated from hints that lie far apart. */
  guessedPins: Set<string>
}

interface Vote {
  point: Point
  weight: number
}

// Past this a vote costs no more, so a far cluster of wrong points cannot pull the centroid towards it.
const MOST_PULL_KM = 25
const MOST_HINT_SPREAD_KM = 20

const medoid = (votes: Vote[]): Point | undefined =>
  leastBy(votes, (candidate) =>
    votes.reduce(
      (sum, { point, weight }) => sum + weight * Math.min(MOST_PULL_KM, distanceKm(candidate.point, point)),
      0,
    ),
  )?.point

function votesOf({ office, own, village, confirmed }: Evidence): Vote[] {
  const weight = (office.type !== 'BO' && office.delivers ? 2 : 1) * (confirmed ? 3 : 1)
  return [
    ...(own ? [{ point: own, weight }] : []),
    ...(village && !confirmed ? [{ point: village, weight: 0.9 }] : []),
  ]
}

function measuredCentroid(members: Evidence[]): Point | undefined {
  const head = members.find(({ office, own }) => office.type === 'HO' && office.delivers && own)
  return head?.own ?? medoid(members.flatMap(votesOf))
}

/** The centroids of the PINs numbered next to this one. They come twice as close as GeoNames' estimate. */
function numberNeighbours(pin: string, measured: Map<string, Point>): Point[] {
  const onSide = (direction: number): Point[] =>
    range(1, 100)
      .map((step) => String(Number(pin) + direction * step))
      .flatMap((other) => (other.startsWith(pin.slice(0, 4)) && measured.get(other)) || [])
      .slice(0, 2)
  return [...onSide(-1), ...onSide(1)]
}

/** Each PIN's delivering head office, or else the middle of its points, or else an estimate. */
export function findCentroids(all: Evidence[], geoNames: GeoNamesRow[], tally: Tally): Centroids {
  const byPin = groupBy(all, ({ office }) => office.pin)
  const measured = new Map<string, Point>()
  for (const [pin, members] of byPin) {
    const centroid = measuredCentroid(members)
    if (centroid) measured.set(pin, centroid)
  }

  const centroids = new Map(measured)
  const guessedPins = new Set<string>()
  for (const [pin, rows] of groupBy(
    geoNames.filter(({ point }) => isInIndiaBox(point)),
    (row) => row.pin,
  )) {
    if (measured.has(pin) || !byPin.has(pin)) continue
    const hints = [medianPoint(rows.map(({ point }) => point))!, ...numberNeighbours(pin, measured)]
    const estimate = medianPoint(hints)!
    centroids.set(pin, estimate)
    if (median(hints.map((hint) => distanceKm(hint, estimate))) > MOST_HINT_SPREAD_KM) guessedPins.add(pin)
    tally.note('Centroid estimated: no office of the PIN has a point')
  }
  return { centroids, guessedPins }
}
