import * as v from 'valibot'
import { meaningOf } from './eventText'
import { isFinished, readHistory, tidyEvents } from './history'
import { detectItemType, type ItemType } from './itemTypes'
import { instantSchema, MOST_EVENTS, recordSchema, type TrackingEvent, type TrackingRecord } from './record'

export const MOST_SAVED_ITEMS = 100

const { status, ...recordEntries } = recordSchema.entries

export const savedItemSchema = v.object({
  ...recordEntries,
  /** True when the user picked the type, which then beats the source's. */
  typeChosen: v.boolean(),
  sample: v.boolean(),
  /** Absent while the item has no record. */
  lastStatus: v.optional(status),
  lastCheckedAt: v.optional(instantSchema),
  label: v.optional(v.string()),
  savedAt: instantSchema,
  /** True when the stored history could not be read. A refresh brings it back. */
  damaged: v.optional(v.boolean()),
})

export type SavedItem = v.InferOutput<typeof savedItemSchema>
export type TrackedItem = Omit<SavedItem, 'savedAt'>

/** One answer from the tracking service. */
export interface Lookup {
  /** Null when the source has no record. */
  record: TrackingRecord | null
  sample: boolean
  checkedAt: string
}

export function uncheckedItem(articleNumber: string, chosenType?: ItemType): TrackedItem {
  return {
    articleNumber,
    itemType: chosenType ?? detectItemType(articleNumber),
    typeChosen: chosenType !== undefined,
    sample: false,
    bookedAt: '',
    deliveryOffice: '',
    events: [],
  }
}

// A number can be used again after a year, and no journey pauses for half of one.
const LONGEST_PAUSE_MS = 180 * 24 * 3_600_000

const timeOf = (event: TrackingEvent | undefined): number => Date.parse(event?.at ?? '')
const hasBooking = (events: TrackingEvent[]): boolean =>
  events.some(({ eventText }) => meaningOf(eventText).words === 'item booked')

/** True when the answer is about another item than the one whose history is held. */
export function isAnotherItem(held: TrackedItem, { record, sample }: Lookup): boolean {
  if (!record || held.events.length === 0) return false
  if (sample !== held.sample) return true
  const heldTimes = new Set(held.events.map(timeOf))
  if (record.events.some((event) => heldTimes.has(timeOf(event)))) return false

  // Nothing in common: either the source dropped its old events, or the number was used again.
  const gap = Math.max(
    timeOf(record.events[record.events.length - 1]) - timeOf(held.events[0]),
    timeOf(held.events[held.events.length - 1]) - timeOf(record.events[0]),
  )
  const bookedElsewhere = Boolean(held.bookedAt && record.bookedAt && held.bookedAt !== record.bookedAt)
  const bookedAgain = hasBooking(record.events) && (hasBooking(held.events) || isFinished(held.lastStatus))
  return gap > LONGEST_PAUSE_MS || bookedElsewhere || bookedAgain
}

/** The item after a refresh. History only ever grows: the same object comes back if the answer is no use. */
export function withLookup<Item extends TrackedItem>(held: Item, lookup: Lookup): Item {
  const { record, sample, checkedAt } = lookup
  if (!record) return held.events.length > 0 ? held : { ...held, lastCheckedAt: checkedAt }
  if (isAnotherItem(held, lookup)) return held

  const events = tidyEvents([...record.events, ...held.events])
  const sourceHasAll = events.length <= record.events.length
  return {
    ...held,
    itemType: held.typeChosen ? held.itemType : record.itemType,
    sample,
    lastStatus: sourceHasAll ? record.status : readHistory(events).status,
    lastCheckedAt: checkedAt,
    bookedAt: record.bookedAt || held.bookedAt,
    deliveryOffice: record.deliveryOffice || held.deliveryOffice,
    events: events.slice(0, MOST_EVENTS),
  }
}
