import type { Status } from './record'

/** `Handed over` is a delivery that does not say to whom: the addressee, or on a return the sender. */
export type Stage = Status | 'Handed over'

/** An event's text is the source's own, then its remarks, each after this mark. */
export const REMARK_MARK = ' — '
/** The remark that carries the source's return flag, so that the events alone give the status. */
export const RETURN_REMARK = 'On its way back to the sender'

// In the order of a journey, which also orders events that share a second. The stages are model-labelled.
const KNOWN_TEXTS: [RegExp, Stage][] = [
  [/^pickup request raised$/, 'Awaiting pickup'],
  [/^pickup assigned$/, 'Awaiting pickup'],
  [/^item pickup cancelled$/, 'Cancelled'],
  [/^item (?:booked|picked ?up|inducted)$/, 'Booked'],
  [/^bag received(?: for forwarding)?$/, 'In transit'],
  [/^bag opened$/, 'In transit'],
  [
    /^item received(?: at destination)?$|^receive item at (?:office of exchange|delivery office)\(inb\)$/,
    'In transit',
  ],
  [/^(?:item|missent ?-) ?redirected(?: to .*)?$/, 'In transit'],
  [/^item invoiced to b\.?o\.?$/, 'In transit'],
  [/^item bagged(?: for .*)?$/, 'In transit'],
  [/^bag closed?$/, 'In transit'],
  [/^(?:item|bag) d[ie]spatch(?:ed)?(?: to .*)?$/, 'In transit'],
  [/^(?:(?:item |taken )?out for delivery|item invoiced)$/, 'Out for delivery'],
  [/^(?:item )?not delivered\b|^item delivery attempted\b/, 'Delivery attempted'],
  [/^(?:item (?:kept )?on ?hold|kept in deposit|unclaimed)$/, 'On hold'],
  [/^item delivered\W+(?:to\W+)?addressee\b/, 'Delivered'],
  [/^item returned(?: to sender)?$/, 'Returning'],
  [/^item delivered\W+(?:to\W+)?sender\b/, 'Returned'],
  [/^item delivered(?:$| to\b| ?\[)|^item delivery confirmed$|^deliver item\(inb\)$/, 'Handed over'],
]

export interface EventMeaning {
  /** The source's text without remarks, in one spelling. */
  words: string
  /** Undefined for a text never seen before. */
  stage: Stage | undefined
  journeyRank: number
  returning: boolean
}

export function meaningOf(eventText: string): EventMeaning {
  const [text = '', ...remarks] = eventText.split(REMARK_MARK)
  const words = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/ ?\( ?/g, '(')
    .replace(/ \)/g, ')')
    .trim()
  const journeyRank = KNOWN_TEXTS.findIndex(([pattern]) => pattern.test(words))
  return {
    words,
    stage: KNOWN_TEXTS[journeyRank]?.[1],
    journeyRank,
    returning: remarks.includes(RETURN_REMARK),
  }
}
