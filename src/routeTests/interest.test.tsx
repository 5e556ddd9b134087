import { fireEvent, screen } from 'expo-router/testing-library'
import { group, openCalculator, pick, type } from '@/src/testing/calculators'

const choose = (name) => fireEvent.press(screen.getByRole('radio', { name }))

function calculate(amount) {
  type('Amount', amount)
  fireEvent.press(screen.getByRole('button', { name: 'Calculate' }))
}

function expectTexts(scope, texts) {
  for (const text of texts) expect(scope.getByText(text)).toBeOnTheScreen()
}

test('check 10: a 5-year time deposit of 10000 matures by quarterly compounding', async () => {
  await openCalculator('/interest')
  pick('Scheme', 'Time deposit')
  choose('5 years')
  calculate('10000')
  expectTexts(group('Maturity value'), [
    '₹14,499.48',
    '₹10,000.00',
    '₹4,499.48',
    /reinvested at the same rate/,
  ])
  expectTexts(group('Paid out yearly'), ['₹771.36', '₹3,856.80', '₹13,856.80'])
  expectTexts(screen, ['7.5% a year', '6 January 2032'])
  expect(
    screen.getByLabelText(/^Chart.*After 5 years: ₹10,000.00 deposited, ₹4,499.48 interest/),
  ).toBeOnTheScreen()
})

test.each([
  ['Recurring deposit', '100', 'Maturity value', '₹7,136.58', '31 July 2032'],
  ['Monthly income scheme', '9 lakh', 'Paid out monthly', '₹5,550.00', '31 July 2032'],
  ['Senior citizen savings scheme', '₹ 10,000', 'Paid out quarterly', '₹205.00', '31 July 2032'],
  ['National savings certificate', '१०००', 'Maturity value', '₹1,449.03', '31 July 2032'],
  ['Farmer development certificate', '5000', 'Maturity value', '₹10,000.00', '28 February 2037'],
  ['Girl-child savings account', '1,50,000', 'Maturity value', '₹71,82,119.17', '31 July 2048'],
])('%s with %s, opened at a month’s end', async (scheme, amount, title, figure, date) => {
  await openCalculator('/interest', '2027-07-31')
  pick('Scheme', scheme)
  calculate(amount)
  expectTexts(group(title), [figure])
  expectTexts(screen, [date])
})

test('the result goes as soon as an input changes', async () => {
  await openCalculator('/interest')
  pick('Scheme', 'Time deposit')
  for (const change of [
    () => type('Amount', '20000'),
    () => choose('2 years'),
    () => pick('Scheme', 'Recurring deposit'),
  ]) {
    calculate('10000')
    expect(screen.getByLabelText('Maturity value')).toBeOnTheScreen()
    change()
    expect(screen.queryByLabelText(/Maturity value|^Chart/)).toBeNull()
  }
})

test('Calculate names what is wrong at once, and a joint account allows more', async () => {
  await openCalculator('/interest')
  pick('Scheme', 'Monthly income scheme')
  calculate('')
  expectTexts(screen, ['Enter an amount'])
  calculate('15 lakh')
  expectTexts(screen, ['The maximum is ₹9,00,000, or ₹15,00,000 in a joint account'])
  choose('Joint')
  calculate('15 lakh')
  expectTexts(group('Paid out monthly'), ['₹9,250.00', '₹5,55,000.00'])
})

test('on the last notified day there is no warning', async () => {
  await openCalculator('/interest', '2026-12-31')
  expectTexts(screen, [
    'This is an estimate. The rates were notified for 1 January 2024 to 31 December 2026.',
  ])
  expect(screen.queryByText('Newer rates may apply')).toBeNull()
})

test('after it, a warning links to the data update', async () => {
  const app = await openCalculator('/interest', '2027-01-01')
  expectTexts(screen, ['Newer rates may apply'])
  fireEvent.press(screen.getByRole('link', { name: 'Go to the data update' }))
  expect(app.getPathname()).toBe('/settings')
})
