import * as v from 'valibot'
import { isArticleNumber } from './articleNumber'
import { ITEM_TYPES } from './itemTypes'

export const STATUSES = [
  'Awaiting pickup',
  'Cancelled',
  'Booked',
  'In transit',
  'Out for delivery',
  'On hold',
  'Delivery attempted',
  'Delivered',
  'Returning',
  'Returned',
] as const
export type Status = (typeof STATUSES)[number]

/** Sent as `sample` on `/track` and `/health` when the backend serves sample data. */
export const SOURCE_HEADER = 'x-tracking-source'

/** With these, 100 saved items of 100 events fit Android's 6 MB store. */
export const MOST_EVENTS = 500
export const MOST_OFFICE_CHARACTERS = 80
export const MOST_EVENT_CHARACTERS = 200

export const instantSchema = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
)
const placeSchema = v.pipe(v.string(), v.maxLength(MOST_OFFICE_CHARACTERS))

const eventSchema = v.object({
  at: instantSchema,
  office: placeSchema,
  eventText: v.pipe(v.string(), v.maxLength(MOST_EVENT_CHARACTERS)),
  location: v.optional(placeSchema),
})

/** The reply of `GET /track`. Events are newest first, and an unknown office is an empty string. */
export const recordSchema = v.object({
  articleNumber: v.pipe(v.string(), v.check(isArticleNumber)),
  itemType: v.picklist(ITEM_TYPES),
  status: v.picklist(STATUSES),
  bookedAt: placeSchema,
  deliveryOffice: placeSchema,
  events: v.pipe(v.array(eventSchema), v.maxLength(MOST_EVENTS)),
})

export type TrackingEvent = v.InferOutput<typeof eventSchema>
export type TrackingRecord = v.InferOutput<typeof recordSchema>
