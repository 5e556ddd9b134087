import { dayInWords } from '@/src/lib/dates/day'
import { grouped, hundredths, money } from '@/src/lib/numbers/money'
import type { PostageQuote, PriceLine, Replacement } from './quote'

export const gramsInWords = (grams: number): string => `${grouped(grams)} g`

/** "₹59.00", or "₹63.00 to 500 km, ₹68.00 beyond". */
export const tariffText = ({ prices }: PriceLine): string =>
  prices.map(({ tariff, part }) => (part ? `${money(tariff)} ${part}` : money(tariff))).join(', ')

export function gstText({ prices }: PriceLine): string | undefined {
  const totals = prices.flatMap(({ withGst }) => (withGst === undefined ? [] : [money(withGst)]))
  return totals.length > 0 ? `about ${totals.join(' or ')} with GST` : undefined
}

export const refusalText = ({ limitG }: PostageQuote): string => `Not accepted above ${gramsInWords(limitG)}`

function replacementText({ name, range, selection, onlyFor }: Replacement): string {
  if (!range) return `${name} (not at this weight)`
  const [least, most] = range
  const price = least === most ? money(least) : `${money(least)} to ${money(most)}`
  return `${name}${selection ? ` (${selection.option.label})` : ''} at ${price}${onlyFor ? ` for ${onlyFor}` : ''}`
}

/** When an earlier product ended, and what the same item costs today. */
export function endingText({ product, replacements }: PostageQuote): string | undefined {
  if (!product.ended) return undefined
  const today = replacements.length > 0 ? ` Now: ${replacements.map(replacementText).join(', or ')}.` : ''
  return `Ended ${dayInWords(product.ended.on)}.${today}`
}

/** What a sender should know before relying on the figure. */
export function noteText({ product, goesAs, lines }: PostageQuote): string | undefined {
  if (lines.length === 0) return undefined
  const { note, registrationFee } = goesAs ?? product
  const sentences = [
    goesAs && product.maxWeightG && `Above ${gramsInWords(product.maxWeightG)} it goes as ${goesAs.name}.`,
    note,
    registrationFee && `Registration adds ${money(hundredths(registrationFee))}.`,
  ]
  return sentences.filter(Boolean).join(' ') || undefined
}

export const headingText = (grams: number): string => `Tariffs for ${gramsInWords(grams)}, before GST`

/** What a screen reader says at each key: the answer if there is just one, never the whole table. */
export function spokenText(quotes: PostageQuote[], grams: number): string {
  const [quote] = quotes
  if (!quote || quotes.length > 1 || quote.lines.length > 1) return headingText(grams)
  const [line] = quote.lines
  const name = quote.product.ended ? `${quote.product.name}, no longer sold` : quote.product.name
  return `${name}, ${gramsInWords(grams)}: ${line ? tariffText(line) : refusalText(quote)}`
}
