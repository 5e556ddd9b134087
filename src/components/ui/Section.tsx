import type { ReactNode } from 'react'
import { View } from 'react-native'
import { space } from '@/src/theme/metrics'
import { Heading } from './Text'

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={{ gap: space.sm }}>
      <Heading variant="overline" ink="muted">
        {title}
      </Heading>
      {children}
    </View>
  )
}
