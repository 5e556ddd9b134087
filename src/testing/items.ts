import { readHistory, tidyEvents } from '@/src/lib/tracking/history'
import { uncheckedItem, withLookup } from '@/src/lib/tracking/trackedItem'

/** An event `minute` minutes after 5 September 2026, 2 pm in India. */
export const eventAt = (minute, eventText, office = 'Bengaluru GPO') => ({
  at: new Date(Date.parse('2026-09-05T14:00:00+05:30') + minute * 60_000).toISOString(),
  office,
  eventText,
})

/** The texts as a history, five minutes apart, newest first. */
export const historyOf = (...texts) => tidyEvents(texts.map((text, index) => eventAt(index * 5, text)))

export const nthNumber = (index) => `EE${String(index).padStart(9, '0')}IN`

export const recordOf = (events, more = {}) => ({
  articleNumber: 'EE123456785IN',
  itemType: 'speed',
  status: readHistory(tidyEvents(events)).status,
  bookedAt: 'Delhi GPO',
  deliveryOffice: 'Bengaluru GPO',
  events: tidyEvents(events),
  ...more,
})

export const lookupOf = (record, more = {}) => ({
  record,
  sample: false,
  checkedAt: '2026-09-06T04:30:00.000Z',
  ...more,
})

export const savedItem = (
  articleNumber,
  more = {},
  events = historyOf('Item Booked', 'Item Dispatched'),
) => ({
  ...withLookup(uncheckedItem(articleNumber), lookupOf(recordOf(events, { articleNumber }))),
  savedAt: '2026-09-06T04:30:00.000Z',
  ...more,
})
