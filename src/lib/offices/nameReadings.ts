import { CITY_NAMES } from './cityNames'

export const LEAST_NAME_LENGTH = 3

const LEAST_CITY_START = 5
const ENDINGS = ['general', 'head', 'sub', 'branch', '']
  .map((rank) => `${rank}postoffice`)
  .concat('headoffice', 'suboffice', 'branchoffice', 'gpo', 'hpo', 'ho', 'so', 'bo')

// The directory mixes a city's names, so each stands for all the others.
const CITIES = CITY_NAMES.flatMap((names) => names.map((name) => ({ name, names })))
const ANY_CITY = new RegExp(
  CITIES.map(({ name }) => name)
    .sort((a, b) => b.length - a.length)
    .join('|'),
)

/** A key as typed, then with a renamed city in it under each of its other names. */
export function readingsOf(key: string): string[] {
  const typed = ANY_CITY.exec(key)?.[0]
  const others = typed ? (CITIES.find(({ name }) => name === typed)?.names ?? []) : []
  return [key, ...others.filter((name) => name !== typed).map((name) => key.replace(typed!, name))]
}

function withoutEnding(key: string): string | undefined {
  for (let cut = LEAST_NAME_LENGTH; cut < key.length; cut++) {
    const rest = key.slice(cut)
    if (ENDINGS.some((ending) => ending.startsWith(rest))) return key.slice(0, cut)
  }
  return undefined
}

/** For a key that matched nothing: it may stop partway through a city's old name, or end in "post office". */
export function looseReadings(key: string): string[] {
  const city = key.length >= LEAST_CITY_START && CITIES.find(({ name }) => name.startsWith(key))
  if (city) return city.names
  const stem = withoutEnding(key)
  return stem ? readingsOf(stem) : []
}
