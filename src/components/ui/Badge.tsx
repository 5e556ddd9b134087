import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { Tone } from '@/src/theme/colors'
import { useColors } from '@/src/theme/theme'
import { Text } from './Text'

export const Badge = memo(function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <Text variant="tag" ink={tone} style={[styles.badge, { backgroundColor: useColors().tint[tone] }]}>
      {label}
    </Text>
  )
})

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: 12, overflow: 'hidden' },
})
