import { distanceKm, isInIndiaBox, type Point } from '@/src/lib/offices/geo'
import { isArmyPin, type Listing } from './listing'
import { joinKey } from './names'
import type { GeoNamesRow } from './sources'
import { groupBy, type Tally } from './support'

/** What the sources say about where an office is. Cleaning removes the points that it cannot trust. */
export interface Evidence {
  office: Listing
  /** The directory's point. */
  own?: Point
  /** GeoNames' point for the place of the same name and PIN. */
  village?: Point
  /** The two sources agree, which outweighs every other doubt. */
  confirmed: boolean
}

const AGREEMENT_KM = 3

const pointKey = ({ lat, lon }: Point): string => `${lat},${lon}`

function ownPoint({ point, pin }: Listing, tally: Tally): Point | undefined {
  const swapped = { lat: point.lon, lon: point.lat }
  if (isArmyPin(pin)) return undefined
  if (isInIndiaBox(point)) return point
  tally.note(
    isInIndiaBox(swapped)
      ? 'Point mended: latitude and longitude swapped'
      : 'Point dropped: zero or outside India',
  )
  return isInIndiaBox(swapped) ? swapped : undefined
}

export function gatherEvidence(offices: Listing[], geoNames: GeoNamesRow[], tally: Tally): Evidence[] {
  // GeoNames copies one point to many names when it knows no better.
  const byPoint = groupBy(geoNames, ({ point }) => pointKey(point))
  const villages = groupBy(
    geoNames.filter(
      ({ isPlace, point }) => isPlace && isInIndiaBox(point) && byPoint.get(pointKey(point))?.length === 1,
    ),
    ({ pin, name }) => joinKey(pin, name),
  )
  return offices.map((office) => {
    const own = ownPoint(office, tally)
    const village = villages.get(office.joinKey)?.[0]?.point
    return {
      office,
      own,
      village,
      confirmed: Boolean(own && village && distanceKm(own, village) <= AGREEMENT_KM),
    }
  })
}

export const ownPoints = (all: Evidence[]): [Evidence, Point][] =>
  all.flatMap((item) => (item.own ? [[item, item.own]] : []))

/** Drops the unconfirmed own points that fail a test. All are judged before any is dropped. */
export function dropOwnPoints(
  all: Evidence[],
  tally: Tally,
  reason: string,
  isWrong: (office: Listing, point: Point) => boolean,
): void {
  const wrong = ownPoints(all).filter(
    ([{ office, confirmed }, point]) => !confirmed && isWrong(office, point),
  )
  for (const [item] of wrong) {
    item.own = undefined
    tally.note(`Point dropped: ${reason}`)
  }
}
