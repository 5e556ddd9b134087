import Pencil from 'lucide-react-native/icons/pencil'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useState, type ReactElement, type ReactNode } from 'react'
import { RefreshControl, StyleSheet } from 'react-native'
import Animated, { LinearTransition, SlideOutLeft } from 'react-native-reanimated'
import { Button } from '@/src/components/ui/Button'
import { Sheet } from '@/src/components/ui/Sheet'
import { Text } from '@/src/components/ui/Text'
import { MOST_SAVED_ITEMS, type SavedItem } from '@/src/lib/tracking/trackedItem'
import { column, space } from '@/src/theme/metrics'
import { RenameSheet } from './LabelSheet'
import { SavedRow } from './SavedRow'
import { nameOf } from './SavedSummary'

interface Props {
  items: SavedItem[]
  header: ReactElement
  refreshing: boolean
  onRefresh: () => void
  onDelete: (item: SavedItem) => Promise<boolean>
}

const SLIDE_OUT = SlideOutLeft.duration(180)
const CLOSE_THE_GAP = LinearTransition.duration(180)

export function SavedList({ items, header, refreshing, onRefresh, onDelete }: Props): ReactNode {
  const [menuFor, setMenuFor] = useState<SavedItem>()
  const [renaming, setRenaming] = useState<SavedItem>()

  function pick(action: (item: SavedItem) => unknown): void {
    if (menuFor) action(menuFor)
    setMenuFor(undefined)
  }

  return (
    <>
      <Animated.FlatList
        itemLayoutAnimation={CLOSE_THE_GAP}
        data={items}
        keyExtractor={(item) => item.articleNumber}
        renderItem={({ item }) => (
          <Animated.View exiting={SLIDE_OUT}>
            <SavedRow item={item} onDelete={onDelete} onRename={setRenaming} onMore={setMenuFor} />
          </Animated.View>
        )}
        skipEnteringExitingAnimations
        initialNumToRender={6}
        maxToRenderPerBatch={4}
        windowSize={5}
        refreshControl={<RefreshControl refreshing={refreshing} onRefresh={onRefresh} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListFooterComponent={
          <Text variant="caption" ink="muted" style={styles.help}>
            {items.length} of {MOST_SAVED_ITEMS} saved. Swipe left to delete. Hold to rename.
          </Text>
        }
      />
      {menuFor && (
        <Sheet title={nameOf(menuFor)} onClose={() => setMenuFor(undefined)}>
          <Button kind="soft" icon={Pencil} label="Rename" onPress={() => pick(setRenaming)} />
          <Button kind="danger" icon={Trash2} label="Delete" onPress={() => pick(onDelete)} />
        </Sheet>
      )}
      {renaming && <RenameSheet item={renaming} onClose={() => setRenaming(undefined)} />}
    </>
  )
}

const styles = StyleSheet.create({
  list: { ...column, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: 40, gap: 10 },
  help: { textAlign: 'center' },
})
