import * as v from 'valibot'
import { FREQUENCIES, PERIODS } from '@/src/lib/rates/periods'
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
import { dateSchema, headerEntries } from '@/src/lib/tables/header'

/** 100 crore. With the limits on rate and term below, it keeps every total a safe integer of paise. */
export const LARGEST_AMOUNT = 1_000_000_000

const amountSchema = wholeNumber(1, LARGEST_AMOUNT)
const monthsSchema = wholeNumber(1, 360)
const frequencySchema = v.picklist(FREQUENCIES)
const termSchema = v.strictObject({ months: monthsSchema, annualRate: twoDecimals(1, 20) })

const commonEntries = {
  code: codeSchema,
  name: wordsSchema,
  summary: wordsSchema,
  note: v.optional(wordsSchema),
  terms: listOf(termSchema, 1, 10),
  minAmount: amountSchema,
  multipleOf: amountSchema,
  maxAmount: v.nullable(amountSchema),
  maxJointAmount: v.optional(amountSchema),
}

const schemeSchema = v.variant('method', [
  v.strictObject({
    ...commonEntries,
    method: v.literal('compound'),
    compounding: frequencySchema,
    paidOutYearly: v.optional(v.boolean()),
  }),
  v.strictObject({
    ...commonEntries,
    method: v.literal('instalments'),
    every: frequencySchema,
    depositMonths: v.optional(monthsSchema),
    compounding: frequencySchema,
  }),
  v.strictObject({ ...commonEntries, method: v.literal('payout'), payout: frequencySchema }),
  v.strictObject({ ...commonEntries, method: v.literal('doubling') }),
])

const fieldsSchema = v.strictObject({
  kind: v.literal('savings'),
  ...headerEntries,
  notifiedUntil: dateSchema,
  schemes: listOf(schemeSchema, 1, 100),
})

export type SavingsTerm = v.InferOutput<typeof termSchema>
export type SavingsScheme = v.InferOutput<typeof schemeSchema>
export type SavingsTable = v.InferOutput<typeof fieldsSchema>

function termRules(scheme: SavingsScheme, { months, annualRate }: SavingsTerm): Rule[] {
  const fills = (span: number, period: number): Rule => [
    span % period === 0,
    `${span} months is not a whole number of ${period}-month periods`,
  ]
  switch (scheme.method) {
    case 'compound':
      return [fills(months, scheme.paidOutYearly ? 12 : PERIODS[scheme.compounding].months)]
    case 'instalments': {
      const { depositMonths = months } = scheme
      return [
        fills(months, PERIODS[scheme.compounding].months),
        fills(depositMonths, PERIODS[scheme.every].months),
        [depositMonths <= months, 'depositMonths is longer than the term'],
      ]
    }
    case 'payout':
      return [fills(months, PERIODS[scheme.payout].months)]
    case 'doubling': {
      // The term is notified with the rate, so one that was left behind would show a wrong date.
      const doublesIn = (12 * Math.LN2) / Math.log1p(annualRate / 100)
      return [
        [
          Math.abs(months - doublesIn) < 1.25,
          `at ${annualRate}% a deposit doubles in about ${Math.round(doublesIn)} months, not ${months}`,
        ],
      ]
    }
  }
}

function schemeRules(scheme: SavingsScheme): Rule[] {
  const { terms, minAmount, maxAmount, maxJointAmount, multipleOf } = scheme
  return about(scheme.code, [
    [rising(terms.map(({ months }) => months)), 'list the terms from the shortest to the longest'],
    [minAmount % multipleOf === 0, 'minAmount is not a multiple of multipleOf'],
    [maxAmount === null || maxAmount >= minAmount, 'maxAmount is below minAmount'],
    [
      !maxJointAmount || (maxAmount !== null && maxJointAmount >= maxAmount),
      'maxJointAmount needs a maxAmount that is no higher',
    ],
    ...terms.flatMap((term) => termRules(scheme, term)),
  ])
}

function tableRules(table: SavingsTable): Rule[] {
  return [
    [table.notifiedUntil >= table.effectiveFrom, 'notifiedUntil is before effectiveFrom'],
    distinct('schemes', codesOf(table.schemes)),
    ...table.schemes.flatMap(schemeRules),
  ]
}

export const savingsTableSchema = v.pipe(fieldsSchema, obeys(tableRules))
