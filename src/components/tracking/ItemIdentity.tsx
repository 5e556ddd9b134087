import Check from 'lucide-react-native/icons/check'
import Copy from 'lucide-react-native/icons/copy'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Announcement } from '@/src/components/ui/Announcement'
import { Glyph } from '@/src/components/ui/Glyph'
import { Text } from '@/src/components/ui/Text'
import { Touchable } from '@/src/components/ui/Touchable'
import { useCopy } from '@/src/hooks/useCopy'
import { ITEM_TYPE_NAMES } from '@/src/lib/tracking/itemTypes'
import type { TrackedItem } from '@/src/lib/tracking/trackedItem'
import { space } from '@/src/theme/metrics'

const COPY_NOTES = { copied: 'Number copied', failed: 'The number could not be copied' }

export function ItemIdentity({ item }: { item: TrackedItem }): ReactNode {
  const { outcome, copy } = useCopy()
  return (
    <View>
      {item.label ? <Text variant="lead">{item.label}</Text> : null}
      <Touchable
        aria-label={`Copy ${item.articleNumber}`}
        onPress={() => copy(item.articleNumber)}
        style={styles.line}
      >
        <View style={styles.words}>
          <Text variant={item.label ? 'strong' : 'lead'} mostScale={1.5}>
            {item.articleNumber}
          </Text>
          <Text ink="muted">{ITEM_TYPE_NAMES[item.itemType]}</Text>
        </View>
        {outcome === 'copied' ? <Glyph icon={Check} ink="success" /> : <Glyph icon={Copy} ink="accent" />}
      </Touchable>
      {outcome && (
        <Announcement message={COPY_NOTES[outcome]}>
          <Text variant="caption" ink={outcome === 'copied' ? 'success' : 'danger'}>
            {COPY_NOTES[outcome]}
          </Text>
        </Announcement>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingRight: space.md },
  words: { flex: 1 },
})
