import { BUNDLED_OFFICES_HEADER } from '@/src/lib/offices/bundledHeader'
import { distanceKm } from '@/src/lib/offices/geo'
import { centroidOf } from '@/src/lib/offices/rows'
import { allOffices, directory, table } from '@/src/testing/realOffices'

const namesWhere = (test) => allOffices.filter(test).map(({ name }) => name)

test('the table is the whole directory, in ASCII, under the header that Settings shows', () => {
  expect(table).toMatchObject(BUNDLED_OFFICES_HEADER)
  expect(allOffices.length).toBeGreaterThan(165_000)
  expect(/[^ -~]/.test(JSON.stringify(table))).toBe(false)
})

test('every name has one plain suffix that fits its type', () => {
  const endings = { HO: / (HO|GPO)( \(.+\))?$/, SO: / SO( \(.+\))?$/, BO: / BO( \(.+\))?$/ }
  expect(namesWhere(({ name, type }) => !endings[type].test(name))).toEqual(['1CBPO', '2CBPO'])
  expect(namesWhere(({ name }) => / {2}|\b[BSH]\.O\b|[A-Z]{8}/.test(name))).toEqual([])
})

test('no field reads "NA", and no branch office has a phone', () => {
  const isFiller = (text) => /^(NA|Nil)$/i.test(text)
  expect(namesWhere(({ taluk, district, state }) => [taluk, district, state].some(isFiller))).toEqual([])
  expect(namesWhere(({ type, phones }) => type === 'BO' && phones.length > 0)).toEqual([])
})

test.each([
  ['400069', 'on land in Andheri', 19.118, 72.85, 2],
  ['504293', 'near Asifabad', 19.36, 79.28, 20],
  ['230202', 'in Pratapgarh, not Raipur', 25.9, 81.95, 70],
  ['391125', 'in Gujarat, not at sea', 22.2, 73.6, 70],
  ['682551', 'on Andrott', 10.82, 73.68, 3],
])('%s lies %s', (pin, _, lat, lon, km) => {
  expect(distanceKm(centroidOf(table, Number(pin)), { lat, lon })).toBeLessThan(km)
})

test.each([
  ['504293', 'Telangana'],
  ['799001', 'Tripura'],
  ['110025', 'Delhi'],
])('every office of %s is in %s', (pin, state) => {
  expect(
    new Set(
      directory
        .inPin(pin)(99)
        .offices.map((office) => office.state),
    ),
  ).toEqual(new Set([state]))
})

test.each([
  ['208001-kanpur-ho', 'Kanpur Nagar'],
  ['400010-mazgaon-so', 'Mumbai'],
  // A border village can be served from the next state.
  ['781029-pillangkata-bo', 'Ri Bhoi'],
])('%s is in %s', (id, district) => expect(directory.byId(id).district).toBe(district))

test("an office keeps its phone through its city's renaming, and a branch gets its division's", () => {
  expect(directory.byId('560001-bengaluru-ho').phones).toEqual(['080-22868652'])
  expect(directory.byId('504293-ada-bo').division).toEqual({
    name: 'Adilabad Division',
    phones: [],
    headOffice: { name: 'Adilabad HO', phones: ['08732-226738'] },
  })
})
