import { fireEvent, screen } from 'expo-router/testing-library'
import { AccessibilityInfo } from 'react-native'
import { group, openCalculator, pause, pick, type } from '@/src/testing/calculators'
import { typeInto } from '@/src/testing/openApp'

const tariffsOf = (name) =>
  group(name)
    .queryAllByText(/^₹[\d,]+\.\d\d/)
    .map(({ props }) => props.children)

beforeEach(() => openCalculator('/postage'))

test('check 9: at 250 g, Speed Post has five slab rows and every other type one tariff', async () => {
  expect(screen.getByRole('button', { name: 'Item type: All' })).toBeOnTheScreen()
  await typeInto('Weight in grams', '250')

  expect(group('Speed Post').getAllByText(/^Local$|\d km$/)).toHaveLength(5)
  expect(tariffsOf('Speed Post')).toEqual([
    '₹24.00',
    '₹59.00',
    '₹63.00 to 500 km, ₹68.00 beyond',
    '₹72.00',
    '₹77.00',
  ])
  const others = {
    'Ordinary letter': '₹65.00',
    'India Post Parcel': '₹72.00',
    'Speed Post Parcel': '₹90.00',
    'Book Post': '₹16.00',
    'Gyan Post': '₹20.00',
    'Book packet of periodicals': '₹8.00',
    'Book packet of registered newspapers': '₹0.90',
    'Registered letter': '₹82.00',
    'Ordinary parcel': '₹19.00',
    'Registered parcel': '₹36.00',
    'Registered book packet': '₹33.00',
    'Ordinary book packet of printed books': '₹3.00',
    'Registered book packet of printed books': '₹20.00',
  }
  for (const [name, tariff] of Object.entries(others)) expect(tariffsOf(name)).toEqual([tariff])
  expect(screen.getByRole('heading', { name: 'Earlier tariffs' })).toBeOnTheScreen()
  expect(screen.getByText('This is an estimate. The tariff table is dated 1 August 2026.')).toBeOnTheScreen()
})

test('a heavy item goes by zone, and rows over their limit say so', async () => {
  await typeInto('Weight in grams', '1.5 kg')
  expect(tariffsOf('Speed Post')).toEqual(['₹60.00', '₹130.00', '₹182.00', '₹228.00'])
  expect(tariffsOf('Speed Post above 500 g, by distance')).toHaveLength(5)
  expect(group('Ordinary letter').getByText('Not accepted above 500 g')).toBeOnTheScreen()
  expect(tariffsOf('Ordinary letter')).toEqual([])
})

test('a zone applies to both parcels and to what replaces the earlier ones', async () => {
  await typeInto('Weight in grams', '1000')
  fireEvent.press(group('India Post Parcel').getByRole('radio', { name: 'Within state' }))
  expect(tariffsOf('India Post Parcel')).toEqual(['₹91.00'])
  expect(tariffsOf('Speed Post Parcel')).toEqual(['₹101.00'])
  expect(group('Ordinary parcel').getByText(/India Post Parcel \(Within state\) at ₹91.00/)).toBeOnTheScreen()
})

test('one earlier type is shown alone, with the zone of its replacement, and is spoken as no longer sold', async () => {
  await typeInto('Weight in grams', '1000')
  pick('Item type', 'Ordinary parcel')
  expect(screen.queryByLabelText('Speed Post')).toBeNull()
  fireEvent.press(screen.getByRole('radio', { name: 'Local' }))
  expect(screen.getByText(/India Post Parcel \(Local\) at ₹48.00/)).toBeOnTheScreen()
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Ordinary parcel, no longer sold, 1,000 g: ₹35.00',
  )
})

test('an unusable weight clears the tariffs at once, and names the limit after a pause', async () => {
  await typeInto('Weight in grams', '3600')
  type('Weight in grams', '36000')
  expect(screen.queryByLabelText('Speed Post')).toBeNull()
  expect(screen.queryByText('Enter a weight from 1 to 35,000 g')).toBeNull()
  await pause()
  expect(screen.getByText('Enter a weight from 1 to 35,000 g')).toBeOnTheScreen()
})
