import * as v from 'valibot'
import { meaningOf } from '@/src/lib/tracking/eventText'
import { isFinished, readHistory, tidyEvents } from '@/src/lib/tracking/history'
import { MOST_EVENTS, MOST_OFFICE_CHARACTERS, type TrackingEvent } from '@/src/lib/tracking/record'
import { SourceError, type SourceRecord } from '../tracking/source'
import { publicEventText } from './publicText'

/** Any field may be missing, null or a lone dash. */
const textSchema = v.pipe(
  v.fallback(v.string(), ''),
  v.transform((text) => text.replace(/\s+/g, ' ').trim().replace(/^-$/, '')),
)
const officeSchema = v.pipe(
  textSchema,
  v.transform((name) => name.slice(0, MOST_OFFICE_CHARACTERS)),
)

const scanSchema = v.object({
  date: textSchema,
  time: textSchema,
  office: officeSchema,
  event: textSchema,
  remarks: textSchema,
  rts: v.optional(v.unknown()),
})
type Scan = v.InferOutput<typeof scanSchema>

const entrySchema = v.object({
  booking_details: v.nullish(
    v.object({
      article_number: textSchema,
      booked_at: officeSchema,
      delivery_location: officeSchema,
      article_type: textSchema,
    }),
  ),
  tracking_details: v.nullish(v.array(v.nullable(scanSchema))),
})
type Entry = v.InferOutput<typeof entrySchema>

const replySchema = v.object({ success: v.literal(true), data: v.nullish(v.array(v.nullable(entrySchema))) })

/** The source writes Indian clock time with a false `Z`, and some deployments put midnight in `date`. */
function timeOf({ date, time }: Scan): string | undefined {
  const [, hour = '0', minute = '00', second = '00'] =
    /^(\d\d?):(\d\d)(?::(\d\d))?/.exec(time || date.slice(11)) ?? []
  const clock = `${date.slice(0, 10)}T${hour.padStart(2, '0')}:${minute}:${second}`
  // Year 1 is how the source writes an empty date. The round trip refuses days such as 31 February.
  const real = clock >= '2000' && new Date(`${clock}Z`).toJSON()?.startsWith(clock)
  return real ? `${clock}+05:30` : undefined
}

function toEvents(scan: Scan | null): TrackingEvent[] {
  if (!scan?.event) return []
  const at = timeOf(scan)
  const eventText = publicEventText(scan.event, scan.remarks, scan.rts === true)
  if (!at) {
    // Leaving out a delivery or a return would give a wrong status.
    const { stage } = meaningOf(eventText)
    if (stage === 'Handed over' || stage === 'Returning' || isFinished(stage))
      throw new SourceError('source_unreadable')
    return []
  }
  // The source has no city field, but a General Post Office is named after its city.
  const location = /^(.+) G\.?P\.?O\.?$/i.exec(scan.office)?.[1]
  return [{ at, office: scan.office, eventText, ...(location && { location }) }]
}

function entriesFor(number: string, entries: Entry[]): Entry[] {
  const numberOf = (entry: Entry): string => entry.booking_details?.article_number.toUpperCase() ?? ''
  const named = entries.filter((entry) => numberOf(entry) === number)
  const unnamed = entries.filter((entry) => !numberOf(entry) && entry.tracking_details?.length)
  if (named.length > 0 || unnamed.length === 0) return named
  // One number was asked for, so a lone entry with blank booking details can only be that one.
  if (entries.length === 1) return unnamed
  throw new SourceError('source_unreadable')
}

export function readTrackingReply(number: string, json: unknown): SourceRecord | null {
  const reply = v.safeParse(replySchema, json)
  if (!reply.success) throw new SourceError('source_failed')

  const entries = entriesFor(
    number,
    (reply.output.data ?? []).filter((entry) => entry !== null),
  )
  const scans = entries.flatMap((entry) => entry.tracking_details ?? [])
  if (scans.length === 0) return null
  const events = tidyEvents(scans.flatMap(toEvents))
  if (events.length === 0 || events.length > MOST_EVENTS) throw new SourceError('source_unreadable')

  const booking = entries[0]?.booking_details
  return {
    articleNumber: number,
    itemType: /^SP_/i.test(booking?.article_type ?? '') ? 'speed' : undefined,
    status: readHistory(events).status,
    bookedAt: booking?.booked_at ?? '',
    deliveryOffice: booking?.delivery_location ?? '',
    events,
  }
}
