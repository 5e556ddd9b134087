import * as fc from 'fast-check'
import { findArticleNumbers, hasWrongCheckDigit, isArticleNumber } from './articleNumber'
import { detectItemType, ITEM_TYPES } from './itemTypes'

test.each([
  'ee 123 456 785 in',
  ' EE-123456785-IN\n',
  'EE1234\u200c56\u200d785IN',
  'EE१२३४५६७८५IN',
  'ＥＥ１２３４５６７８５ＩＮ',
  'Item: EE123456785IN is out for delivery by A POSTMAN (BEAT_04) on 2026-09-05 - IndiaPost',
  'आपका लेख EE123456785IN बुक हुआ। Article No.ee123456785in, call 9876543210',
  'Here it is: EE 1234 5678 5 IN, thanks',
])('finds EE123456785IN in %j', (text) => {
  expect(findArticleNumbers(text)).toEqual(['EE123456785IN'])
})

test.each([
  '',
  'ee12345',
  'EE1234567850IN',
  'EEE123456785IN',
  'EE12345678OIN',
  '1'.repeat(17),
  '1'.repeat(19),
  'Order is 123456789 in transit',
  `${' '.repeat(10_000)}EE123456785IN`,
])('finds nothing in case %#', (text) => expect(findArticleNumbers(text)).toEqual([]))

test('keeps every number of a message, and a money order keeps its zeros', () => {
  expect(findArticleNumbers('RB123456785GB,EE123456785IN and eMO 000123456789012345.')).toEqual([
    'RB123456785GB',
    'EE123456785IN',
    '000123456789012345',
  ])
})

test.each([
  'EE123456785IN',
  'RR473124829IN',
  'CM000000005IN',
  'JD000000080IN',
  'RB123456785GB',
  '1'.repeat(18),
])('%s adds up', (number) => expect(hasWrongCheckDigit(number)).toBe(false))

test('EE123456789IN does not add up, but is still a number', () => {
  expect(hasWrongCheckDigit('EE123456789IN')).toBe(true)
  expect(findArticleNumbers('EE123456789IN')).toEqual(['EE123456789IN'])
})

const anyNumber = fc.stringMatching(/^(?:[A-Z]{2}[0-9]{9}[A-Z]{2}|[0-9]{18})$/)

test('any number survives any mix of case, scripts and separators', () => {
  const disguise = fc.record({
    style: fc.nat(3),
    gap: fc.constantFrom('', ' ', '-', '\u00a0', '\u200b', '–'),
  })
  const written = (character, style) =>
    [
      character,
      character.toLowerCase(),
      String.fromCharCode(character.charCodeAt(0) + 0xfee0),
      /\d/.test(character) ? '०१२३४५६७८९'[character] : character,
    ][style]
  fc.assert(
    fc.property(anyNumber, fc.array(disguise, { minLength: 18, maxLength: 18 }), (number, disguises) => {
      const typed = [...number].map(
        (character, at) => written(character, disguises[at].style) + disguises[at].gap,
      )
      expect(findArticleNumbers(typed.join(''))).toEqual([number])
    }),
  )
})

test('any number is found among any words, and nothing else is ever returned', () => {
  fc.assert(
    fc.property(anyNumber, fc.string({ unit: 'grapheme' }), fc.string(), (number, before, after) => {
      const found = findArticleNumbers(`${before}: ${number}. ${after}`)
      expect(found).toContain(number)
      expect(found.every(isArticleNumber)).toBe(true)
    }),
  )
})

test.each([
  ['ee1', 'speed'],
  ['PP123456785IN', 'speed'],
  ['JD', 'speed'],
  ['rr 47', 'registered_letter'],
  ['CM000000005IN', 'registered_parcel'],
  ['१२३४५६७८९०१२', 'money_order'],
  ['PA123456785IN', 'other'],
  ['Received your item', 'other'],
  ['', 'other'],
])('%j is detected as %s', (typed, type) => expect(detectItemType(typed)).toBe(type))

test('there are 16 item types and Other', () => expect(ITEM_TYPES).toHaveLength(17))
