import { meaningOf, type EventMeaning } from './eventText'
import type { Status, TrackingEvent } from './record'

const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b))

/** Events newest first and without repeats. The order in which they came makes no difference. */
export function tidyEvents(events: readonly TrackingEvent[]): TrackingEvent[] {
  const sorted = events
    .map((event) => {
      const { words, journeyRank, returning } = meaningOf(event.eventText)
      const time = Date.parse(event.at)
      const identity = `${time}|${words}|${event.office.toLowerCase()}`
      return { event, time, journeyRank, returning, identity }
    })
    .sort(
      (a, b) =>
        b.time - a.time ||
        b.journeyRank - a.journeyRank ||
        compareText(a.identity, b.identity) ||
        // Of one event's repeats, the one that says most comes first and is kept.
        Number(b.returning) - Number(a.returning) ||
        b.event.eventText.length - a.event.eventText.length ||
        compareText(JSON.stringify(a.event), JSON.stringify(b.event)),
    )
  return sorted
    .filter((entry, index) => entry.identity !== sorted[index - 1]?.identity)
    .map(({ event }) => event)
}

const BEFORE_TRANSIT: (Status | undefined)[] = [undefined, 'Awaiting pickup', 'Cancelled', 'Booked']

/** The status that an event sets, or undefined if it leaves the current one as it is. */
function statusSetBy({ stage, returning }: EventMeaning, current: Status | undefined): Status | undefined {
  const onReturn = current === 'Returning' || current === 'Returned'
  if (stage === 'Delivered' || stage === 'Returned') return stage === current ? undefined : stage
  if (stage === 'Handed over') {
    const ending = onReturn || returning ? 'Returned' : 'Delivered'
    return ending === current ? undefined : ending
  }
  if (onReturn) return undefined
  if (stage === 'Returning' || returning) return 'Returning'
  if (current === 'Delivered') return undefined
  return BEFORE_TRANSIT.includes(stage) && !BEFORE_TRANSIT.includes(current) ? undefined : stage
}

/** Reads a whole history, given newest first. An item with only unknown texts has at least been booked. */
export function readHistory(events: readonly TrackingEvent[]): { status: Status; setBy?: TrackingEvent } {
  let status: Status | undefined
  let setBy = events[events.length - 1]
  for (const event of [...events].reverse()) {
    const next = statusSetBy(meaningOf(event.eventText), status)
    if (next) [status, setBy] = [next, event]
  }
  return { status: status ?? 'Booked', setBy }
}

/** The event behind a status. A newer backend may know texts that this app does not; then it is the newest. */
export function eventBehind(status: Status, events: readonly TrackingEvent[]): TrackingEvent | undefined {
  const history = readHistory(events)
  return history.status === status ? history.setBy : events[0]
}

export const isFinished = (status: Status | undefined): boolean =>
  status === 'Delivered' || status === 'Returned' || status === 'Cancelled'
