import { router } from 'expo-router'
import { memo, type ReactNode } from 'react'
import { Badge } from '@/src/components/ui/Badge'
import { PlainButton, PlainView } from '@/src/components/ui/Plain'
import { Text } from '@/src/components/ui/Text'
import type { OfficeSummary, OfficeType } from '@/src/lib/offices/office'
import { districtLine, TYPE_NAMES } from '@/src/lib/offices/wording'
import type { Tone } from '@/src/theme/colors'
import { space } from '@/src/theme/metrics'
import { themedStyles } from '@/src/theme/theme'
import { useLargeText } from '@/src/theme/largeText'

export const TYPE_TONES: Record<OfficeType, Tone> = { HO: 'violet', SO: 'teal', BO: 'muted' }
const SHORT_TYPE_NAMES: Record<OfficeType, string> = { HO: 'Head', SO: 'Sub', BO: 'Branch' }

interface Props {
  office: OfficeSummary
  distance?: string
  /** Draws a line above it. */
  ruled?: boolean
}

export const OfficeRow = memo(function OfficeRow({ office, distance, ruled }: Props): ReactNode {
  const { id, name, type, pin } = office
  const place = districtLine(office)
  const styles = useStyles()
  const stacked = useLargeText()
  const badge = <Badge tone={TYPE_TONES[type]} label={SHORT_TYPE_NAMES[type]} />
  return (
    <PlainButton
      testID="office-row"
      aria-label={[name, TYPE_NAMES[type], distance, `PIN ${pin}`, place].filter(Boolean).join(', ')}
      onPress={() => router.navigate({ pathname: '/offices/[id]', params: { id } })}
      style={[stacked ? styles.stackedRow : styles.row, ruled && styles.ruled]}
    >
      <PlainView style={stacked ? styles.stackedWords : styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" ink="muted">
          {place ? `${pin} · ${place}` : pin}
        </Text>
      </PlainView>
      {distance ? (
        <PlainView style={stacked ? styles.stackedMarks : styles.marks}>
          <Text variant="strong">{distance}</Text>
          {badge}
        </PlainView>
      ) : (
        badge
      )}
    </PlainButton>
  )
})

const useStyles = themedStyles((colors) => ({
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
  marks: { alignItems: 'flex-end', gap: 2 },
  stackedRow: { alignItems: 'flex-start', gap: space.xs, paddingVertical: space.md },
  stackedWords: { alignSelf: 'stretch' },
  stackedMarks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
}))
