import type { Listing } from './listing'
import type { Placement } from './positions'
import { groupBy, indexByPoint, type Tally } from './support'

const WITNESSES = 20
const WITNESS_KM = 40

/**
 * Mends a head or sub office that alone claims its district, as Kanpur HO does Fatehpur. The rest of its
 * PIN and the 20 offices nearest it must all name one other district of its state.
 */
export function correctStrayDistricts(
  offices: Listing[],
  placements: Map<Listing, Placement>,
  tally: Tally,
): Map<Listing, Pick<Listing, 'district'>> {
  const placed = [...placements].filter(([, { basis }]) => basis === 'own')
  const near = indexByPoint(placed.map(([office, { position }]) => [office, position!]))
  const byPin = groupBy(offices, ({ pin }) => pin)
  const corrections = new Map<Listing, Pick<Listing, 'district'>>()
  for (const [office, { position }] of placed) {
    const fellows = byPin.get(office.pin)!.filter((other) => other !== office)
    const district = fellows[0]?.district
    if (office.type === 'BO' || !district || district === office.district) continue
    const neighbours = near(position!, WITNESS_KM, WITNESSES + 1).filter((other) => other !== office)
    const agree = [...fellows, ...neighbours].every(
      (other) => other.district === district && other.state === office.state,
    )
    if (!agree || neighbours.length < WITNESSES) continue
    corrections.set(office, { district })
    tally.note('District mended: unlike all around it')
  }
  return corrections
}
