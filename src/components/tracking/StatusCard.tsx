import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Announcement } from '@/src/components/ui/Announcement'
import { Card } from '@/src/components/ui/Card'
import { GlyphSquare } from '@/src/components/ui/Glyph'
import { Text } from '@/src/components/ui/Text'
import { indianDateTime } from '@/src/lib/text/indianTime'
import { eventBehind } from '@/src/lib/tracking/history'
import type { Status } from '@/src/lib/tracking/record'
import type { TrackedItem } from '@/src/lib/tracking/trackedItem'
import { space } from '@/src/theme/metrics'
import { useLargeText } from '@/src/theme/largeText'
import { ProgressStrip } from './ProgressStrip'
import { STATUS_LOOKS } from './statusLooks'

function Office({ label, name }: { label: string; name: string }): ReactNode {
  if (!name) return null
  return (
    <View accessible style={styles.office}>
      <Text variant="overline" ink="muted">
        {label}
      </Text>
      <Text variant="strong">{name}</Text>
    </View>
  )
}

export function StatusCard({ item, status }: { item: TrackedItem; status: Status }): ReactNode {
  const { tone, icon, meaning } = STATUS_LOOKS[status]
  const largeText = useLargeText()
  const event = eventBehind(status, item.events)
  return (
    <Card>
      <View style={styles.headline}>
        {!largeText && <GlyphSquare icon={icon} tone={tone} size={52} />}
        <Announcement message={status} style={styles.words}>
          <Text testID="status" variant={largeText ? 'title' : 'display'} ink={tone}>
            {status}
          </Text>
          {event && (
            <Text variant="caption" ink="muted">
              {indianDateTime(event.at)}
            </Text>
          )}
        </Announcement>
      </View>
      <Text>{meaning}</Text>
      <ProgressStrip status={status} />
      {item.bookedAt || item.deliveryOffice ? (
        <View style={largeText ? styles.stacked : styles.offices}>
          <Office label="Booked at" name={item.bookedAt} />
          <Office label="Delivery office" name={item.deliveryOffice} />
        </View>
      ) : null}
    </Card>
  )
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  offices: { flexDirection: 'row', gap: space.md },
  stacked: { gap: space.md },
  office: { flexGrow: 1, flexShrink: 1 },
})
