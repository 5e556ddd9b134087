import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Announcement } from '@/src/components/ui/Announcement'
import { Button, GlyphButton } from '@/src/components/ui/Button'
import { Text } from '@/src/components/ui/Text'
import type { UndoableDelete } from '@/src/hooks/useUndoableDelete'
import { column, radius, space } from '@/src/theme/metrics'
import { themedStyles } from '@/src/theme/theme'
import { nameOf } from './SavedSummary'

const FAILURES = { delete: 'The item could not be deleted', undo: 'The item could not be brought back' }

export function UndoBar({ deletion }: { deletion: UndoableDelete }): ReactNode {
  const styles = useStyles()
  const { deleted, failed, undo, dismiss } = deletion
  const message = failed ? FAILURES[failed] : deleted && `Deleted ${nameOf(deleted)}`
  if (!message) return null
  return (
    <View style={styles.dock}>
      <View style={styles.bar}>
        <Announcement message={message} urgent={Boolean(failed)} style={styles.words}>
          <Text ink={failed ? 'danger' : 'text'} numberOfLines={3}>
            {message}
          </Text>
        </Announcement>
        {deleted && failed !== 'delete' && <Button kind="plain" label="Undo" onPress={undo} />}
        <GlyphButton label="Dismiss" icon={X} ink="muted" onPress={dismiss} />
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  // The bottom gap clears the raised Track button.
  dock: { ...column, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: radius.field,
    backgroundColor: colors.tint.accent,
  },
  words: { flex: 1 },
}))
