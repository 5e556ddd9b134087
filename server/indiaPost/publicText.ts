import { meaningOf, REMARK_MARK, RETURN_REMARK } from '@/src/lib/tracking/eventText'
import { MOST_EVENT_CHARACTERS } from '@/src/lib/tracking/record'

// What may follow a word of delivery without naming anyone.
const ROLE = String.raw`\s*[([]\s*(?:to:?\s*)?(?:addressee|sender|inb)\s*[)\]]| to (?:addressee|sender)\b`
const DELIVERY = new RegExp(
  String.raw`^(?:(?:item |article )?(?:delivered|delivery confirmed)|deliver item)\b(?:${ROLE})?`,
  'i',
)
/** How a name is brought in after a delivery. Other words there make a text never seen before. */
const NAME_FOLLOWS = /^\s*(?:$|to\b|[[(:-])/i
const NAME_IN_OTHER_TEXT =
  /\s*[[(]\s*to\s*:.*|(?<=\b(?:delivered|paid|handed over|given)) to\b.*|(?<=\b(?:received|signed)) by\b.*/i

function withoutName(text: string): string {
  const delivery = DELIVERY.exec(text)?.[0]
  if (!delivery) return text.replace(NAME_IN_OTHER_TEXT, '')
  const sameMeaning = NAME_FOLLOWS.test(text.slice(delivery.length)) || meaningOf(text).stage
  // The dots keep an unknown text from turning into a known one.
  return sameMeaning ? delivery : `${delivery} …`
}

/** An event's text as anyone may see it: no recipient's name, then its remark and its return flag. */
export function publicEventText(event: string, remark: string, returning: boolean): string {
  const text = withoutName(event)
  // A delivery's remark can be a bare name, which no pattern could tell from other words.
  const mayBeDelivery = DELIVERY.test(event) || (!meaningOf(text).stage && /deliver|paid|handed/i.test(event))
  const said = remark && !mayBeDelivery ? text + REMARK_MARK + withoutName(remark) : text
  const flag = returning ? REMARK_MARK + RETURN_REMARK : ''
  return said.slice(0, MOST_EVENT_CHARACTERS - flag.length) + flag
}
