import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Announcement } from '@/src/components/ui/Announcement'
import { RowGroup } from '@/src/components/ui/Card'
import { Row } from '@/src/components/ui/Row'
import { Heading, Text } from '@/src/components/ui/Text'
import { dayInWords } from '@/src/lib/dates/day'
import type { Projection } from '@/src/lib/interest/projection'
import type { SavingsScheme } from '@/src/lib/interest/schema'
import { methodText, outcomesOf, type Outcome } from '@/src/lib/interest/wording'
import { space } from '@/src/theme/metrics'

// A figure that broke across lines would be misread, and at this size it is already large.
const mostScaleFor = (figure: string): number => (figure.length <= '₹99,99,999.00'.length ? 1.25 : 1)

function OutcomeCard({ title, figure, caption, rows }: Outcome): ReactNode {
  return (
    <View role="group" aria-label={title}>
      <RowGroup>
        <View style={styles.lead}>
          <Heading variant="overline" ink="muted">
            {title}
          </Heading>
          <Text variant="figure" ink="success" mostScale={mostScaleFor(figure)}>
            {figure}
          </Text>
          <Text variant="caption">{caption}</Text>
        </View>
        {rows.map((row) => (
          <Row key={row.label} {...row} />
        ))}
      </RowGroup>
    </View>
  )
}

export function Outcomes({
  scheme,
  projection,
}: {
  scheme: SavingsScheme
  projection: Projection
}): ReactNode {
  const outcomes = outcomesOf(scheme, projection)
  return (
    <Announcement
      message={outcomes.map(({ title, figure, caption }) => `${title} ${figure}. ${caption}.`).join(' ')}
      style={styles.cards}
    >
      {outcomes.map((outcome) => (
        <OutcomeCard key={outcome.title} {...outcome} />
      ))}
      <RowGroup>
        <Row label="Rate used" detail={methodText(scheme)} value={`${projection.annualRate}% a year`} />
        <Row label="Maturity date" detail="If opened today" value={dayInWords(projection.maturesOn)} />
      </RowGroup>
      {scheme.note ? <Text variant="caption">{scheme.note}</Text> : null}
    </Announcement>
  )
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  lead: { paddingVertical: space.lg, gap: 2 },
})
