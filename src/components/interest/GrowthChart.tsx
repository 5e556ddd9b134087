import { Fragment, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'
import { Card } from '@/src/components/ui/Card'
import { Section } from '@/src/components/ui/Section'
import { Text } from '@/src/components/ui/Text'
import { spanInWords } from '@/src/lib/dates/day'
import type { Standing } from '@/src/lib/interest/projection'
import { money } from '@/src/lib/numbers/money'
import { space } from '@/src/theme/metrics'
import { useColors } from '@/src/theme/theme'

const HEIGHT = 120
const WIDTH = 300
const WIDEST_BAR = 44
// The gap tells the two parts of a bar apart without their colours.
const GAP = 2
const MOST_NUMBERED_BARS = 5

function Key({ color, label }: { color: string; label: string }): ReactNode {
  return (
    <View style={styles.key}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="caption" style={styles.shrink}>
        {label}
      </Text>
    </View>
  )
}

/** A bar for each year: what has been deposited by then, with the interest so far on top. */
export function GrowthChart({ byYear, reinvested }: { byYear: Standing[]; reinvested: boolean }): ReactNode {
  const colors = useColors()
  const scale = (HEIGHT - GAP) / Math.max(...byYear.map(({ total }) => total))
  const slot = WIDTH / byYear.length
  const width = Math.min(slot * 0.72, WIDEST_BAR)
  const ends = byYear.filter((_, index) => index === 0 || index === byYear.length - 1)
  const numbered = byYear.length <= MOST_NUMBERED_BARS
  const description = ends
    .map(
      ({ month, deposited, interest }) =>
        `After ${spanInWords(month)}: ${money(deposited)} deposited, ${money(interest)} interest.`,
    )
    .join(' ')

  return (
    <Section title={reinvested ? 'By year, if reinvested' : 'By year'}>
      <Card accessible role="img" aria-label={`Chart. ${description}`}>
        <View style={styles.plot}>
          <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
            {byYear.map(({ month, deposited, interest, total }, index) => {
              const bar = { x: slot * (index + 0.5) - width / 2, width, rx: 2 }
              return (
                <Fragment key={month}>
                  <Rect
                    {...bar}
                    y={HEIGHT - GAP - total * scale}
                    height={interest * scale}
                    fill={colors.success}
                  />
                  <Rect
                    {...bar}
                    y={HEIGHT - deposited * scale}
                    height={deposited * scale}
                    fill={colors.accent}
                  />
                </Fragment>
              )
            })}
          </Svg>
          <View style={[styles.axis, numbered ? styles.underBars : styles.atEnds]}>
            {(numbered ? byYear : ends).map(({ month }) => (
              <Text key={month} variant="caption" ink="muted" style={styles.shrink}>
                {numbered ? Math.ceil(month / 12) : spanInWords(month)}
              </Text>
            ))}
          </View>
        </View>
        <View style={styles.keys}>
          <Key color={colors.accent} label="Deposits (below)" />
          <Key color={colors.success} label="Interest (above)" />
        </View>
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({
  plot: { gap: space.xs },
  axis: { flexDirection: 'row' },
  underBars: { justifyContent: 'space-around' },
  atEnds: { justifyContent: 'space-between', gap: space.lg },
  keys: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  swatch: { width: 12, height: 12, borderRadius: 3 },
  shrink: { flexShrink: 1 },
})
