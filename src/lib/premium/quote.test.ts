import * as fc from 'fast-check'
import { FREQUENCIES } from '@/src/lib/rates/periods'
import { bundledRates } from '@/src/storage/bundledRates'
import { EMPTY_ENTRIES, readPremiumForm } from './form'
import { quotePremiums } from './quote'

const table = bundledRates.premiums
const LAKH = 100_000

function ask(code, request, rates = table) {
  const { scheme, name } = rates.policies.find((policy) => policy.code === code)
  const { offers, refusals } = quotePremiums(rates, { scheme, frequency: 'monthly', sum: LAKH, ...request })
  return {
    plans: offers.find(({ policy }) => policy.code === code)?.plans,
    reason: refusals.find(({ names }) => names.includes(name))?.reason,
  }
}
const plan = (code, term, request, rates) =>
  ask(code, request, rates).plans.find((each) => each.term === term)
const termsOf = (code, request) => ask(code, request).plans?.map(({ term }) => term)

describe('published quotes', () => {
  test.each([
    ['santosh', 29, 60, 5, { monthly: 1275, quarterly: 3825, halfYearly: 7540, yearly: 14840 }],
    ['gramSantosh', 29, 60, 5, { monthly: 1225, quarterly: 3600, halfYearly: 7075, yearly: 13675 }],
    ['suraksha', 29, 55, 5, { monthly: 1075 }],
    ['suraksha', 29, 60, 5, { monthly: 975 }],
    ['sumangal', 29, 15, 5, { monthly: 3275 }],
    ['sumangal', 29, 20, 5, { monthly: 2475 }],
    ['suvidha', 37, 60, 15, { monthly: 4125 }],
    ['gramSuraksha', 19, 55, 10, { monthly: 1450 }],
    ['gramSuraksha', 19, 58, 10, { monthly: 1400 }],
    ['gramSuraksha', 19, 60, 10, { monthly: 1350 }],
    ['gramSuraksha', 29, 55, 5, { monthly: 1050, yearly: 11575 }],
    ['gramPriya', 29, 10, 5, { monthly: 4850 }],
  ])('%s at age %i, choice %i, for %i lakh', (code, age, term, lakhs, premiums) => {
    for (const [frequency, rupees] of Object.entries(premiums)) {
      expect(plan(code, term, { age, sum: lakhs * LAKH, frequency }).payable).toBe(rupees * 100)
    }
  })

  test.each([
    [30, 28],
    [28, 30],
  ])('Yugal Suraksha for ages %i and %i', (age, spouseAge) => {
    expect(plan('yugalSuraksha', 20, { age, spouseAge })).toMatchObject({
      age: 29,
      premium: 430_00,
      rebate: 7_00,
      payable: 423_00,
    })
  })

  test.each([
    [55, 1515],
    [58, 1463],
    [60, 1411],
  ])('Gram Suraksha to %i, with the former GST', (term, rupees) => {
    const { payable } = plan('gramSuraksha', term, { age: 19, sum: 10 * LAKH }, { ...table, gstPercent: 4.5 })
    expect(Math.round(payable / 100)).toBe(rupees)
  })
})

test.each([
  ['gramSantosh', 10_000, 0],
  ['gramSantosh', 20_000, 1],
  ['gramSantosh', 30_000, 1],
  ['gramSantosh', 40_000, 2],
  ['yugalSuraksha', 30_000, 0],
  ['yugalSuraksha', 40_000, 1],
  ['yugalSuraksha', 50_000, 2],
  ['balJeevanBima', LAKH, 0],
])('the monthly rebate of %s on %i is %i', (code, sum, rupees) => {
  expect(ask(code, { age: 30, spouseAge: 30, childAge: 8, sum }).plans[0].rebate).toBe(rupees * 100)
})

test.each([
  ['santosh', 37, 58, 'yearly', 4658_00, 'doubtful'],
  ['santosh', 37, 58, 'monthly', 400_00, undefined],
  ['gramPriya', 41, 10, 'monthly', 990_00, 'doubtful'],
  ['suraksha', 29, 55, 'yearly', 2640_00, 'derived'],
  ['gramSuraksha', 41, 58, 'quarterly', 1080_00, undefined],
  ['gramSuraksha', 41, 60, 'quarterly', 1020_00, 'derived'],
  ['gramSuraksha', 45, 60, 'halfYearly', 2585_00, 'derived'],
  ['gramSuraksha', 46, 60, 'quarterly', 1406_00, 'derived'],
  ['gramSuraksha', 51, 60, 'halfYearly', 4846_22, 'derived'],
  ['gramSuraksha', 46, 60, 'yearly', 5472_00, 'derived'],
  ['gramSuvidha', 29, 60, 'yearly', 2135_00, 'derived'],
])('%s at age %i, choice %i, %s', (code, age, term, frequency, premium, doubt) => {
  expect(plan(code, term, { age, frequency })).toMatchObject({ premium, doubt })
})

test.each([
  ['suraksha', 19, 55],
  ['santosh', 19, 55],
  ['suvidha', 19, 50],
  ['sumangal', 19, 45],
  ['gramSuraksha', 19, 55],
  ['gramSantosh', 19, 55],
  ['gramSuvidha', 19, 45],
  ['gramSumangal', 19, 40],
  ['gramPriya', 20, 45],
])('%s takes ages %i to %i', (code, least, most) => {
  for (const age of [least, most]) expect(termsOf(code, { age }).length).toBeGreaterThan(0)
  for (const age of [least - 1, most + 1])
    expect(ask(code, { age }).reason).toBe(`Age at next birthday must be ${least} to ${most}.`)
})

test('only terms with a rate are offered', () => {
  expect(termsOf('santosh', { age: 30 })).toEqual([35, 40, 45, 50, 55, 58, 60])
  expect(termsOf('santosh', { age: 51 })).toEqual([58, 60])
  expect(termsOf('sumangal', { age: 41 })).toEqual([15])
  expect(termsOf('yugalSuraksha', { age: 45, spouseAge: 45 }).at(-1)).toBe(15)
})

test('joint life needs both spouses in its band, and prices the widest gap', () => {
  expect(ask('yugalSuraksha', { age: 30 }).reason).toBe('Enter your spouse’s age to see it.')
  expect(ask('yugalSuraksha', { age: 30, spouseAge: 46 }).reason).toMatch('Both spouses must be 21 to 45')
  expect(ask('yugalSuraksha', { age: 20, spouseAge: 30 }).reason).toMatch('Both spouses must be 21 to 45')
  expect(plan('yugalSuraksha', 20, { age: 45, spouseAge: 21 })).toMatchObject({ age: 39, premium: 470_00 })
})

test.each(['balJeevanBima', 'ruralBalJeevanBima'])('%s matures when the child is 18 to 25', (code) => {
  expect(termsOf(code, { age: 45, childAge: 5 })).toEqual([13, 14, 15, 16, 17, 18, 19, 20])
  expect(ask(code, { age: 45, childAge: 20 }).plans).toMatchObject([
    { years: 5, endAge: 25, payable: 1888_00 },
  ])
  expect(ask(code, { age: 46, childAge: 10 }).reason).toMatch('The parent must be 19 to 45')
  expect(ask(code, { age: 30, childAge: 4 }).reason).toMatch('The child must be 5 to 20')
  expect(ask(code, { age: 20, childAge: 20 }).reason).toMatch('younger than the parent')
  expect(ask(code, { age: 30, childAge: 10, sum: 310_000 }).reason).toMatch('The sum assured must be')
})

test('a term or an end age finds every plan that runs so long', () => {
  const span = { kind: 'years', value: 20 }
  expect(termsOf('santosh', { age: 30, span })).toEqual([50])
  expect(termsOf('sumangal', { age: 30, span: { kind: 'endAge', value: 45 } })).toEqual([15])
  expect(ask('suraksha', { age: 30, span }).reason).toBe('At this age it runs for 25, 28 or 30 years.')
  expect(ask('suvidha', { age: 30, span: { kind: 'endAge', value: 55 } }).reason).toBe(
    'At this age it runs to age 60.',
  )
})

test('every policy is priced or refused, its figures add up, and more cover never costs less', () => {
  const requests = fc.record({
    scheme: fc.constantFrom('postal', 'rural'),
    frequency: fc.constantFrom(...FREQUENCIES),
    age: fc.integer({ min: 17, max: 57 }),
    spouseAge: fc.integer({ min: 19, max: 47 }),
    childAge: fc.integer({ min: 3, max: 22 }),
    sum: fc.integer({ min: 1, max: 100 }).map((steps) => steps * 10_000),
  })
  fc.assert(
    fc.property(requests, (request) => {
      const { offers, refusals } = quotePremiums(table, request)
      expect(offers.length + refusals.flatMap(({ names }) => names).length).toBe(6)
      for (const { policy, plans } of offers) {
        const larger = ask(policy.code, { ...request, sum: request.sum + 10_000 }).plans
        plans.forEach(({ premium, rebate, payable, years }, index) => {
          expect(payable).toBe(premium - rebate)
          expect(payable).toBeGreaterThan(0)
          expect(years).toBeGreaterThanOrEqual(5)
          if (larger) expect(larger[index].payable).toBeGreaterThan(payable)
        })
      }
    }),
  )
})

describe('the form', () => {
  const read = (entries) =>
    readPremiumForm(
      table,
      { ...EMPTY_ENTRIES, birthDate: '15/08/1998', sum: '5 lakh', ...entries },
      '2027-01-06',
    )

  test.each([{ spouseAge: 'x' }, { childAge: '7.5' }])(
    'prices only the policies that do not need %j',
    (entries) => {
      expect(read(entries).quote.offers.map(({ policy }) => policy.insures)).toEqual([
        'self',
        'self',
        'self',
        'self',
      ])
    },
  )

  test.each([{ birthDate: '' }, { birthDate: '31/02/1998' }, { sum: '' }, { sum: '25000' }])(
    'gives no answer for %j',
    (entries) => {
      expect(read(entries).quote).toBeUndefined()
    },
  )

  test.each([
    [{ sum: '10000' }, 'The minimum is ₹20,000'],
    [{ sum: '51 lakh' }, 'The maximum is ₹50,00,000'],
    [{ sum: '11 lakh', scheme: 'rural' }, 'The maximum is ₹10,00,000'],
  ])('names the limit, and matches nothing, for %j', (entries, error) => {
    expect(read(entries)).toMatchObject({ sum: { error }, quote: { offers: [] } })
  })

  test('a spouse’s age left over from the postal scheme does not hold up the rural one', () => {
    expect(read({ scheme: 'rural', spouseAge: 'x' }).quote.offers).toHaveLength(5)
  })

  test('a term that the scheme lacks becomes Any', () => {
    expect(read({ span: { kind: 'years', value: 30 } }).span).toBeUndefined()
  })
})
