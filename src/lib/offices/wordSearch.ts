import { numberAt } from './columns'
import { keysStarting } from './keyIndex'
import type { OfficeTable } from './layout'
import { LEAST_NAME_LENGTH, readingsOf } from './nameReadings'
import { OFFICE_TYPES } from './office'
import { searchWords } from './officeName'

type Place = OfficeTable['districts'][number]

const MOST_WORDS = 8
// Words of an address that are part of no name.
const FILLER = /^(?:post|office|head|sub|branch|p|o|po|[bhs]o|gpo|dist|distt|district|state|india)$/

/** Each way to start typing a district or state, after a space: " west bengal westbengal wb". */
function startsOf(place: string): string {
  const words = searchWords(place)
  return ` ${words.join(' ')} ${words.join('')} ${words.map(([initial]) => initial).join('')}`
}

const knownPlaces = new WeakMap<Place, string>()

function startsIn(place: Place): string {
  const starts = knownPlaces.get(place) ?? startsOf(place.district) + startsOf(place.state)
  knownPlaces.set(place, starts)
  return starts
}

/** Tests whether a word is in an office's key, or starts its district or state. */
function wordTest(word: string, places: Place[]): (key: string, district: number) => boolean {
  const readings = readingsOf(word)
  const inPlace: boolean[] = []
  return (key, district) =>
    readings.some((reading) => key.includes(reading)) ||
    (inPlace[district] ??= readings.some((reading) => startsIn(places[district]!).includes(` ${reading}`)))
}

/** What a name would start with if it started at each word. Short words run on, as in "m g road". */
function openings(words: string[]): string[] {
  return words.flatMap((_, first) => {
    let opening = ''
    for (const word of words.slice(first)) if (opening.length < LEAST_NAME_LENGTH) opening += word
    return opening.length < LEAST_NAME_LENGTH ? [] : opening
  })
}

/**
 * The rows whose name starts with one of the words, and whose name, district or state has all the rest:
 * "rampur jaunpur", "noida sector 62". A row can come more than once.
 */
export function* rowsWithWords(table: OfficeTable, typed: string[]): Iterable<number> {
  // The directory writes both "Sector 30" and "Sec 62".
  const words = typed.filter((word) => !FILLER.test(word)).map((word) => (word === 'sector' ? 'sec' : word))
  if (typed.length < 2 || words.length > MOST_WORDS) return
  const tests = words.map((word) => wordTest(word, table.districts))
  const fits = (key: string, row: number): boolean => {
    const district = numberAt(table.offices.districts, row)
    return tests.every((passes) => passes(key, district))
  }
  for (const opening of new Set(openings(words))) {
    const exact: number[] = []
    const longer: number[] = []
    for (const type of OFFICE_TYPES)
      for (const reading of readingsOf(opening)) {
        const { keys, rowOf } = keysStarting(table.nameIndex[type], reading)
        keys.forEach((key, at) => {
          const row = rowOf(at)
          if (fits(key, row)) (key === reading ? exact : longer).push(row)
        })
      }
    yield* [...exact, ...longer]
  }
}
