import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '@/src/components/ui/Text'
import type { Status } from '@/src/lib/tracking/record'
import { useColors } from '@/src/theme/theme'
import { useLargeText } from '@/src/theme/largeText'
import { STATUS_LOOKS } from './statusLooks'

export function ProgressStrip({ status }: { status: Status }): ReactNode {
  const colors = useColors()
  const largeText = useLargeText()
  const { steps, reached, tone } = STATUS_LOOKS[status]
  const summary = reached > 0 ? `Step ${reached} of ${steps.length}` : 'Not on its way'
  return (
    <View accessible role="img" aria-label={summary} style={styles.strip}>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.bar, { backgroundColor: index < reached ? colors[tone] : colors.border }]} />
          {!largeText && (
            <Text variant="tag" ink={index === reached - 1 ? tone : 'muted'} style={styles.name}>
              {step}
            </Text>
          )}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 3 },
  step: { flex: 1, gap: 6 },
  bar: { height: 6, borderRadius: 3 },
  name: { textAlign: 'center' },
})
