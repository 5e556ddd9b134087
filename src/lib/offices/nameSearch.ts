import { countOf, firstWhere, indexAtOffset, numberAt, textAt } from './columns'
import type { NameIndex, OfficeTable } from './layout'
import { looseReadings, readingsOf } from './nameReadings'
import { OFFICE_TYPES, type OfficeType } from './office'

type Matcher = (index: NameIndex, key: string, type: OfficeType) => Iterable<number>

function* rowsFrom(
  { keys, rows }: NameIndex,
  first: string,
  holds: (key: string) => boolean,
): Iterable<number> {
  const count = countOf(rows)
  let at = firstWhere(count, (middle) => textAt(keys, middle) >= first)
  for (; at < count && holds(textAt(keys, at)); at++) yield numberAt(rows, at)
}

function* exactRows(index: NameIndex, key: string, type: OfficeType): Iterable<number> {
  const stems = key.endsWith(type.toLowerCase()) ? [key.slice(0, -type.length), key] : [key]
  for (const stem of stems) yield* rowsFrom(index, stem, (filed) => filed === stem)
}

const prefixRows: Matcher = (index, key) => rowsFrom(index, key, (filed) => filed.startsWith(key))

// Letters from the most to the least common in office names.
const BY_FREQUENCY = 'arinhuldkpmtoegsbcjvwyzfxq'
const PROBE = { least: 4, most: 6 }

/** indexOf stops at each place where its first letter occurs, and a fifth of the letters are a's. */
function rarestStart(key: string): number {
  const rarity = (at: number): number => BY_FREQUENCY.indexOf(key[at]!)
  let start = 0
  for (let at = 1; at + PROBE.least <= key.length; at++) if (rarity(at) > rarity(start)) start = at
  return start
}

function* substringRows({ keys, rows }: NameIndex, key: string): Iterable<number> {
  const start = rarestStart(key)
  const probe = key.slice(start, start + PROBE.most)
  for (let hit = keys.text.indexOf(probe, start); hit >= 0; hit = keys.text.indexOf(probe, hit + 1))
    if (keys.text.startsWith(key, hit - start)) yield numberAt(rows, indexAtOffset(keys, hit))
}

function* rankedRows(table: OfficeTable, readings: string[], seen: Set<number>): Iterable<number> {
  for (const matcher of [exactRows, prefixRows, substringRows])
    for (const type of OFFICE_TYPES)
      for (const key of readings)
        for (const row of matcher(table.nameIndex[type], key, type)) {
          if (seen.has(row)) continue
          seen.add(row)
          yield row
        }
}

/**
 * The rows that match a search key: exact names, prefixes, then substrings, and within each head, sub,
 * then branch offices. The index is kept in that order, so the work stops when the caller does.
 */
export function* rowsNamed(table: OfficeTable, key: string): Generator<number, void> {
  const seen = new Set<number>()
  yield* rankedRows(table, readingsOf(key), seen)
  if (seen.size === 0) yield* rankedRows(table, looseReadings(key), seen)
}
