import * as fc from 'fast-check'
import { officeTableOf } from '@/src/testing/officeTable'
import { allOffices, directory, table } from '@/src/testing/realOffices'
import { openDirectory } from './directory'
import { distanceKm } from './geo'
import { BASES, givesDistance, OFFICE_TYPES } from './office'
import { centroidOf } from './rows'

const placed = allOffices.filter(({ basis }) => givesDistance(basis))
const namesOf = (nearby) => nearby.map(({ office }) => office.name)

function scan(from) {
  const all = Float64Array.from(placed, ({ position }) => distanceKm(from, position))
  const twentieth = all.slice().sort()[19]
  const rank = ({ basis, type }) => BASES.indexOf(basis) * 3 + OFFICE_TYPES.indexOf(type)
  const nearest = placed
    .flatMap((office, at) => (all[at] <= twentieth ? [{ office, km: all[at] }] : []))
    .sort((a, b) => a.km - b.km || rank(a.office) - rank(b.office))
    .slice(0, 20)
  return nearest[0].km > 200 ? [] : nearest.map(({ office, km }) => [office.id, km, office.basis !== 'own'])
}

test('haversine matches known arcs', () => {
  expect(distanceKm({ lat: 10, lon: 77 }, { lat: 11, lon: 77 })).toBeCloseTo(111.195, 3)
  expect(distanceKm({ lat: 0, lon: 0 }, { lat: 45, lon: 90 })).toBeCloseTo(10_007.543, 3)
})

test('the 20 nearest are those that a scan finds, in the same order', () => {
  const degrees = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((steps) => steps / 1e4)
  const positions = fc.oneof(
    fc.record({ lat: degrees(5, 38), lon: degrees(67, 99) }),
    fc.nat(placed.length - 1).map((at) => placed[at].position),
  )
  fc.assert(
    fc.property(positions, (from) => {
      const found = directory.nearest(from).map(({ office, km, approximate }) => [office.id, km, approximate])
      expect(found).toEqual(scan(from))
    }),
    { numRuns: 60, unbiased: true },
  )
})

test.each([
  ['India Gate', 28.6129, 77.2295, 'Delhi High Court SO', 0.8, /^110/],
  ['Howrah station', 22.583, 88.3426, 'Howrah RS SO', 0.1, /^(711|700)/],
  ['Charminar', 17.3616, 78.4747, 'Charminar HO', 0.8, /^500/],
  ['Leh', 34.1642, 77.5848, 'Leh HO', 1.5, /^194/],
  ['Kavaratti', 10.5669, 72.642, 'Kavaratti HO', 0, /^(682|67)/],
  ['Patna Junction', 25.6027, 85.1376, 'Patna GPO', 0.5, /^800/],
])('%s has the right office first, and none from elsewhere', (_, lat, lon, name, km, pins) => {
  const nearest = directory.nearest({ lat, lon })
  expect(nearest).toHaveLength(20)
  expect(nearest[0].office.name).toBe(name)
  expect(Math.abs(nearest[0].km - km)).toBeLessThan(0.15)
  expect(nearest.filter(({ office }) => !pins.test(office.pin))).toEqual([])
})

test.each([
  ['Leh', 34.1642, 77.5848],
  ['Port Blair', 11.6683, 92.7378],
  ['Jaisalmer', 26.9124, 70.9122],
  ['Kaza', 32.2276, 78.071],
])('far-off branch offices do not borrow the position of %s', (_, lat, lon) => {
  const inTown = directory.nearest({ lat, lon }).filter(({ km }) => km < 3)
  expect(inTown.length).toBeGreaterThan(0)
  expect(inTown.filter(({ office, approximate }) => approximate && office.type === 'BO')).toEqual([])
})

test('on a tie, an own point comes first, then head and sub offices', () => {
  const position = { lat: 20, lon: 78 }
  const sample = officeTableOf([
    { name: 'Aa BO', type: 'BO', pin: '400001' },
    { name: 'Bb SO', type: 'SO', pin: '400001' },
    { name: 'Cc HO', type: 'HO', pin: '400001' },
    { name: 'Dd BO', type: 'BO', pin: '400001', position },
  ])
  expect(namesOf(openDirectory(sample).nearest(position))).toEqual(['Dd BO', 'Cc HO', 'Bb SO', 'Aa BO'])
})

test.each([
  [51.5, -0.12],
  [25.2, 55.27],
  [0, 0],
  [-33.9, 151.2],
  [90, 180],
  [20, -102],
  [NaN, NaN],
])('%d, %d is far outside India', (lat, lon) => {
  expect(directory.nearest({ lat, lon })).toEqual([])
})

test("a PIN gives all its own offices, then the nearest centroids' as a scan finds them", () => {
  const centroids = new Map(
    [...new Set(allOffices.map(({ pin }) => pin))].map((pin) => [pin, centroidOf(table, Number(pin))]),
  )
  const located = allOffices.filter(({ pin }) => centroids.get(pin))
  fc.assert(
    fc.property(fc.nat(located.length - 1), (at) => {
      const { pin } = located[at]
      const { inside, around } = directory.aroundPin(pin)
      const kmOf = new Map(
        [...centroids].map(([other, point]) => [other, point && distanceKm(centroids.get(pin), point)]),
      )
      const expected = located
        .filter((office) => office.pin !== pin)
        .sort((a, b) => kmOf.get(a.pin) - kmOf.get(b.pin))
      expect(around.map(({ office, km }) => [office.id, km])).toEqual(
        expected.slice(0, 20).map(({ id, pin }) => [id, kmOf.get(pin)]),
      )
      expect(inside.map(({ office }) => office.id).sort()).toEqual(
        allOffices
          .filter((office) => office.pin === pin)
          .map(({ id }) => id)
          .sort(),
      )
    }),
    { numRuns: 12, unbiased: true },
  )
})

test('110098 has no office, and falls back to sorting district 110', () => {
  const { inside, around, centre } = directory.aroundPin('110098')
  expect([inside, centre]).toEqual([[], 'sortingDistrict'])
  expect(around.map(({ office }) => office.pin.slice(0, 3))).toEqual(Array(20).fill('110'))
})

test('an army PIN has its office and no distances', () => {
  expect(directory.aroundPin('900056')).toMatchObject({
    inside: [{ office: { name: '1CBPO' }, km: undefined }],
    around: [],
    centre: 'none',
  })
})
