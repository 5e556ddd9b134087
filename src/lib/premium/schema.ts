import * as v from 'valibot'
import { FREQUENCIES, PERIODS, type Frequency } from '@/src/lib/rates/periods'
import {
  about,
  codeSchema,
  codesOf,
  distinct,
  listOf,
  obeys,
  rising,
  twoDecimals,
  wholeNumber,
  wordsSchema,
  type Rule,
} from '@/src/lib/rates/schemaParts'
import { headerEntries, markSchema } from '@/src/lib/tables/header'

/** The row of a grid whose rates depend on the term alone. */
export const ANY_AGE = 'any'

const ageSchema = wholeNumber(0, 100)
const termSchema = wholeNumber(1, 100)
const sumSchema = wholeNumber(1000, 1_000_000_000)

export interface Range {
  min: number
  max: number
}

const rangeOf = (end: v.GenericSchema<number>): v.GenericSchema<Range> =>
  v.pipe(
    v.strictObject({ min: end, max: end }),
    v.check(({ min, max }) => min <= max, 'min is above max'),
  )

const gridSchema = v.strictObject({
  mark: markSchema,
  doubtful: v.optional(
    listOf(v.strictObject({ age: v.union([ageSchema, v.literal(ANY_AGE)]), term: termSchema }), 0, 500),
  ),
  byAge: v.record(
    v.pipe(v.string(), v.regex(/^([1-9]?\d|any)$/, 'Name a row by its age, or "any"')),
    listOf(v.nullable(twoDecimals(0.5, 1000)), 1, 40),
  ),
})

const factorSchema = v.strictObject({ times: twoDecimals(1, 13), less: twoDecimals(0, 100) })
const bandSchema = v.strictObject({
  fromAge: ageSchema,
  quarterly: factorSchema,
  halfYearly: factorSchema,
  yearly: factorSchema,
})

const commonEntries = {
  code: codeSchema,
  scheme: codeSchema,
  name: wordsSchema,
  description: wordsSchema,
  note: v.optional(wordsSchema),
  entryAge: rangeOf(ageSchema),
  sumAssured: rangeOf(sumSchema),
  rebate: v.nullable(
    v.strictObject({ fromSum: sumSchema, eachFurther: sumSchema, rupeesAMonth: twoDecimals(0.01, 100) }),
  ),
  frequencyRule: codeSchema,
  terms: listOf(termSchema, 1, 40),
  rates: v.strictObject({
    monthly: gridSchema,
    quarterly: v.optional(gridSchema),
    halfYearly: v.optional(gridSchema),
    yearly: v.optional(gridSchema),
  }),
}

const policySchema = v.variant('insures', [
  v.strictObject({
    ...commonEntries,
    insures: v.literal('self'),
    termKind: v.picklist(['maturityAge', 'premiumEndAge', 'years']),
  }),
  v.strictObject({
    ...commonEntries,
    insures: v.literal('couple'),
    termKind: v.literal('years'),
    ageGapAdditions: listOf(ageSchema, 1, 101),
  }),
  v.strictObject({
    ...commonEntries,
    insures: v.literal('child'),
    termKind: v.literal('years'),
    childAge: rangeOf(ageSchema),
    childMaturityAge: rangeOf(ageSchema),
  }),
])

const schemeSchema = v.strictObject({ code: codeSchema, name: wordsSchema, sumMultipleOf: sumSchema })

const fieldsSchema = v.strictObject({
  kind: v.literal('premiums'),
  ...headerEntries,
  gstPercent: twoDecimals(0, 50),
  notes: listOf(wordsSchema, 0, 10),
  schemes: listOf(schemeSchema, 1, 4),
  frequencyRules: listOf(v.strictObject({ code: codeSchema, bands: listOf(bandSchema, 1, 20) }), 1, 20),
  policies: listOf(policySchema, 1, 150),
})

export type RateGrid = v.InferOutput<typeof gridSchema>
export type Policy = v.InferOutput<typeof policySchema>
export type InsuranceScheme = v.InferOutput<typeof schemeSchema>
export type PremiumTable = v.InferOutput<typeof fieldsSchema>

const LONGER_PERIODS = ['quarterly', 'halfYearly', 'yearly'] as const

/** A discount for paying ahead is small, so a rate far from the months' total is a slip of the keys. */
function nearMonthlyTotal(rate: number, monthlyRate: number, frequency: Frequency): boolean {
  const share = rate / (monthlyRate * PERIODS[frequency].months)
  return share >= 0.8 && share <= 1.1
}

function rowRules(policy: Policy, frequency: Frequency, age: string, row: (number | null)[]): Rule[] {
  const monthlyRow = policy.rates.monthly.byAge[age] ?? []
  const astray = policy.terms.filter((_, column) => {
    const rate = row[column]
    return rate && !nearMonthlyTotal(rate, monthlyRow[column] ?? 0, frequency)
  })
  return about(`${frequency}, age ${age}`, [
    [row.length === policy.terms.length, `give ${policy.terms.length} cells, one for each term`],
    [astray.length === 0, `the rate for term ${astray.join(', ')} is out of line with the monthly rate`],
    [
      policy.termKind === 'years' || policy.terms.every((end, column) => !row[column] || end > Number(age)),
      'a rate is given for an end age that has already passed',
    ],
  ])
}

function gridRules(policy: Policy, frequency: Frequency): Rule[] {
  const { byAge = {}, doubtful = [] }: Partial<RateGrid> = policy.rates[frequency] ?? {}
  return [
    ...Object.entries(byAge).flatMap(([age, row]) => rowRules(policy, frequency, age, row)),
    ...doubtful.map(({ age, term }): Rule => [
      Boolean(byAge[age]?.[policy.terms.indexOf(term)]),
      `${frequency}: the doubtful cell at age ${age}, term ${term} has no rate`,
    ]),
  ]
}

function policyRules(policy: Policy, table: PremiumTable): Rule[] {
  const { rebate, rates } = policy
  const { min, max } = policy.insures === 'child' ? policy.childAge : policy.entryAge
  const ages = Array.from({ length: max - min + 1 }, (_, index) => min + index)
  const missing = rates.monthly.byAge[ANY_AGE]
    ? []
    : ages.filter((age) => !rates.monthly.byAge[age]?.some(Boolean))
  const lowest = Object.values(rates.monthly.byAge)
    .flat()
    .reduce<number>((least, rate) => Math.min(least, rate ?? least), 1000)
  const bands = table.frequencyRules.find(({ code }) => code === policy.frequencyRule)?.bands
  return about(policy.code, [
    [codesOf(table.schemes).includes(policy.scheme), `scheme "${policy.scheme}" is not among the schemes`],
    [bands !== undefined, `frequencyRule "${policy.frequencyRule}" is not among the frequencyRules`],
    [
      (bands ?? []).every((band) =>
        LONGER_PERIODS.every((period) =>
          nearMonthlyTotal(lowest * band[period].times - band[period].less, lowest, period),
        ),
      ),
      `frequencyRule "${policy.frequencyRule}" gives a rate that is out of line with the monthly rate ${lowest}`,
    ],
    [rising(policy.terms), 'list the terms from the lowest to the highest'],
    [missing.length === 0, `there is no monthly rate for age ${missing.join(', ')}`],
    [
      !rebate || (rebate.rupeesAMonth * 1000) / Math.min(rebate.fromSum, rebate.eachFurther) <= lowest / 2,
      'the rebate would take more than half of a premium',
    ],
    [
      policy.insures !== 'couple' ||
        (policy.ageGapAdditions.length > max - min &&
          policy.ageGapAdditions.every((years, gap) => years <= gap)),
      `ageGapAdditions needs an entry for each gap from 0 to ${max - min}, none above its gap`,
    ],
    ...FREQUENCIES.flatMap((frequency) => gridRules(policy, frequency)),
  ])
}

function tableRules(table: PremiumTable): Rule[] {
  return [
    distinct('schemes', codesOf(table.schemes)),
    distinct('frequencyRules', codesOf(table.frequencyRules)),
    distinct('policies', codesOf(table.policies)),
    ...table.schemes.map(({ code }): Rule => [
      table.policies.some(({ scheme }) => scheme === code),
      `${code}: the scheme has no policy`,
    ]),
    ...table.frequencyRules.map(({ code, bands }): Rule => [
      bands[0]?.fromAge === 0 && rising(bands.map(({ fromAge }) => fromAge)),
      `${code}: list the bands by rising fromAge, starting at 0`,
    ]),
    ...table.policies.flatMap((policy) => policyRules(policy, table)),
  ]
}

export const premiumTableSchema = v.pipe(fieldsSchema, obeys(tableRules))
