import X from 'lucide-react-native/icons/x'
import { useRef, type ReactNode } from 'react'
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { column, radius, space } from '@/src/theme/metrics'
import { themedStyles } from '@/src/theme/theme'
import { GlyphButton } from './Button'
import { Heading } from './Text'

interface Props {
  title: string
  onClose: () => void
  /** While true, a stray tap outside does not close the sheet, so typed text is not lost. */
  holdsInput?: boolean
  /** Stays in view under the scrolling content. */
  footer?: ReactNode
  children: ReactNode
}

/** A bottom sheet for short questions. It is open while it is rendered. */
export function Sheet({ title, onClose, holdsInput, footer, children }: Props): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  // A long press that opens the sheet ends on its backdrop, which a browser can count as a tap.
  const touchedOutside = useRef(false)
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.xl }]}>
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Heading variant="title" mostScale={1.3} style={styles.title}>
              {title}
            </Heading>
            <GlyphButton label="Close" icon={X} ink="muted" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPressIn={() => (touchedOutside.current = true)}
          onPress={() => touchedOutside.current && !holdsInput && onClose()}
          style={StyleSheet.absoluteFill}
        />
      </KeyboardAvoidingView>
    </Modal>
  )
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    ...column,
    zIndex: 1,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: space.sm,
    paddingTop: space.md,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: 20, paddingTop: space.sm, paddingBottom: 20, gap: space.lg },
}))
