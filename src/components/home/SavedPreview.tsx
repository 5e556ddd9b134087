import { router } from 'expo-router'
import Bookmark from 'lucide-react-native/icons/bookmark'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { openItem, SavedName, StatusBadges } from '@/src/components/saved/SavedSummary'
import { RowGroup } from '@/src/components/ui/Card'
import { Glyph, GlyphSquare } from '@/src/components/ui/Glyph'
import { Text } from '@/src/components/ui/Text'
import { Touchable } from '@/src/components/ui/Touchable'
import { useSavedItems } from '@/src/hooks/useSavedItems'
import { space } from '@/src/theme/metrics'

const ITEMS_SHOWN = 3

export function SavedPreview(): ReactNode {
  const items = useSavedItems().data ?? []
  return (
    <RowGroup>
      <Touchable onPress={() => router.navigate('/saved')} style={styles.row}>
        <GlyphSquare icon={Bookmark} tone="accent" />
        <View style={styles.words}>
          <Text variant="strong">Saved Items</Text>
          <Text variant="caption" ink="muted">
            {items.length > 0 ? `${items.length} saved` : 'Items that you save stay on this device'}
          </Text>
        </View>
        <Glyph icon={ChevronRight} ink="muted" />
      </Touchable>
      {items.slice(0, ITEMS_SHOWN).map((item) => (
        <Touchable key={item.articleNumber} onPress={() => openItem(item)} style={[styles.row, styles.item]}>
          <SavedName item={item} />
          <StatusBadges item={item} />
        </Touchable>
      ))}
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.md, paddingVertical: space.md },
  item: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.xs },
  words: { flex: 1 },
})
