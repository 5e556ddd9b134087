import { router } from 'expo-router'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Badge } from '@/src/components/ui/Badge'
import { Text } from '@/src/components/ui/Text'
import { Touchable } from '@/src/components/ui/Touchable'
import type { OfficeSummary, OfficeType } from '@/src/lib/offices/office'
import { districtLine, TYPE_NAMES } from '@/src/lib/offices/wording'
import type { Tone } from '@/src/theme/colors'
import { space } from '@/src/theme/metrics'
import { useLargeText } from '@/src/theme/typography'

export const TYPE_TONES: Record<OfficeType, Tone> = { HO: 'violet', SO: 'teal', BO: 'muted' }
const SHORT_TYPE_NAMES: Record<OfficeType, string> = { HO: 'Head', SO: 'Sub', BO: 'Branch' }

interface Props {
  office: OfficeSummary
  distance?: string
}

export const OfficeRow = memo(function OfficeRow({ office, distance }: Props): ReactNode {
  const { id, name, type, pin } = office
  const place = districtLine(office)
  const stacked = useLargeText()
  const badge = <Badge tone={TYPE_TONES[type]} label={SHORT_TYPE_NAMES[type]} />
  return (
    <Touchable
      testID="office-row"
      aria-label={[name, TYPE_NAMES[type], distance, `PIN ${pin}`, place].filter(Boolean).join(', ')}
      onPress={() => router.navigate({ pathname: '/offices/[id]', params: { id } })}
      style={stacked ? styles.stackedRow : styles.row}
    >
      <View style={stacked ? styles.stackedWords : styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" ink="muted">
          {place ? `${pin} · ${place}` : pin}
        </Text>
      </View>
      {distance ? (
        <View style={stacked ? styles.stackedMarks : styles.marks}>
          <Text variant="strong">{distance}</Text>
          {badge}
        </View>
      ) : (
        badge
      )}
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
  marks: { alignItems: 'flex-end', gap: 2 },
  stackedRow: { alignItems: 'flex-start', gap: space.xs, paddingVertical: space.md },
  stackedWords: { alignSelf: 'stretch' },
  stackedMarks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
})
