import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import type { Tone } from '@/src/theme/colors'
import { space } from '@/src/theme/metrics'
import { useColors } from '@/src/theme/theme'
import { Announcement } from './Announcement'
import { GlyphSquare } from './Glyph'
import { PlainView } from './Plain'
import { Text } from './Text'

interface Props {
  icon: LucideIcon
  tone?: Tone
  title: string
  /** What to do next. */
  detail?: string
  children?: ReactNode
}

export function EmptyState({ icon, tone = 'accent', title, detail, children }: Props): ReactNode {
  return (
    <PlainView style={styles.state}>
      <GlyphSquare icon={icon} tone={tone} size={60} />
      <Announcement message={title} style={styles.words}>
        <Text variant="heading" style={styles.centred}>
          {title}
        </Text>
        {detail ? (
          <Text ink="muted" style={styles.centred}>
            {detail}
          </Text>
        ) : null}
      </Announcement>
      {children ? <PlainView style={styles.actions}>{children}</PlainView> : null}
    </PlainView>
  )
}

export function Waiting({ message }: { message: string }): ReactNode {
  return (
    <Announcement message={message} style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={useColors().accent} />
      <Text ink="muted" style={styles.centred}>
        {message}
      </Text>
    </Announcement>
  )
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.lg, paddingVertical: 32, paddingHorizontal: space.lg },
  words: { gap: space.xs, maxWidth: '100%' },
  centred: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: space.sm },
})
