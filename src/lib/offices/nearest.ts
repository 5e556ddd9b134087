import { countOf, numberAt } from './columns'
import { distanceKm, medianPoint, type Point } from './geo'
import type { OfficeTable } from './layout'
import { OFFICE_TYPES, type OfficeSummary } from './office'
import { nearestRows, pointAt, type NearRow } from './pointTree'
import { basisAt, centroidOf, placeOfPin, range, rowsOfPin, summaryAt } from './rows'

const NEAREST_COUNT = 20

/** With no office this close, a position is taken to be outside India. */
const FAR_OUTSIDE_KM = 200

// Wider than India, so that an island's list fills up from the mainland.
const ANY_DISTANCE_KM = 5000
const PINS_PER_SORTING_DISTRICT = 1000

export interface NearbyOffice {
  office: OfficeSummary
  /** Missing when nothing is known but that the office shares the PIN. */
  km?: number
  approximate: boolean
}

export interface PinSurroundings {
  /** The PIN's own offices, measured from its centroid. */
  inside: NearbyOffice[]
  /** Other PINs' offices, by the distance between centroids. */
  around: NearbyOffice[]
  /** What `around` is measured from. A PIN without a centroid falls back to its first three digits. */
  centre: 'pin' | 'sortingDistrict' | 'none'
}

/** The 20 nearest, or none for a position far outside India. */
export function nearestOffices(table: OfficeTable, from: Point): NearbyOffice[] {
  const { bases, types, pins, points } = table.offices
  const tieRank = (row: number): number =>
    (numberAt(bases, row) * OFFICE_TYPES.length + numberAt(types, row)) * countOf(pins) + row
  const found = nearestRows(points, { from, count: NEAREST_COUNT, withinKm: ANY_DISTANCE_KM, tieRank })
  if (!found[0] || found[0].km > FAR_OUTSIDE_KM) return []
  return found.map(({ row, km }) => ({
    office: summaryAt(table, row),
    km,
    approximate: basisAt(table, row) !== 'own',
  }))
}

function officesInside(table: OfficeTable, pin: number, centroid: Point | undefined): NearbyOffice[] {
  const unknownLast = ({ km }: NearbyOffice): number => km ?? ANY_DISTANCE_KM
  return rowsOfPin(table, pin)
    .map((row) => {
      const isPlaced = centroid && ['own', 'rough'].includes(basisAt(table, row))
      const km = isPlaced ? distanceKm(centroid, pointAt(table.offices.points, row)) : undefined
      return { office: summaryAt(table, row), km, approximate: true }
    })
    .sort((a, b) => unknownLast(a) - unknownLast(b))
}

function officesOfCentroids(table: OfficeTable, centroids: NearRow[]): NearbyOffice[] {
  return centroids
    .slice(0, NEAREST_COUNT)
    .flatMap(({ row, km }) =>
      rowsOfPin(table, numberAt(table.centroids.pins, row)).map((officeRow) => ({ officeRow, km })),
    )
    .slice(0, NEAREST_COUNT)
    .map(({ officeRow, km }) => ({ office: summaryAt(table, officeRow), km, approximate: true }))
}

function neighbourCentroids({ centroids }: OfficeTable, pin: number, from: Point): NearRow[] {
  const search = { from, count: NEAREST_COUNT + 1, withinKm: ANY_DISTANCE_KM, tieRank: (row: number) => row }
  return nearestRows(centroids.points, search).filter(({ row }) => numberAt(centroids.pins, row) !== pin)
}

function sortingDistrictCentroids({ centroids }: OfficeTable, pin: number): NearRow[] {
  const first = pin - (pin % PINS_PER_SORTING_DISTRICT)
  const rows = range(
    placeOfPin(centroids.pins, first),
    placeOfPin(centroids.pins, first + PINS_PER_SORTING_DISTRICT),
  )
  const middle = medianPoint(rows.map((row) => pointAt(centroids.points, row)))
  if (!middle) return []
  return rows
    .map((row) => ({ row, km: distanceKm(middle, pointAt(centroids.points, row)) }))
    .sort((a, b) => a.km - b.km)
}

export function surroundingsOfPin(table: OfficeTable, pin: number): PinSurroundings {
  const centroid = centroidOf(table, pin)
  const others = centroid ? neighbourCentroids(table, pin, centroid) : sortingDistrictCentroids(table, pin)
  return {
    inside: officesInside(table, pin, centroid),
    around: officesOfCentroids(table, others),
    centre: centroid ? 'pin' : others.length > 0 ? 'sortingDistrict' : 'none',
  }
}
