import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { space } from '@/src/theme/metrics'
import { PlainView } from './Plain'
import { Heading } from './Text'

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <PlainView style={styles.section}>
      <Heading variant="overline" ink="muted">
        {title}
      </Heading>
      {children}
    </PlainView>
  )
}

const styles = StyleSheet.create({ section: { gap: space.sm } })
