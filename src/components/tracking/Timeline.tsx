import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { Card } from '@/src/components/ui/Card'
import { Section } from '@/src/components/ui/Section'
import { Heading, Text } from '@/src/components/ui/Text'
import { formatInIndia } from '@/src/lib/text/indianTime'
import { REMARK_MARK } from '@/src/lib/tracking/eventText'
import type { TrackingEvent } from '@/src/lib/tracking/record'
import { space } from '@/src/theme/metrics'
import { themedStyles } from '@/src/theme/theme'

function groupByDay(events: TrackingEvent[]): [string, TrackingEvent[]][] {
  const days = new Map<string, TrackingEvent[]>()
  for (const event of events) {
    const day = formatInIndia(event.at, 'EEE, d MMM yyyy')
    days.set(day, [...(days.get(day) ?? []), event])
  }
  return [...days]
}

function whenAndWhere({ at, office, location = '' }: TrackingEvent): string {
  const parts = [formatInIndia(at, 'h:mm aaa'), office, office.includes(location) ? '' : location]
  return parts.filter(Boolean).join(' · ')
}

function Entry({ event, newest }: { event: TrackingEvent; newest: boolean }): ReactNode {
  const styles = useStyles()
  const [text, ...remarks] = event.eventText.split(REMARK_MARK)
  return (
    <View accessible role="listitem" testID="event" style={styles.event}>
      <View style={[styles.dot, newest && styles.newest]} />
      <Text>{text}</Text>
      {remarks.length > 0 && <Text variant="caption">Note: {remarks.join('. ')}</Text>}
      <Text variant="caption" ink="muted">
        {whenAndWhere(event)}
      </Text>
    </View>
  )
}

export const Timeline = memo(function Timeline({ events }: { events: TrackingEvent[] }): ReactNode {
  const styles = useStyles()
  return (
    <Section title="History, in Indian time (IST)">
      <Card>
        {groupByDay(events).map(([day, eventsOfDay]) => (
          <View key={day} style={styles.day}>
            <Heading level={3} variant="strong">
              {day}
            </Heading>
            <View role="list">
              {eventsOfDay.map((event, index) => (
                <Entry key={index} event={event} newest={event === events[0]} />
              ))}
            </View>
          </View>
        ))}
      </Card>
    </Section>
  )
})

const useStyles = themedStyles((colors) => ({
  day: { gap: space.xs },
  event: {
    marginLeft: 5,
    paddingLeft: space.lg,
    paddingVertical: 6,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
  dot: {
    position: 'absolute',
    left: -6,
    top: 11,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.outline,
  },
  newest: { backgroundColor: colors.accent },
}))
