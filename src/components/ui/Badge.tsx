import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Tone } from '@/src/theme/colors'
import { useColors } from '@/src/theme/theme'
import { Text } from './Text'

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: useColors().tint[tone] }]}>
      <Text variant="tag" ink={tone}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 4, borderRadius: 12 },
})
