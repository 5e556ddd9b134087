import * as fc from 'fast-check'
import * as v from 'valibot'
import { projectSavings } from '@/src/lib/interest/projection'
import { savingsTableSchema } from '@/src/lib/interest/schema'
import { outcomesOf } from '@/src/lib/interest/wording'
import { quotePostage } from '@/src/lib/postage/quote'
import { tariffTableSchema } from '@/src/lib/postage/schema'
import { endingText, tariffText } from '@/src/lib/postage/wording'
import { quotePremiums } from '@/src/lib/premium/quote'
import { premiumTableSchema } from '@/src/lib/premium/schema'
import { payableText, planTitle } from '@/src/lib/premium/wording'
import { bundledRates } from '@/src/storage/bundledRates'
import { FREQUENCIES } from './periods'

const postageTexts = (table) =>
  [1, 501, table.maxWeightG]
    .filter((grams) => grams <= table.maxWeightG)
    .flatMap((grams) => quotePostage(table, { grams, picked: new Map() }))
    .flatMap((quote) => [endingText(quote), ...quote.lines.map(tariffText)])

const premiumTexts = (table) =>
  table.policies
    .flatMap(({ scheme, entryAge, sumAssured }, index) => {
      const age = index % 2 ? entryAge.min : entryAge.max
      return quotePremiums(table, {
        scheme,
        frequency: FREQUENCIES[index % 4],
        age,
        spouseAge: 30,
        childAge: 8,
        sum: sumAssured.max,
      }).offers
    })
    .flatMap(({ policy, plans }) => plans.flatMap((plan) => [planTitle(policy, plan), payableText(plan)]))

const interestTexts = (table) =>
  table.schemes
    .flatMap((scheme) =>
      scheme.terms.flatMap((term) =>
        outcomesOf(scheme, projectSavings(scheme, term, scheme.minAmount, '2027-01-06')),
      ),
    )
    .flatMap(({ figure, rows }) => [figure, ...rows.map(({ value }) => value)])

/** Every place in a table, as its holder and key. A grid counts as one, or grids would take most edits. */
const placesIn = (holder) =>
  Object.entries(holder).flatMap(([key, value]) => [
    [holder, key],
    ...(value && typeof value === 'object' && key !== 'byAge' ? placesIn(value) : []),
  ])

const values = fc.constantFrom(
  undefined,
  null,
  true,
  0,
  0.5,
  1,
  3,
  7,
  18,
  50,
  360,
  1000,
  99_999,
  'zone',
  'letter',
  'postal',
  ...FREQUENCIES,
)

test.each([
  ['tariffs', tariffTableSchema, postageTexts],
  ['premiums', premiumTableSchema, premiumTexts],
  ['savings', savingsTableSchema, interestTexts],
])('%s with any one edit are refused, or still give sound figures', (kind, schema, textsOf) => {
  let accepted = 0
  fc.assert(
    fc.property(fc.noBias(fc.nat()), values, (place, value) => {
      const table = JSON.parse(JSON.stringify(bundledRates[kind]))
      const places = placesIn(table)
      const [holder, key] = places[place % places.length]
      if (value === undefined && Array.isArray(holder)) holder.splice(Number(key), 1)
      else holder[key] = value
      if (!v.is(schema, table)) return
      accepted++
      expect(textsOf(table).join(' ')).not.toMatch(/NaN|Infinity|undefined|₹-|\.\d{3}/)
    }),
    { numRuns: 400 },
  )
  expect(accepted).toBeGreaterThan(20)
})
