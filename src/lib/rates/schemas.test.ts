import * as v from 'valibot'
import { savingsTableSchema } from '@/src/lib/interest/schema'
import { tariffTableSchema } from '@/src/lib/postage/schema'
import { premiumTableSchema } from '@/src/lib/premium/schema'
import { bundledRates } from '@/src/storage/bundledRates'

const schemas = { tariffs: tariffTableSchema, premiums: premiumTableSchema, savings: savingsTableSchema }

function complaints(kind, edit) {
  const table = JSON.parse(JSON.stringify(bundledRates[kind]))
  const entries = table.products ?? table.policies ?? table.schemes
  edit(Object.fromEntries(entries.map((entry) => [entry.code, entry])), table)
  const { issues } = v.safeParse(schemas[kind], table)
  return issues ? v.summarize(issues) : ''
}

test.each(Object.keys(schemas))('the bundled %s pass their schema unchanged', (kind) => {
  expect(v.parse(schemas[kind], bundledRates[kind])).toEqual(bundledRates[kind])
})

test.each([
  ['maxWeight', ({ letter }) => (letter.maxWeight = 500)],
  ['two decimals at most', ({ letter }) => (letter.tariffs[0].bands[0].rupees = 5.005)],
  ['two decimals at most', ({ letter }) => (letter.tariffs[0].step.rupees = '5')],
  ['whole number from 1', ({ letter }) => (letter.tariffs[0].step.grams = 0)],
  ['gyanPost: list the bands from the lightest', ({ gyanPost }) => (gyanPost.tariffs[0].bands[1].upToG = 50)],
  ['gyanPost: a heavier band costs less', ({ gyanPost }) => (gyanPost.tariffs[0].bands[1].rupees = 2.5)],
  ['gyanPost: the bands stop short of 6000 g', ({ gyanPost }) => (gyanPost.maxWeightG = 6000)],
  [
    'indiaPostParcel: give one tariff for each option',
    ({ indiaPostParcel }) => indiaPostParcel.tariffs.pop(),
  ],
  ['choice "zones" is not among', ({ indiaPostParcel }) => (indiaPostParcel.choice = 'zones')],
  ['speedPost: give each of several tariffs a row', ({ speedPost }) => delete speedPost.tariffs[0].row],
  ['speedPost: give a part', ({ speedPost }) => delete speedPost.tariffs[2].part],
  ['heavierGoesAs "speedPost" is not another', ({ speedPost }) => (speedPost.heavierGoesAs = 'speedPost')],
  ['has no registrationFee', ({ speedPost }) => delete speedPost.registrationFee],
  ['replacedBy "gyanPost" is not a product on sale', ({ gyanPost }) => (gyanPost.code = 'gyan')],
  ['products: letter is used twice', ({ letter }, table) => table.products.push(letter)],
  ['zone: initial "far"', (_, table) => (table.choices[0].initial = 'far')],
  ['YYYY-MM', ({ ordinaryParcel }) => (ordinaryParcel.ended.on = 'Dec 2024')],
])('a slip in the tariffs is named: %s', (message, edit) => {
  expect(complaints('tariffs', edit)).toContain(message)
})

test.each([
  ['santosh: monthly, age 29: give 7 cells', ({ santosh }) => santosh.rates.monthly.byAge[29].pop()],
  ['suraksha: there is no monthly rate for age 56', ({ suraksha }) => (suraksha.entryAge.max = 56)],
  [
    'yearly, age 29: the rate for term 60 is out of line',
    ({ santosh }) => (santosh.rates.yearly.byAge[29][6] = 302.8),
  ],
  ['end age that has already passed', ({ santosh }) => (santosh.rates.monthly.byAge[40][0] = 20)],
  ['doubtful cell at age 37, term 59', ({ santosh }) => (santosh.rates.yearly.doubtful[0].term = 59)],
  ['Name a row by its age', ({ suvidha }) => (suvidha.rates.monthly.byAge['2O'] = [1.4])],
  ['quartely', ({ suvidha }) => (suvidha.rates.quartely = suvidha.rates.monthly)],
  ['scheme "urban" is not among', ({ suvidha }) => (suvidha.scheme = 'urban')],
  ['frequencyRule "none" is not among', ({ suvidha }) => (suvidha.frequencyRule = 'none')],
  ['gives a rate that is out of line', (_, table) => (table.frequencyRules[1].bands[0].yearly.less = 20.5)],
  ['starting at 0', (_, table) => table.frequencyRules[1].bands.reverse()],
  ['more than half of a premium', ({ suvidha }) => (suvidha.rebate.rupeesAMonth = 100)],
  ['each gap from 0 to 24', ({ yugalSuraksha }) => yugalSuraksha.ageGapAdditions.pop()],
  ['min is above max', ({ suvidha }) => (suvidha.sumAssured.max = 5000)],
])('a slip in the premiums is named: %s', (message, edit) => {
  expect(complaints('premiums', edit)).toContain(message)
})

test.each([
  ['from 1 to 20', ({ timeDeposit }) => (timeDeposit.terms[0].annualRate = 0.07)],
  ['from 1 to 20', ({ timeDeposit }) => (timeDeposit.terms[0].annualRate = 69)],
  ['timeDeposit: 18 months is not a whole number', ({ timeDeposit }) => (timeDeposit.terms[0].months = 18)],
  ['from the shortest to the longest', ({ timeDeposit }) => timeDeposit.terms.reverse()],
  [
    'doubles in about 123 months, not 115',
    ({ farmerCertificate }) => (farmerCertificate.terms[0].annualRate = 7),
  ],
  ['depositMonths is longer', ({ girlChild }) => (girlChild.depositMonths = 264)],
  ['maxAmount is below minAmount', ({ seniorCitizen }) => (seniorCitizen.maxAmount = 30)],
  ['maxJointAmount needs', ({ monthlyIncome }) => (monthlyIncome.maxJointAmount = 150000)],
  ['compounding', ({ monthlyIncome }) => (monthlyIncome.compounding = 'yearly')],
  ['notifiedUntil is before', (_, table) => (table.notifiedUntil = '2023-12-31')],
])('a slip in the savings is named: %s', (message, edit) => {
  expect(complaints('savings', edit)).toContain(message)
})
