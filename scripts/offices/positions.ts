import { distanceKm, median, type Point } from '@/src/lib/offices/geo'
import type { Basis } from '@/src/lib/offices/office'
import { findCentroids } from './centroids'
import { dropOwnPoints, gatherEvidence, type Evidence } from './evidence'
import type { Listing } from './listing'
import type { GeoNamesRow } from './sources'
import {
  dropBranchPointsInTowns,
  dropPointsOutsideDistrict,
  dropSharedPoints,
  townFinder,
} from './strayPoints'
import { groupBy, indexByPoint, type Tally } from './support'

export interface Placement {
  basis: Basis
  position?: Point
}

export interface Places {
  /** Offices that are left out take their PIN's centroid. */
  placements: Map<Listing, Placement>
  centroids: Map<string, Point>
}

const ALWAYS_NEAR_KM = 2.5
const USUAL_REACH_KM = 30
const REMOTE_REACH_KM = 150
const MOST_CLOSER_PINS = 8
const MOST_CLOSER_PINS_WHEN_REMOTE = 2
const VILLAGE_REACH_KM = 20
const VILLAGE_LEAD_KM = 7.5
const WIDE_PIN_KM = 12

/**
 * A PIN spans 2 km in Kolkata and 150 km in Ladakh, so no one radius fits. A point is judged by how many
 * other PINs' centroids lie closer to it than its own.
 */
function pinFitter(centroids: Map<string, Point>): (pin: string, point: Point) => boolean {
  const pinsNear = indexByPoint([...centroids])
  return (pin, point) => {
    const km = distanceKm(centroids.get(pin) ?? point, point)
    if (km <= ALWAYS_NEAR_KM) return true
    const most = km <= USUAL_REACH_KM ? MOST_CLOSER_PINS : MOST_CLOSER_PINS_WHEN_REMOTE
    return pinsNear(point, REMOTE_REACH_KM, most + 1).includes(pin)
  }
}

// Two decimals of a degree are a square of about a kilometre.
const isRounded = ({ lat, lon }: Point): boolean =>
  [lat, lon].every((value) => Number(value.toFixed(2)) === value)

function bestPoint(
  { own, village, confirmed }: Evidence,
  centroid: Point,
  villageFits: boolean,
): Placement | undefined {
  const offCentre = (point: Point): number => distanceKm(point, centroid)
  const usable = village && villageFits && offCentre(village) <= VILLAGE_REACH_KM ? village : undefined
  const isOverruled = own && usable && !confirmed && offCentre(own) > offCentre(usable) + VILLAGE_LEAD_KM
  if (own && !isOverruled) return { basis: isRounded(own) ? 'rough' : 'own', position: own }
  return usable && { basis: 'rough', position: usable }
}

/** Decides where each office and each PIN is. */
export function placeOffices(offices: Listing[], geoNames: GeoNamesRow[], tally: Tally): Places {
  const all = gatherEvidence(offices, geoNames, tally)
  dropSharedPoints(all, tally)
  dropPointsOutsideDistrict(all, geoNames, tally)
  dropBranchPointsInTowns(all, tally)
  const { centroids, guessedPins } = findCentroids(all, geoNames, tally)
  const fitsPin = pinFitter(centroids)
  dropOwnPoints(all, tally, 'too far from the rest of its PIN', ({ pin }, point) => !fitsPin(pin, point))

  const townAt = townFinder(all)
  const placements = new Map<Listing, Placement>()
  for (const [pin, members] of groupBy(all, ({ office }) => office.pin)) {
    const centroid = centroids.get(pin)
    if (!centroid) continue
    for (const item of members) {
      const placement = bestPoint(item, centroid, Boolean(item.village && fitsPin(pin, item.village)))
      if (placement) placements.set(item.office, placement)
      else if (guessedPins.has(pin)) placements.set(item.office, { basis: 'vague' })
    }

    // A branch office with no point is out in the villages. Put at the centroid of a town or of a wide
    // PIN, it would be listed a few steps away and crowd out the offices that are.
    const branches = members.map(({ office }) => office).filter(({ type }) => type === 'BO')
    const placed = branches.flatMap((office) => placements.get(office)?.position ?? [])
    const isWide = median(placed.map((point) => distanceKm(point, centroid))) > WIDE_PIN_KM
    if (isWide || townAt(centroid).length > 0)
      for (const office of branches) if (!placements.has(office)) placements.set(office, { basis: 'vague' })
  }
  return { placements, centroids }
}
