import { plainText } from '@/src/lib/text/plainText'
import { LONGEST_ENTRY, TOO_LONG, type Reading } from './reading'

export interface Measure {
  /** Words around the number that change nothing, such as a currency sign. */
  padding?: RegExp
  /** The words for each unit, by the power of ten that it stands for. */
  units: [power: number, words: RegExp][]
  /** The message for text that is no number. */
  advice: string
}

export const RUPEES: Measure = {
  padding: /^(₹|rs\.?|inr|रु\.?) ?| ?(₹|rs\.?|inr|rupees?|रुपये|रुपए)? ?(\/[-=]?)? ?(only)?$/g,
  units: [
    [7, /^(cr|crores?|करोड\u093c?)$/],
    [5, /^(l|lakhs?|lacs?|लाख)$/],
    [3, /^(k|thousands?|हज\u093c?ार)$/],
  ],
  advice: 'Enter an amount in rupees, such as 50,000 or 5 lakh',
}

export const GRAMS: Measure = {
  units: [
    [3, /^(kgs?|kilos?|kilogram(me)?s?|किलो(ग्राम)?)$/],
    [0, /^(g|gms?|gr|gram(me)?s?|ग्राम)$/],
  ],
  advice: 'Enter a weight, such as 250 or 1.5 kg',
}

export const YEARS: Measure = {
  units: [[0, /^(y|yrs?|years?|साल|वर्ष)$/]],
  advice: 'Enter the age in years, such as 30',
}

// Indian or Western groups. Anything else, such as 1,5 or 0,250, may be a decimal comma or a slip.
const GROUPED = /^[1-9]\d{0,2}([, ]\d{2,3})*[, ]\d{3}$/
const NUMBER_THEN_UNIT = /([\d.][\d,. ]*)([^\d,. ]*)\.? ?/g

function readPart(figure: string, power: number, advice: string): Reading<number> {
  const [whole = '', decimals = '', ...extra] = figure.trim().replace(/, /g, ',').split('.')
  if (extra.length > 0 || !/^\d*$/.test(decimals) || whole + decimals === '') return { error: advice }
  if (/[, ]/.test(whole) && !GROUPED.test(whole)) {
    return { error: 'A comma or space is out of place. Leave it out, or use a point for decimals' }
  }
  if (power === 0 && /^[1-9]\d{0,2}$/.test(whole) && decimals.length === 3) {
    return { error: `The point is unclear. Enter ${whole} or ${whole}${decimals}` }
  }
  // Moving the point in text is exact, where 1.1 × 100000 is not.
  return { value: Number(`${whole.replace(/[, ]/g, '')}.${decimals}e${power}`) }
}

/** Reads a number as people type it: "₹ 1,50,000/-", "5 lakh", "1 kg 250 g", "२५०". */
export function readNumber(typed: string, { padding, units, advice }: Measure): Reading<number> {
  if (typed.trim().length > LONGEST_ENTRY) return { error: TOO_LONG }
  const words = plainText(typed).toLowerCase().replace(/\s+/g, ' ').trim()
  if (words === '') return {}

  const text = padding ? words.replace(padding, '') : words
  const parts = [...text.matchAll(NUMBER_THEN_UNIT)]
  if (text === '' || parts.map(([part]) => part).join('') !== text) return { error: advice }

  let total = 0
  let lastPower = Infinity
  for (const [, figure = '', unit = ''] of parts) {
    // "2 lakh 50" is often said for 2,50,000, so each of several parts needs its unit.
    const power = unit === '' && parts.length === 1 ? 0 : units.find(([, names]) => names.test(unit))?.[0]
    if (power === undefined || power >= lastPower) return { error: advice }
    const part = readPart(figure, power, advice)
    if (part.value === undefined) return part
    total += part.value
    lastPower = power
  }
  return { value: total }
}
