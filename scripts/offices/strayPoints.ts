import { distanceKm, medianPoint, type Point } from '@/src/lib/offices/geo'
import { dropOwnPoints, ownPoints, type Evidence } from './evidence'
import { usualDistricts, type Listing } from './listing'
import type { GeoNamesRow } from './sources'
import { groupBy, indexByPoint, type Tally } from './support'

const SAME_SPOT_KM = 0.05
const LEAST_SHARERS = 3
const DISTRICT_KM = 100
const ISLAND_DISTRICT_KM = 300
const SOURCES_APART_KM = 200
const SAME_PIN_KM = 30
const TOWN_KM = 3
const LEAST_TOWN_OFFICES = 4
const TOWN_CENTRE_KM = 0.5
const HUDDLE_KM = 1
const LEAST_HUDDLE = 4

/** A spot that several offices claim was copied, at best from the largest of them. */
export function dropSharedPoints(all: Evidence[], tally: Tally): void {
  const near = indexByPoint(ownPoints(all))
  dropOwnPoints(all, tally, 'shared with other offices', ({ type }, point) => {
    return type !== 'HO' && near(point, SAME_SPOT_KM, LEAST_SHARERS).length === LEAST_SHARERS
  })
}

export function dropPointsOutsideDistrict(all: Evidence[], geoNames: GeoNamesRow[], tally: Tally): void {
  const geoNamesOfPin = groupBy(geoNames, ({ pin }) => pin)
  const estimates = ({ pin }: Listing): Point[] => geoNamesOfPin.get(pin)?.map(({ point }) => point) ?? []
  const usual = usualDistricts(all.map(({ office }) => office))
  const districtOf = ({ pin, division }: Listing): string => usual.get(pin) ?? division
  const middles = new Map<string, (Point | undefined)[]>()
  for (const [district, members] of groupBy(all, ({ office }) => districtOf(office))) {
    const claimed = medianPoint(members.flatMap(({ own }) => own ?? []))
    const estimated = medianPoint(members.flatMap(({ office }) => estimates(office).slice(0, 1)))
    // Whole districts were given another's points: most of Pratapgarh's lie around Raipur.
    const isDisplaced = claimed && estimated && distanceKm(claimed, estimated) > SOURCES_APART_KM
    middles.set(district, isDisplaced ? [estimated] : [claimed, estimated])
  }

  function isOutside(office: Listing, point: Point): boolean {
    const reach = /Lakshadweep|Nicobar/.test(office.state) ? ISLAND_DISTRICT_KM : DISTRICT_KM
    return (
      (middles.get(districtOf(office)) ?? []).every(
        (middle) => !middle || distanceKm(middle, point) > reach,
      ) && estimates(office).every((estimate) => distanceKm(estimate, point) > SAME_PIN_KM)
    )
  }
  dropOwnPoints(all, tally, 'far outside its district', isOutside)
}

/** Gives the head and sub offices that make a point part of a town, or none in the countryside. */
export function townFinder(all: Evidence[]): (point: Point) => Listing[] {
  const near = indexByPoint(ownPoints(all).filter(([{ office }]) => office.type !== 'BO'))
  return (point) => {
    const offices = near(point, TOWN_KM).map(({ office }) => office)
    return offices.length >= LEAST_TOWN_OFFICES || offices.some(({ type }) => type === 'HO') ? offices : []
  }
}

/** Branch offices serve villages, but many were given the point of the town where they were keyed in. */
export function dropBranchPointsInTowns(all: Evidence[], tally: Tally): void {
  const townAt = townFinder(all)
  const branchesNear = indexByPoint(ownPoints(all).filter(([{ office }]) => office.type === 'BO'))
  dropOwnPoints(all, tally, 'a branch office in a town that its PIN does not serve', (office, point) => {
    const town = office.type === 'BO' ? townAt(point) : []
    return town.length > 0 && !town.some(({ pin }) => pin === office.pin)
  })
  const headsNear = indexByPoint(ownPoints(all).filter(([{ office }]) => office.type === 'HO'))
  dropOwnPoints(all, tally, 'a branch office beside a head office', (office, point) => {
    return office.type === 'BO' && headsNear(point, TOWN_CENTRE_KM, 1).length > 0
  })
  dropOwnPoints(all, tally, 'one of a huddle of branch offices', (office, point) => {
    return office.type === 'BO' && branchesNear(point, HUDDLE_KM, LEAST_HUDDLE).length === LEAST_HUDDLE
  })
}
