import * as fc from 'fast-check'
import { modeOfText, readOfficeQuery } from './query'
import { distanceText } from './wording'

const read = (text) => readOfficeQuery(text, modeOfText(text) ?? 'name')

test.each([
  '110001',
  '110 001',
  ' 110-001\n',
  '११०००१',
  '১১০০০১',
  '１１０００１',
  '110\u200b001',
  'PIN: 110001',
  'New Delhi - 110 001.',
])('%j is the PIN 110001', (text) => expect(read(text)).toEqual({ kind: 'pin', pin: '110001' }))

test.each([
  ['', 'Type at least 3 characters of the name.', false],
  ['b. a', 'Type at least 3 characters of the name.', false],
  ['11000', 'Enter all 6 digits of the PIN (1 more).', false],
  ['1100011', 'A PIN has 6 digits. This has 7.', true],
  ['011000', 'A PIN never starts with 0.', true],
  ['दिल्ली', 'Type the name in English letters.', true],
  ['a'.repeat(1_000_000), 'That is over 200 characters. Type only the name or the PIN.', true],
])('text %# gets a hint that names the cause', (text, hint, isMistake) => {
  expect(read(text)).toEqual({ kind: 'hint', hint, isMistake })
})

test('a chosen mode is kept, and explains text that does not fit it', () => {
  expect(readOfficeQuery('509', 'name')).toEqual({ kind: 'name', words: ['509'] })
  expect(readOfficeQuery('11ooo1', 'pin').hint).toBe('A PIN has 6 digits and no letters.')
})

test('a name may hold digits', () => {
  expect(read('35 BB')).toEqual({ kind: 'name', words: ['35', 'bb'] })
  expect(read('Sector 17')).toEqual({ kind: 'name', words: ['sector', '17'] })
})

test('any text gives clean words, a whole PIN or a hint', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.stringMatching(/^[\d ]{5,8}$/)),
      (text) => {
        const { kind, words, pin, hint } = read(text)
        expect(words?.join('') ?? pin ?? hint).toMatch(
          { name: /^[a-z0-9]{3,}$/, pin: /^[1-9]\d{5}$/, hint: /\.$/ }[kind],
        )
      },
    ),
  )
})

test.each([
  [0, false, '0.1 km'],
  [1.26, true, 'about 1.3 km'],
  [27.3, true, 'about 27 km'],
  [99.96, false, '100 km'],
  [322.6, false, '323 km'],
])('%d km reads well', (km, approximate, text) => expect(distanceText(km, approximate)).toBe(text))
