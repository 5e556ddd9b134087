import { Children, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/theme/metrics'
import { useLargeText } from '@/src/theme/largeText'

interface Props {
  /** `flex-end` lines up inputs whose labels differ in height. */
  align?: 'flex-start' | 'flex-end'
  children: ReactNode
}

/** Short inputs on one line, so that the answer starts higher. They stack where there is no room. */
export function SideBySide({ align = 'flex-start', children }: Props): ReactNode {
  const cell = useLargeText() ? styles.whole : styles.half
  return (
    <View style={[styles.line, { alignItems: align }]}>
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.lg },
  half: { flexGrow: 1, flexBasis: 150 },
  whole: { width: '100%' },
})
