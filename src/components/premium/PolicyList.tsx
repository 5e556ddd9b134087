import type { ReactNode } from 'react'
import { BelowTheFold } from '@/src/components/ui/BelowTheFold'
import { Announcement } from '@/src/components/ui/Announcement'
import { Banner } from '@/src/components/ui/Banner'
import { RowGroup } from '@/src/components/ui/Card'
import { Row } from '@/src/components/ui/Row'
import { Section } from '@/src/components/ui/Section'
import { Text } from '@/src/components/ui/Text'
import { wholeRupees } from '@/src/lib/numbers/money'
import type { PremiumQuote } from '@/src/lib/premium/quote'
import { PERIODS, type Frequency } from '@/src/lib/rates/periods'
import { PolicyCard } from './PolicyCard'

const CARDS_IN_VIEW = 2

interface Props extends PremiumQuote {
  sum?: number
  frequency: Frequency
}

export function PolicyList({ offers, refusals, sum, frequency }: Props): ReactNode {
  const reasons = (
    <RowGroup>
      {refusals.map(({ names, reason }) => (
        <Row key={reason} label={names.join(', ')} detail={reason} />
      ))}
    </RowGroup>
  )
  if (offers.length === 0 || sum === undefined) {
    return (
      <>
        <Banner tone="warning" title="No policy matches these inputs" />
        {reasons}
      </>
    )
  }

  const cards = offers.map((offer) => <PolicyCard key={offer.policy.code} {...offer} frequency={frequency} />)
  const count = offers.length === 1 ? '1 policy' : `${offers.length} policies`
  const summary = `${count} for ${wholeRupees(sum)}, paid ${PERIODS[frequency].label.toLowerCase()}`
  return (
    <>
      <Announcement message={summary}>
        <Text variant="strong">{summary}</Text>
      </Announcement>
      {cards.slice(0, CARDS_IN_VIEW)}
      <BelowTheFold>
        {cards.slice(CARDS_IN_VIEW)}
        {refusals.length > 0 && <Section title="Not shown">{reasons}</Section>}
      </BelowTheFold>
    </>
  )
}
