import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { memo, useRef, type ReactNode } from 'react'
import { View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { GlyphButton } from '@/src/components/ui/Button'
import { Card } from '@/src/components/ui/Card'
import { Glyph } from '@/src/components/ui/Glyph'
import { Text } from '@/src/components/ui/Text'
import { Touchable } from '@/src/components/ui/Touchable'
import { useIsPainted } from '@/src/hooks/useIsPainted'
import { indianDateTime } from '@/src/lib/text/indianTime'
import type { SavedItem } from '@/src/lib/tracking/trackedItem'
import { radius, space } from '@/src/theme/metrics'
import { themedStyles } from '@/src/theme/theme'
import { nameOf, openItem, SavedName, StatusBadges } from './SavedSummary'

interface Props {
  item: SavedItem
  /** Resolves to false if the item could not be deleted. */
  onDelete: (item: SavedItem) => Promise<boolean>
  onRename: (item: SavedItem) => void
  onMore: (item: SavedItem) => void
}

const SWIPE_TO_DELETE_DISTANCE = 90

export const SavedRow = memo(function SavedRow({ item, onDelete, onRename, onMore }: Props): ReactNode {
  const styles = useStyles()
  const row = useRef<SwipeableMethods>(null)
  // In a browser, the end of a mouse drag also counts as a press.
  const dragged = useRef(false)
  const card = (
    <Card style={styles.card}>
      <Touchable
        testID="saved-item"
        onPress={() => dragged.current || openItem(item)}
        onLongPress={() => dragged.current || onRename(item)}
        style={styles.body}
      >
        <View style={styles.besideMore}>
          <SavedName item={item} />
        </View>
        <StatusBadges item={item} />
        {item.lastCheckedAt && (
          <Text variant="caption" ink="muted">
            Last checked {indianDateTime(item.lastCheckedAt)}
          </Text>
        )}
      </Touchable>
      <View style={styles.more}>
        <GlyphButton
          label={`Rename or delete ${nameOf(item)}`}
          icon={EllipsisVertical}
          ink="muted"
          onPress={() => dragged.current || onMore(item)}
        />
      </View>
    </Card>
  )
  // The gestures cost more than the card itself, so they join just after it is drawn.
  if (!useIsPainted()) return card
  return (
    <Swipeable
      ref={row}
      rightThreshold={SWIPE_TO_DELETE_DISTANCE}
      overshootRight={false}
      containerStyle={styles.rounded}
      onSwipeableOpenStartDrag={() => (dragged.current = true)}
      onSwipeableClose={() => (dragged.current = false)}
      onSwipeableOpen={async () => (await onDelete(item)) || row.current?.close()}
      renderRightActions={() => (
        <View style={styles.behind}>
          <Glyph icon={Trash2} ink="inverse" size={24} />
        </View>
      )}
    >
      {card}
    </Swipeable>
  )
})

const useStyles = themedStyles((colors) => ({
  rounded: { borderRadius: radius.card },
  // As wide as the row, so that a finished swipe slides the row right out.
  behind: {
    width: '100%',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    backgroundColor: colors.danger,
  },
  card: { padding: 0 },
  body: { gap: 6, padding: space.lg },
  besideMore: { paddingRight: 32 },
  more: { position: 'absolute', top: space.sm, right: space.xs },
}))
