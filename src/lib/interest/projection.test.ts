import * as fc from 'fast-check'
import { bundledRates } from '@/src/storage/bundledRates'
import { readSavingsForm } from './form'
import { projectSavings } from './projection'
import { LARGEST_AMOUNT } from './schema'

const table = bundledRates.savings

function project(code, amount, changes = {}) {
  const { scheme, term } = readSavingsForm(table, { scheme: code, months: changes.months, amount: '' })
  return projectSavings(scheme, { ...term, ...changes }, amount, '2027-01-06')
}

describe('published values', () => {
  test.each([
    [6.7, 7136_58],
    [6.5, 7099_08],
    [6.2, 7043_27],
    [5.8, 6969_67],
    [7.2, 7231_38],
  ])('recurring deposit of 100 a month at %d percent', (annualRate, total) => {
    expect(project('recurringDeposit', 100, { annualRate }).atMaturity).toMatchObject({
      deposited: 6000_00,
      total,
    })
  })

  test.each([
    [7, 1402_55],
    [7.9, 1462_54],
  ])('certificate of 1,000 at %d percent', (annualRate, total) => {
    expect(project('savingsCertificate', 1000, { annualRate }).atMaturity.total).toBe(total)
  })

  test.each([
    [12, 708],
    [24, 719],
    [36, 729],
    [60, 771],
  ])('yearly interest on a time deposit of 10,000 for %i months', (months, rupees) => {
    expect(Math.round(project('timeDeposit', 10000, { months }).payout.amount / 100)).toBe(rupees)
  })

  test.each([
    ['monthlyIncome', 62],
    ['seniorCitizen', 205],
  ])('%s payout on 10,000', (code, rupees) => {
    expect(Math.round(project(code, 10000).payout.amount / 100)).toBe(rupees)
  })

  test('girl-child account with 1,50,000 at the start of each year', () => {
    const { atMaturity, deposits, maturesOn } = project('girlChild', 150000)
    expect(Math.round(atMaturity.total / 100)).toBe(71_82_119)
    expect([deposits, atMaturity.deposited, maturesOn]).toEqual([15, 22_50_000_00, '2048-01-06'])
  })
})

test('a time deposit gives its reinvested value and its yearly payout', () => {
  expect(project('timeDeposit', 10000, { months: 60 })).toMatchObject({
    annualRate: 7.5,
    maturesOn: '2032-01-06',
    atMaturity: { deposited: 10000_00, interest: 4499_48, total: 14499_48 },
    payout: { amount: 771_36, count: 5, interest: 3856_80, total: 13856_80 },
  })
})

test('the bundled recurring deposit and certificate rates', () => {
  expect(project('recurringDeposit', 100).atMaturity.total).toBe(7136_58)
  expect(project('savingsCertificate', 1000).atMaturity.total).toBe(1449_03)
})

test('the interest of an income scheme is the sum of its payments', () => {
  const { payout, atMaturity } = project('monthlyIncome', 10000)
  expect(payout).toMatchObject({ amount: 61_67, count: 60, interest: 3700_20 })
  expect(atMaturity.interest).toBe(3700_20)
})

test('the farmer certificate exactly doubles in 115 months', () => {
  const { atMaturity, maturesOn, byYear } = project('farmerCertificate', 123400)
  expect([atMaturity.total, maturesOn, byYear.length]).toEqual([246800_00, '2036-08-06', 10])
})

test('exactly half a paisa rounds up, where floating point falls just short', () => {
  // 1000 × 1.065² is 1134.225.
  expect(project('savingsCertificate', 1000, { months: 24, annualRate: 6.5 }).atMaturity.total).toBe(1134_23)
})

test('the largest figures that a table allows stay exact', () => {
  const scheme = { ...table.schemes[0], method: 'instalments', every: 'monthly', compounding: 'monthly' }
  const { atMaturity } = projectSavings(scheme, { months: 360, annualRate: 20 }, LARGEST_AMOUNT, '2027-01-06')
  expect(Number.isSafeInteger(atMaturity.total)).toBe(true)
})

const amounts = fc.integer({ min: 1, max: 100_000 }).map((thousands) => thousands * 1000)

test('deposits plus interest equal the total, and neither falls from year to year', () => {
  const accounts = table.schemes.flatMap((scheme) => scheme.terms.map((term) => [scheme, term]))
  fc.assert(
    fc.property(fc.constantFrom(...accounts), amounts, ([scheme, term], amount) => {
      const { byYear, atMaturity, deposits, payout } = projectSavings(scheme, term, amount, '2027-01-06')
      expect(byYear.at(-1)).toEqual(atMaturity)
      expect(deposits * amount * 100 + atMaturity.interest).toBe(atMaturity.total)
      if (payout) expect(amount * 100 + payout.amount * payout.count).toBe(payout.total)
      byYear.forEach(({ deposited, interest }, year) => {
        expect(deposited).toBeGreaterThanOrEqual(byYear[year - 1]?.deposited ?? 1)
        expect(interest).toBeGreaterThan(byYear[year - 1]?.interest ?? 0)
      })
    }),
  )
})

test('compounding agrees with the closed formulas at any rate', () => {
  const rates = fc.integer({ min: 100, max: 1200 }).map((hundredths) => hundredths / 100)
  fc.assert(
    fc.property(amounts, rates, (amount, annualRate) => {
      const quarter = 1 + annualRate / 400
      const recurring = Array.from(
        { length: 60 },
        (_, month) => amount * quarter ** ((month + 1) / 3),
      ).reduce((sum, part) => sum + part)
      const gap = (code, rupees) =>
        Math.abs(project(code, amount, { annualRate, months: 60 }).atMaturity.total - rupees * 100)
      expect(gap('timeDeposit', amount * quarter ** 20)).toBeLessThan(0.51)
      expect(gap('recurringDeposit', recurring)).toBeLessThan(0.51)
    }),
  )
})

test.each([
  ['girlChild', '250', undefined],
  ['girlChild', '200', 'The minimum is ₹250'],
  ['girlChild', '275', 'Enter a multiple of ₹50'],
  ['girlChild', '1,50,050', 'The maximum is ₹1,50,000'],
  ['recurringDeposit', '90', 'The minimum is ₹100'],
  ['recurringDeposit', '100.50', 'Enter a multiple of ₹10'],
  ['timeDeposit', '1050', 'Enter a multiple of ₹100'],
  ['timeDeposit', '100 crore', undefined],
  ['timeDeposit', '101 crore', 'This calculator goes up to ₹1,00,00,00,000'],
  ['monthlyIncome', '9 lakh', undefined],
  ['monthlyIncome', '9,01,000', 'The maximum is ₹9,00,000, or ₹15,00,000 in a joint account'],
  ['seniorCitizen', '30,01,000', 'The maximum is ₹30,00,000'],
  ['seniorCitizen', '1500', 'Enter a multiple of ₹1,000'],
  ['savingsCertificate', '900', 'The minimum is ₹1,000'],
  ['farmerCertificate', '1010', 'Enter a multiple of ₹100'],
])('%s with the amount %j', (scheme, amount, error) => {
  expect(readSavingsForm(table, { scheme, amount }).amount.error).toBe(error)
})

test('a joint account raises only the limit that has a joint figure', () => {
  const read = (scheme, amount) => readSavingsForm(table, { scheme, amount, joint: true }).amount
  expect(read('monthlyIncome', '15 lakh')).toEqual({ value: 1500000 })
  expect(read('monthlyIncome', '15,01,000')).toEqual({ error: 'The maximum is ₹15,00,000' })
  expect(read('girlChild', '2 lakh')).toEqual({ error: 'The maximum is ₹1,50,000' })
})
