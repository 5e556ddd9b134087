import type { ReactNode } from 'react'
import { BelowTheFold } from '@/src/components/ui/BelowTheFold'
import { Announcement } from '@/src/components/ui/Announcement'
import { RowGroup } from '@/src/components/ui/Card'
import { Section } from '@/src/components/ui/Section'
import { Text } from '@/src/components/ui/Text'
import type { PostageQuote } from '@/src/lib/postage/quote'
import type { Product } from '@/src/lib/postage/schema'
import { headingText, spokenText } from '@/src/lib/postage/wording'
import { TariffCard, TariffRow, type OnPick } from './ProductTariff'

export const SECTIONS = [
  { title: 'Sold today', holds: ({ ended }: Product) => !ended },
  {
    title: 'Earlier tariffs',
    holds: ({ ended }: Product) => Boolean(ended),
    warning: 'No longer sold at these prices.',
  },
]

interface Props {
  grams: number
  quotes: PostageQuote[]
  onPick: OnPick
}

export function TariffList({ grams, quotes, onPick }: Props): ReactNode {
  const [first, ...others] = SECTIONS.flatMap(({ title, holds, warning }) => {
    const held = quotes.filter(({ product }) => holds(product))
    if (held.length === 0) return []
    const cards = held.filter(({ lines }) => lines.some(({ label }) => label))
    const rows = held.filter((quote) => !cards.includes(quote))
    return (
      <Section key={title} title={title}>
        {warning ? <Text ink="warning">{warning}</Text> : null}
        {cards.map((quote) => (
          <TariffCard key={quote.product.code} quote={quote} />
        ))}
        {rows.length > 0 && (
          <RowGroup>
            {rows.map((quote) => (
              <TariffRow key={quote.product.code} quote={quote} alone={quotes.length === 1} onPick={onPick} />
            ))}
          </RowGroup>
        )}
      </Section>
    )
  })
  return (
    <>
      <Announcement message={spokenText(quotes, grams)}>
        <Text variant="strong">{headingText(grams)}</Text>
      </Announcement>
      {first}
      <BelowTheFold>{others}</BelowTheFold>
    </>
  )
}
