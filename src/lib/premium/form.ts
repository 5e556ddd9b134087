import { ageAtNextBirthday, readBirthDate } from '@/src/lib/dates/birthDate'
import type { Day } from '@/src/lib/dates/day'
import { wholeRupees } from '@/src/lib/numbers/money'
import { checked, type Reading } from '@/src/lib/numbers/reading'
import { readNumber, RUPEES, YEARS } from '@/src/lib/numbers/readNumber'
import { chosenOrFirst } from '@/src/lib/rates/byCode'
import type { Frequency } from '@/src/lib/rates/periods'
import type { Span } from './eligibility'
import { policiesOf, quotePremiums, type PremiumQuote } from './quote'
import type { InsuranceScheme, Policy, PremiumTable, Range } from './schema'

/** The form as the user filled it. */
export interface PremiumEntries {
  scheme?: string
  birthDate: string
  sum: string
  frequency: Frequency
  span?: Span
  spouseAge: string
  childAge: string
}

export const EMPTY_ENTRIES: PremiumEntries = {
  birthDate: '',
  sum: '',
  frequency: 'monthly',
  spouseAge: '',
  childAge: '',
}

/** What the entries mean under one table. */
export interface PremiumForm {
  scheme: InsuranceScheme
  spans: Span[]
  span?: Span
  sumLimits: Range
  born: Reading<Day>
  age?: number
  sum: Reading<number>
  /** Each is absent when the scheme has no policy that asks for it. */
  spouseAge?: Reading<number>
  childAge?: Reading<number>
  /** Absent until the entries settle an answer. */
  quote?: PremiumQuote
}

const OLDEST = 120

const readAge = (typed: string): Reading<number> =>
  checked(readNumber(typed, YEARS), (age) =>
    Number.isInteger(age) && age >= 1 && age <= OLDEST ? undefined : `Enter whole years, from 1 to ${OLDEST}`,
  )

function spansOf(policies: Policy[]): Span[] {
  return (['endAge', 'years'] as const).flatMap((kind) => {
    const terms = policies
      .filter(({ termKind }) => (termKind === 'years') === (kind === 'years'))
      .flatMap(({ terms }) => terms)
    return [...new Set(terms)].sort((a, b) => a - b).map((value) => ({ kind, value }))
  })
}

export function readPremiumForm(table: PremiumTable, entries: PremiumEntries, today: Day): PremiumForm {
  const scheme = chosenOrFirst(table.schemes, ({ code }) => code === entries.scheme)
  const policies = policiesOf(table, scheme.code)
  const spans = spansOf(policies)
  const span = spans.find(({ kind, value }) => kind === entries.span?.kind && value === entries.span.value)
  const sumLimits = {
    min: Math.min(...policies.map(({ sumAssured }) => sumAssured.min)),
    max: Math.max(...policies.map(({ sumAssured }) => sumAssured.max)),
  }

  const born = readBirthDate(entries.birthDate, today)
  const age = born.value === undefined ? undefined : ageAtNextBirthday(born.value, today)
  const readAgeFor = (insures: Policy['insures'], typed: string): Reading<number> | undefined =>
    policies.some((policy) => policy.insures === insures) ? readAge(typed) : undefined
  const spouseAge = readAgeFor('couple', entries.spouseAge)
  const childAge = readAgeFor('child', entries.childAge)

  const typedSum = readNumber(entries.sum, RUPEES)
  const sum = checked(typedSum, (rupees) => {
    if (rupees < sumLimits.min) return `The minimum is ${wholeRupees(sumLimits.min)}`
    if (rupees > sumLimits.max) return `The maximum is ${wholeRupees(sumLimits.max)}`
    return rupees % scheme.sumMultipleOf === 0
      ? undefined
      : `Enter a multiple of ${wholeRupees(scheme.sumMultipleOf)}`
  })

  const form = { scheme, spans, span, sumLimits, born, age, sum, spouseAge, childAge }
  if (age === undefined) return form

  const beyondLimits =
    typedSum.value !== undefined && (typedSum.value < sumLimits.min || typedSum.value > sumLimits.max)
  const quote = quotePremiums(table, {
    scheme: scheme.code,
    frequency: entries.frequency,
    age,
    span,
    sum: beyondLimits ? typedSum.value : sum.value,
    spouseAge: spouseAge?.value,
    childAge: childAge?.value,
  })
  // That nothing matches can be said without a usable sum. Premiums cannot.
  return sum.value !== undefined || quote.offers.length === 0 ? { ...form, quote } : form
}
