import { isRealPhone, joinContacts } from './contacts'
import { cleanListings } from './listing'
import { cleanDivision, cleanOfficeName, cleanTaluk, isDeliveryCentre, joinKey } from './names'
import { placeOffices } from './positions'
import { Tally } from './support'

test.each([
  ['Bengaluru G.P.O.', 'HO', 'Bengaluru GPO'],
  ['KOLKATA GPO', 'HO', 'Kolkata GPO'],
  ['PRAYAGRAJ HPO', 'HO', 'Prayagraj HO'],
  ['Lalpur SO Ranchi', 'SO', 'Lalpur SO (Ranchi)'],
  ['Link Road S.O (Cachar', 'SO', 'Link Road SO (Cachar)'],
  ['Kot SO HamirpurHP', 'SO', 'Kot SO (Hamirpur HP)'],
  ['Rangpo SO', 'SO', 'Rangpo SO'],
  ['Chakala Midc S.O', 'SO', 'Chakala MIDC SO'],
  ['Sheohar Court NDSO', 'SO', 'Sheohar Court SO'],
  ['Nagra (Porsa S.O)B.O', 'BO', 'Nagra (Porsa SO) BO'],
  ['Relawan  B.O. B.O', 'BO', 'Relawan BO'],
  ['Pawai SO BanBO', 'BO', 'Pawai BO'],
  ['DuppalliB.O', 'BO', 'Duppalli BO'],
  ['T  . Edayar B. O.', 'BO', 'T. Edayar BO'],
  ['Channalli` B.O', 'BO', 'Channalli BO'],
  ['ranipipariya', 'BO', 'Ranipipariya BO'],
  ['LAMBO', 'BO', 'Lambo BO'],
])('%j is cleaned', (raw, type, name) => expect(cleanOfficeName(raw, type)).toBe(name))

test('divisions, taluks and depots are recognised', () => {
  expect(['KOPPAL DIVISION', 'Divisional Office Katihar'].map(cleanDivision)).toEqual([
    'Koppal Division',
    'Katihar Division',
  ])
  expect(['NA', 'Nil', 'Manali(T)', 'Koraon **'].map(cleanTaluk)).toEqual(['', '', 'Manali', 'Koraon'])
  expect(
    [' NDC Agra', 'Nodal Delivery Center', 'Khar Delivery S.O', 'Dhule Midc S.O'].map(isDeliveryCentre),
  ).toEqual([true, true, false, false])
})

test('sources join across brackets, suffixes and case', () => {
  expect(joinKey('504001', 'Station Road S.O (Adilabad)')).toBe(joinKey('504001', 'STATION ROAD SO'))
})

test.each([
  '0621-111111',
  '0634-99999999',
  'NIL-',
  '04364-123456',
  '05738-200000',
  '080-7832176',
  '09431-804402',
])('%s is not a real phone', (phone) => expect(isRealPhone(phone)).toBe(false))

const listingsOf = (rows) =>
  cleanListings(
    rows.map(([name, type, lat = 0, lon = 0, pin = '400001']) => ({
      name,
      type,
      pin,
      point: { lat, lon },
      delivers: true,
      circle: 'C',
      division: 'D',
      district: 'X',
      state: 'Y',
    })),
    new Tally(),
  )

test("a shared phone is kept only for the head office, and never passes to a namesake's branch", () => {
  const offices = listingsOf([
    ['Aaa HO', 'HO'],
    ['Bbb SO', 'PO'],
    ['Ccc SO', 'PO'],
    ['Ccc BO', 'BO'],
  ])
  const old = [
    ['Aaa H.O', 'H.O', '022-22000011'],
    ['Bbb S.O', 'S.O', '022-22000011'],
    ['Ccc S.O', 'S.O', '022-22000022'],
  ].map(([officename, officeType, Telephone]) => ({
    officename,
    officeType,
    Telephone,
    pincode: '400001',
    Taluk: 'NA',
  }))
  const contacts = joinContacts(offices, old, new Tally())
  expect(offices.map((office) => contacts.get(office)?.phones ?? [])).toEqual([
    ['022-22000011'],
    [],
    ['022-22000022'],
    [],
  ])
})

test('points are unswapped, and copied or distant ones give way to the village or the centroid', () => {
  const offices = listingsOf([
    ['Main SO', 'PO', 19.1234, 73.1234],
    ['Swapped BO', 'BO', 73.1456, 19.1456],
    ['Rounded BO', 'BO', 19.1, 73.15],
    ['Distant BO', 'BO', 28.6123, 77.2123],
    ['Village BO', 'BO'],
    ...['One', 'Two', 'Three'].map((name) => [`${name} BO`, 'BO', 19.1678, 73.1678]),
  ])
  const village = { lat: 19.0987, lon: 73.0987 }
  const { placements, centroids } = placeOffices(
    offices,
    [{ name: 'Village', pin: '400001', point: village, isPlace: true }],
    new Tally(),
  )
  expect(centroids.get('400001')).toEqual({ lat: 19.1234, lon: 73.1234 })
  expect([...placements].map(([{ name }, placement]) => [name, placement])).toEqual([
    ['Main SO', { basis: 'own', position: { lat: 19.1234, lon: 73.1234 } }],
    ['Swapped BO', { basis: 'own', position: { lat: 19.1456, lon: 73.1456 } }],
    ['Rounded BO', { basis: 'rough', position: { lat: 19.1, lon: 73.15 } }],
    ['Village BO', { basis: 'rough', position: village }],
  ])
})
