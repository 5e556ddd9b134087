import { countOf, numberAt, unpackTexts, type NumberColumn } from './columns'
import { isInIndiaBox } from './geo'
import type { OfficeTable } from './layout'
import { BASES, givesDistance, OFFICE_TYPES, PHONE_PATTERN, PIN_PATTERN } from './office'
import { keysOf } from './officeName'
import { isTreeInOrder, pointAt, type PointColumns } from './pointTree'
import { basisAt, centroidOf, firstRowOfPin, typeAt } from './rows'

const NAME_PATTERN = /^[A-Za-z0-9][ -~]{0,99}$/

function everyIndex(count: number, holds: (index: number) => boolean): boolean {
  for (let index = 0; index < count; index++) if (!holds(index)) return false
  return true
}

const isBelow = (column: NumberColumn, limit: number): boolean =>
  everyIndex(countOf(column), (index) => numberAt(column, index) < limit)

/** True if the points lie in India and the tree holds, once each, just the rows that it should. */
function arePointsSound(points: PointColumns, count: number, belongs: (row: number) => boolean): boolean {
  if (countOf(points.lats) !== count || countOf(points.lons) !== count) return false
  if (!isBelow(points.tree, count)) return false
  const times = new Uint32Array(count)
  for (let at = 0; at < countOf(points.tree); at++) times[numberAt(points.tree, at)]!++
  return (
    everyIndex(count, (row) => times[row] === Number(belongs(row)) && isInIndiaBox(pointAt(points, row))) &&
    isTreeInOrder(points)
  )
}

function areRowsInOrder(table: OfficeTable, keys: string[][]): boolean {
  const { pins, types } = table.offices
  return everyIndex(keys.length - 1, (row) => {
    const step =
      numberAt(pins, row + 1) - numberAt(pins, row) || numberAt(types, row + 1) - numberAt(types, row)
    return step > 0 || (step === 0 && keys[row]![0]! < keys[row + 1]![0]!)
  })
}

function areCentroidsSound(table: OfficeTable): boolean {
  const { pins, points } = table.centroids
  const hasOffices = (pin: number): boolean => firstRowOfPin(table, pin) < firstRowOfPin(table, pin + 1)
  return (
    everyIndex(countOf(pins) - 1, (at) => numberAt(pins, at) < numberAt(pins, at + 1)) &&
    everyIndex(countOf(pins), (at) => hasOffices(numberAt(pins, at))) &&
    arePointsSound(points, countOf(pins), () => true)
  )
}

function isAtItsCentroid(table: OfficeTable, row: number): boolean {
  const basis = basisAt(table, row)
  if (basis !== 'pin' && basis !== 'vague') return true
  const centroid = centroidOf(table, numberAt(table.offices.pins, row))
  const { lat, lon } = pointAt(table.offices.points, row)
  return centroid?.lat === lat && centroid.lon === lon
}

/** Entries in strict order, each one true, and as many as there should be: so none is missing. */
function isNameIndexSound(table: OfficeTable, keysByRow: string[][]): boolean {
  let unfiled = keysByRow.reduce((sum, keys) => sum + keys.length, 0)
  const areEntriesTrue = OFFICE_TYPES.every((type) => {
    const { rows } = table.nameIndex[type]
    const keys = unpackTexts(table.nameIndex[type].keys)
    if (keys?.length !== countOf(rows)) return false
    unfiled -= keys.length
    return keys.every((key, at) => {
      const row = numberAt(rows, at)
      const follows =
        at === 0 || keys[at - 1]! < key || (keys[at - 1] === key && numberAt(rows, at - 1) < row)
      return follows && keysByRow[row]?.includes(key) && typeAt(table, row) === type
    })
  })
  return areEntriesTrue && unfiled === 0
}

/** The first way in which a table's columns disagree. Each check relies on those before it. */
export function findTableFault(table: OfficeTable): string | undefined {
  const { offices } = table
  const count = countOf(offices.pins)
  if (count === 0) return 'The table has no offices'

  const references: [NumberColumn, { length: number }][] = [
    [offices.types, OFFICE_TYPES],
    [offices.bases, BASES],
    [offices.taluks, table.taluks],
    [offices.districts, table.districts],
    [offices.divisions, table.divisions],
  ]
  const [names, addresses, phones] = [offices.names, offices.addresses, offices.phones].map(unpackTexts)
  if (names?.length !== count || addresses?.length !== count || phones?.length !== count)
    return 'A text column does not fit the offices'
  if (!references.every(([column, list]) => countOf(column) === count && isBelow(column, list.length)))
    return 'A number column does not fit the offices'
  if (!everyIndex(count, (row) => PIN_PATTERN.test(String(numberAt(offices.pins, row)))))
    return 'A PIN is not six digits'
  if (!names.every((name) => NAME_PATTERN.test(name))) return 'A name is empty, too long or not ASCII'
  if (!phones.every((list) => !list || list.split(',').every((phone) => PHONE_PATTERN.test(phone))))
    return 'A phone number is malformed'

  const keys = names.map((name, row) => keysOf(name, typeAt(table, row)))
  if (!areRowsInOrder(table, keys)) return 'Offices are out of order or repeated'
  if (!isNameIndexSound(table, keys)) return 'The name index does not fit the names'
  if (!areCentroidsSound(table)) return 'The centroids are out of order or out of range'
  if (!arePointsSound(offices.points, count, (row) => givesDistance(basisAt(table, row))))
    return 'The positions are out of order or out of range'
  if (!everyIndex(count, (row) => isAtItsCentroid(table, row))) return 'An office is not at its centroid'
  return undefined
}
