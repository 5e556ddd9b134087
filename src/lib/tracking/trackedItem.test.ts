import { eventAt, historyOf, lookupOf, recordOf, savedItem } from '@/src/testing/items'
import { clampLabel, tidyLabel } from './label'
import { shareText } from './shareText'
import { isAnotherItem, uncheckedItem, withLookup } from './trackedItem'

const DAY = 24 * 60
const NUMBER = 'EE123456785IN'
const held = savedItem(NUMBER, { label: 'Rent docs' })
const later = { checkedAt: '2026-09-07T00:00:00.000Z' }

describe('a refresh', () => {
  test('adds new events and keeps the label', () => {
    const events = historyOf('Item Booked', 'Item Dispatched', 'Item Delivered')
    expect(withLookup(held, lookupOf(recordOf(events), later))).toEqual({
      ...held,
      events,
      lastStatus: 'Delivered',
      lastCheckedAt: later.checkedAt,
    })
  })

  test('with no record changes nothing that has a history', () => {
    expect(withLookup(held, lookupOf(null, later))).toBe(held)
    expect(withLookup(uncheckedItem(NUMBER), lookupOf(null, later)).lastCheckedAt).toBe(later.checkedAt)
  })

  test('with an older, shorter history loses nothing', () => {
    const stale = recordOf(historyOf('Item Booked'), { bookedAt: '', deliveryOffice: '' })
    expect(withLookup(held, lookupOf(stale))).toEqual(held)
  })

  test('joins a history whose old events the source has dropped', () => {
    const refreshed = withLookup(held, lookupOf(recordOf([eventAt(70 * DAY, 'Item Delivered')])))
    expect([refreshed.lastStatus, refreshed.events.length]).toEqual(['Delivered', 3])
  })

  test.each([
    ['a year later', lookupOf(recordOf([eventAt(370 * DAY, 'Item Received')]))],
    ['a year earlier', lookupOf(recordOf([eventAt(-370 * DAY, 'Item Delivered')]))],
    ['booked again', lookupOf(recordOf([eventAt(20 * DAY, 'Item Booked')]))],
    ['booked elsewhere', lookupOf(recordOf([eventAt(DAY, 'Item Received')], { bookedAt: 'Patna GPO' }))],
    ['a sample', lookupOf(recordOf(held.events), { sample: true })],
  ])('never mixes in another item: %s', (_, lookup) => {
    expect(isAnotherItem(held, lookup)).toBe(true)
    expect(withLookup(held, lookup)).toBe(held)
  })

  test('takes the source’s type over a guess, and the user’s over both', () => {
    const lookup = lookupOf(recordOf(held.events))
    expect(withLookup(uncheckedItem('XX123456785IN'), lookup).itemType).toBe('speed')
    expect(withLookup(uncheckedItem(NUMBER, 'insured_parcel'), lookup).itemType).toBe('insured_parcel')
  })
})

describe('the share text', () => {
  test('names the event that set the status, in Indian time', () => {
    const events = [
      { at: '2026-09-05T23:24:16+05:30', office: 'Bengaluru GPO', eventText: 'Item Delivered(Addressee)' },
      { at: '2026-09-06T01:00:00+05:30', office: 'Bengaluru NSH', eventText: 'Item Received' },
    ]
    expect(shareText(savedItem(NUMBER, {}, events))).toBe(
      'Item EE123456785IN (Speed Post): Delivered at Bengaluru GPO, 5 Sep 2026, 11:24 pm IST',
    )
  })

  test('leaves out an unknown office, and needs a record', () => {
    expect(shareText(savedItem(NUMBER, {}, [eventAt(0, 'Item Booked', '')]))).toBe(
      'Item EE123456785IN (Speed Post): Booked, 5 Sep 2026, 2:00 pm IST',
    )
    expect(shareText(uncheckedItem(NUMBER))).toBeUndefined()
  })
})

describe('a label', () => {
  test.each(['a', 'क्षि', 'நி', '👨‍👩‍👧‍👦', '🇮🇳'])('holds 40 whole characters such as %s', (character) => {
    expect(clampLabel(character.repeat(41))).toBe(character.repeat(40))
  })

  test('is tidied, and is bounded even when marks are piled on one letter', () => {
    expect(tidyLabel('  Rent \n docs ')).toBe('Rent docs')
    expect(tidyLabel('   ')).toBeUndefined()
    expect(clampLabel(`ab${'\u0301'.repeat(5000)}`)).toBe('a')
  })
})
