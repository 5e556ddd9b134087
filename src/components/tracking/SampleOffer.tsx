import FlaskConical from 'lucide-react-native/icons/flask-conical'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Banner } from '@/src/components/ui/Banner'
import { RowGroup } from '@/src/components/ui/Card'
import { Text } from '@/src/components/ui/Text'
import { Touchable } from '@/src/components/ui/Touchable'
import { SAMPLE_NUMBERS } from '@/src/lib/tracking/sampleNumbers'
import { space } from '@/src/theme/metrics'

export function SampleBanner({ detail }: { detail: string }): ReactNode {
  return <Banner tone="violet" icon={FlaskConical} title="Sample data" detail={detail} />
}

export function SampleOffer({ onPick }: { onPick: (number: string) => void }): ReactNode {
  return (
    <>
      <SampleBanner detail="Live tracking is off, so only these made-up items can be tracked." />
      <RowGroup>
        {Object.entries(SAMPLE_NUMBERS).map(([name, number]) => (
          <Touchable key={number} onPress={() => onPick(number)} style={styles.sample}>
            <Text variant="strong" ink="accent" style={styles.number}>
              {number}
            </Text>
            <Text variant="caption" ink="muted">
              {name}
            </Text>
          </Touchable>
        ))}
      </RowGroup>
    </>
  )
}

const styles = StyleSheet.create({
  sample: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingVertical: space.md,
  },
  number: { flexShrink: 1 },
})
