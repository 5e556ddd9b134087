import * as fc from 'fast-check'
import { bundledRates } from '@/src/storage/bundledRates'
import { quotePostage } from './quote'
import { readWeight } from './tariff'
import { endingText, gstText, refusalText, tariffText } from './wording'

const table = bundledRates.tariffs
const quote = (code, grams, picked = {}) =>
  quotePostage(table, { grams, picked: new Map(Object.entries(picked)) }).find(
    ({ product }) => product.code === code,
  )
const rupees = (...args) =>
  quote(...args).lines.flatMap(({ prices }) => prices.map(({ tariff }) => tariff / 100))

describe('Speed Post', () => {
  test.each([
    [
      [1, 50],
      [19, 47, 47, 47, 47],
    ],
    [
      [51, 250],
      [24, 59, 63, 68, 72, 77],
    ],
    [
      [251, 500],
      [28, 70, 75, 82, 86, 93],
    ],
  ])('documents of %j g', (weights, tariffs) => {
    for (const grams of weights) {
      expect(rupees('speedPost', grams)).toEqual(tariffs)
      expect(quote('speedPost', grams).lines).toHaveLength(5)
      expect(quote('speedPostByDistance', grams)).toBeUndefined()
    }
  })

  test('the middle slab gives two figures only where they differ', () => {
    expect(tariffText(quote('speedPost', 250).lines[2])).toBe('₹63.00 to 500 km, ₹68.00 beyond')
    expect(gstText(quote('speedPost', 250).lines[2])).toBe('about ₹74.34 or ₹80.24 with GST')
    expect(tariffText(quote('speedPost', 50).lines[2])).toBe('₹47.00')
  })

  test('above 500 g it goes by zone, and the distances are an earlier tariff', () => {
    expect(quote('speedPost', 501).lines.map(({ label }) => label)).toEqual([
      'Local',
      'Within state',
      'Zone or metro',
      'Other states',
    ])
    expect(rupees('speedPost', 501)).toEqual([48, 101, 137, 143])
    expect(rupees('speedPostByDistance', 501)).toEqual([40, 65, 90, 120, 140])
    expect(rupees('speedPostByDistance', 1000)).toEqual([40, 65, 90, 120, 140])
    expect(rupees('speedPostByDistance', 1001)).toEqual([50, 80, 120, 160, 190])
    const chosen = quotePostage(table, { grams: 501, product: 'speedPost', picked: new Map() })
    expect(chosen.map(({ product }) => product.code)).toEqual(['speedPost', 'speedPostByDistance'])
  })
})

test.each([
  [
    [1, 500],
    [28, 76, 82, 90],
    [28, 65, 70, 72],
  ],
  [
    [501, 1000],
    [48, 101, 137, 143],
    [48, 91, 106, 114],
  ],
  [
    [1001, 1500],
    [60, 130, 182, 228],
    [60, 117, 142, 171],
  ],
  [
    [1501, 2000],
    [87, 178, 254, 319],
    [87, 160, 198, 239],
  ],
  [
    [2001, 3000],
    [116, 243, 355, 450],
    [116, 219, 277, 337],
  ],
  [
    [3001, 4000],
    [145, 298, 441, 560],
    [145, 268, 344, 420],
  ],
  [
    [4001, 5000],
    [174, 361, 539, 686],
    [174, 324, 420, 515],
  ],
  [
    [5001, 6000],
    [209, 421, 634, 806],
    [204, 374, 490, 605],
  ],
  [
    [6001, 7000],
    [244, 481, 729, 926],
    [234, 424, 560, 695],
  ],
  [
    [34001, 35000],
    [1224, 2161, 3389, 4286],
    [1074, 1824, 2520, 3215],
  ],
])('parcels of %j g, by zone', (weights, speedPost, indiaPost) => {
  const zones = ['local', 'withinState', 'zoneOrMetro', 'otherStates']
  for (const grams of weights) {
    expect(zones.flatMap((zone) => rupees('speedPostParcel', grams, { zone }))).toEqual(speedPost)
    expect(zones.flatMap((zone) => rupees('indiaPostParcel', grams, { zone }))).toEqual(indiaPost)
  }
})

// prettier-ignore
test.each([
  ['letter', {}, { 1: 5, 20: 5, 21: 10, 40: 10, 41: 15, 80: 20, 200: 50, 500: 125 }],
  ['bookPost', {}, { 50: 4, 51: 7, 100: 7, 101: 10, 300: 19, 500: 31, 5000: 301 }],
  ['gyanPost', {}, { 300: 20, 301: 25, 500: 25, 501: 35, 1000: 35, 1001: 50, 2000: 50, 2001: 65 }],
  ['gyanPost', {}, { 3000: 65, 3001: 80, 4000: 80, 4001: 100, 5000: 100 }],
  ['periodicals', {}, { 100: 2, 101: 5, 200: 5, 201: 8, 5000: 149 }],
  ['periodicals', { coverPrice: 'to50' }, { 100: 4, 101: 9, 200: 9, 201: 14 }],
  ['periodicals', { coverPrice: 'above50' }, { 100: 8, 101: 17, 200: 17, 201: 26 }],
  ['newspapers', {}, { 50: 0.25, 51: 0.5, 100: 0.5, 101: 0.7, 200: 0.7, 201: 0.9, 35000: 70.3 }],
  ['newspapers', { copies: 'several' }, { 50: 0.5, 100: 0.5, 101: 0.7, 200: 0.7, 201: 0.9 }],
  ['indiaPostParcel', { zone: 'noLongerThere' }, { 500: 72 }],
  ['registeredLetter', {}, { 20: 22, 21: 27, 40: 27, 41: 32, 500: 142 }],
  ['ordinaryParcel', {}, { 500: 19, 501: 35, 1000: 35, 1001: 51, 4000: 131 }],
  ['registeredParcel', {}, { 500: 36, 501: 52, 1000: 52, 1001: 68, 20000: 660 }],
  ['registeredBookPacket', {}, { 50: 21, 51: 24, 100: 24, 101: 27, 5000: 318 }],
  ['printedBooks', {}, { 100: 1, 101: 2, 200: 2, 201: 3, 5000: 50 }],
  ['registeredPrintedBooks', {}, { 100: 18, 101: 19, 200: 19, 201: 20, 5000: 67 }],
])('%s %j by weight', (code, picked, tariffs) => {
  for (const [grams, tariff] of Object.entries(tariffs)) expect(rupees(code, Number(grams), picked)).toEqual([tariff])
})

test.each([
  ['letter', 501, '500'],
  ['registeredLetter', 501, '500'],
  ['ordinaryParcel', 4001, '4,000'],
  ['registeredParcel', 20001, '20,000'],
  ...[
    'bookPost',
    'gyanPost',
    'periodicals',
    'registeredBookPacket',
    'printedBooks',
    'registeredPrintedBooks',
  ].map((code) => [code, 5001, '5,000']),
])('%s is refused at %i g', (code, grams, limit) => {
  expect(rupees(code, grams)).toEqual([])
  expect(refusalText(quote(code, grams))).toBe(`Not accepted above ${limit} g`)
})

test('GST is added only where it is known to apply', () => {
  const taxed = quotePostage(table, { grams: 250, picked: new Map() }).filter(({ lines }) =>
    gstText(lines[0]),
  )
  expect(taxed.map(({ product }) => product.code)).toEqual([
    'speedPost',
    'indiaPostParcel',
    'speedPostParcel',
    'gyanPost',
  ])
})

test.each([
  ['registeredLetter', 20, 'Ended 30 September 2025. Now: Speed Post with registration at ₹24.00 to ₹52.00.'],
  ['registeredLetter', 501, 'Ended 30 September 2025. Now: Speed Post Parcel (Other states) at ₹143.00.'],
  ['ordinaryParcel', 6000, 'Ended December 2024. Now: India Post Parcel (Other states) at ₹605.00.'],
  [
    'printedBooks',
    300,
    'Ended December 2024. Now: Book Post at ₹19.00, or Gyan Post at ₹20.00 for educational, cultural or religious books.',
  ],
  ['registeredPrintedBooks', 5001, 'Ended December 2024. Now: Gyan Post (not at this weight).'],
])('%s at %i g names today’s price', (code, grams, text) => {
  expect(endingText(quote(code, grams))).toBe(text)
})

test('postage never falls as weight grows, within a product and zone', () => {
  const grams = fc.oneof(fc.integer({ min: 1, max: 600 }), fc.integer({ min: 1, max: 35000 }))
  const picked = fc.record(
    Object.fromEntries(
      table.choices.map(({ code, options }) => [
        code,
        fc.constantFrom(...options.map((option) => option.code)),
      ]),
    ),
  )
  fc.assert(
    fc.property(grams, grams, picked, (one, other, choices) => {
      for (const { code } of table.products) {
        const [light, heavy] = [Math.min(one, other), Math.max(one, other)].map((weight) =>
          quote(code, weight, choices),
        )
        if (light?.goesAs !== heavy?.goesAs || !light) continue
        heavy.lines.forEach(({ prices }, row) => {
          expect(prices[0].tariff).toBeGreaterThanOrEqual(light.lines[row].prices[0].tariff)
          expect(prices.at(-1).tariff).toBeGreaterThanOrEqual(light.lines[row].prices.at(-1).tariff)
        })
      }
    }),
  )
})

test.each([
  ['1', { value: 1 }],
  ['35 kg', { value: 35000 }],
  ['0', { error: 'Enter a weight from 1 to 35,000 g' }],
  ['35001', { error: 'Enter a weight from 1 to 35,000 g' }],
  ['1.5', { error: 'Enter whole grams, from 1 to 35,000 g. 1 kg is 1,000 g' }],
])('the weight %j', (typed, reading) => {
  expect(readWeight(typed, table)).toEqual(reading)
})
