import { fireEvent, screen } from 'expo-router/testing-library'
import { group, openCalculator, pause, pick, type } from '@/src/testing/calculators'
import { typeInto } from '@/src/testing/openApp'

const policies = () =>
  screen.queryAllByRole('heading', { name: /Su|Sa|Bima|Priya/ }).map(({ props }) => props.children)

async function fill(birthDate, sum) {
  await typeInto('Date of birth', birthDate)
  await typeInto('Sum assured', sum)
}

beforeEach(() => openCalculator('/premium'))

test.each(['', '1,00,000'])('check 11: at age 70 no postal policy matches, with the sum %j', async (sum) => {
  expect(screen.getByRole('radio', { name: 'Postal' })).toBeChecked()
  await fill('15/08/1957', sum)
  expect(screen.getByText('15 August 1957. Age at next birthday: 70')).toBeOnTheScreen()
  expect(screen.getByText('No policy matches these inputs')).toBeOnTheScreen()
  expect(screen.getByText('Age at next birthday must be 19 to 55.')).toBeOnTheScreen()
  expect(policies()).toEqual([])
})

test('a card gives the premium, the rebate and the amount payable', async () => {
  await fill('15 Aug 1998', '5 lakh')
  pick('Maturity age or term', 'Age 60')
  expect(policies()).toEqual(['Suraksha', 'Santosh', 'Suvidha'])
  for (const text of ['Matures at 60 (31 years)', '₹1,300.00 less ₹25.00 rebate', '₹1,275.00']) {
    expect(group('Santosh').getByText(text)).toBeOnTheScreen()
  }
  expect(screen.getByText(/^This is an estimate.*22 September 2025/)).toBeOnTheScreen()
})

test('a derived figure is marked approximate, and a listed one is not', async () => {
  await fill('15/08/1998', '500000')
  fireEvent.press(screen.getByRole('radio', { name: 'Rural' }))
  pick('Frequency', 'Yearly')
  expect(group('Gram Suraksha').getByText('about ₹11,575.00')).toBeOnTheScreen()
  expect(group('Gram Suraksha').getByText(/^Approximate/)).toBeOnTheScreen()
  expect(group('Gram Santosh').getByText('₹13,675.00')).toBeOnTheScreen()
  expect(group('Gram Santosh').queryByText(/^Approximate/)).toBeNull()
})

test('all twelve policies appear once a spouse’s and a child’s age are given', async () => {
  await fill('15/08/1997', '1 lakh')
  expect(policies()).toEqual(['Suraksha', 'Santosh', 'Suvidha', 'Sumangal'])
  await typeInto('Spouse’s age at next birthday', '28')
  await typeInto('Child’s age at next birthday', '5')
  expect(policies().slice(4)).toEqual(['Yugal Suraksha', 'Bal Jeevan Bima'])
  expect(group('Yugal Suraksha').getByText('₹423.00')).toBeOnTheScreen()
  expect(group('Bal Jeevan Bima').getByText('₹592.00')).toBeOnTheScreen()

  fireEvent.press(screen.getByRole('radio', { name: 'Rural' }))
  expect(screen.queryByLabelText('Spouse’s age at next birthday')).toBeNull()
  expect(policies()).toEqual([
    'Gram Suraksha',
    'Gram Santosh',
    'Gram Suvidha',
    'Gram Sumangal',
    'Gram Priya',
    'Bal Jeevan Bima',
  ])
})

test('on the birthday itself, the next birthday is a year away', async () => {
  await fill('07/01/1972', '1 lakh')
  expect(policies()).toEqual(['Suraksha', 'Santosh'])
  await typeInto('Date of birth', '06/01/1972')
  expect(screen.getByText(/Age at next birthday: 56/)).toBeOnTheScreen()
  expect(policies()).toEqual([])
})

test('a sum that cannot be used clears the cards and names the multiple', async () => {
  await fill('15/08/1998', '50000')
  type('Sum assured', '55000')
  expect(policies()).toEqual([])
  await pause()
  expect(screen.getByText('Enter a multiple of ₹10,000')).toBeOnTheScreen()
})

test('a child’s age that cannot be used hides only the children’s policy', async () => {
  await fill('15/08/1998', '500000')
  fireEvent.changeText(screen.getByLabelText(/^Child’s age/), '2.5')
  expect(policies()).toEqual(['Suraksha', 'Santosh', 'Suvidha', 'Sumangal'])
})
