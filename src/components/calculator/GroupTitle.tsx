import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Heading, Text } from '@/src/components/ui/Text'
import { space } from '@/src/theme/metrics'

interface Props {
  title: string
  level: 2 | 3
  lines: (string | undefined)[]
}

/** The first row of a RowGroup that is all about one product or policy. */
export function GroupTitle({ title, level, lines }: Props): ReactNode {
  return (
    <View style={styles.title}>
      <Heading level={level}>{title}</Heading>
      {lines.filter(Boolean).map((line, index) => (
        <Text key={index} variant="caption" ink="muted">
          {line}
        </Text>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ title: { paddingVertical: space.md, gap: 2 } })
