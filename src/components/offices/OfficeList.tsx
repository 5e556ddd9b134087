import {
  createContext,
  use,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react'
import {
  Dimensions,
  FlatList,
  Platform,
  StyleSheet,
  type LayoutChangeEvent,
  type ListRenderItem,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native'
import type { OfficeSearch } from '@/src/hooks/useOfficeSearch'
import type { OfficeSummary } from '@/src/lib/offices/office'
import { column, space } from '@/src/theme/metrics'
import { OfficeRow } from './OfficeRow'

// Lower than any row, so that the first rows always overflow the screen and it can be scrolled.
const LEAST_ROW_HEIGHT = 64
const HEIGHT_ABOVE_ROWS = 80

// The top is an item and not a header: a list that was ever empty waits for an idle moment to draw more.
type Item = 'top' | OfficeSummary
const TOP_ALONE: Item[] = ['top']

const TopContext = createContext<ReactNode>(null)
const Top = (): ReactNode => use(TopContext)

const keyOf = (item: Item): string => (item === 'top' ? item : item.id)
const renderItem: ListRenderItem<Item> = ({ item }) =>
  item === 'top' ? <Top /> : <OfficeRow ruled office={item} />

/**
 * The search results, virtualised. The first screenful is the list's first item, fed through a context,
 * and the rest joins once the user scrolls. So a keystroke rewrites a few rows and leaves the list alone.
 */
export function OfficeList({ search, header }: { search: OfficeSearch; header: ReactNode }): ReactNode {
  const { offices, query, showMore } = search
  const list = useRef<FlatList<Item>>(null)
  const shownQuery = useRef(query)
  const [isScrolled, setScrolled] = useState(false)
  // Its own height and not the window's: a keyboard can shrink either one without the other.
  const [height, setHeight] = useState(() => Dimensions.get('window').height)
  const inView = Math.max(2, Math.ceil((height - HEIGHT_ABOVE_ROWS) / LEAST_ROW_HEIGHT))
  const items = useMemo(
    () => (isScrolled ? TOP_ALONE.concat(offices.slice(inView)) : TOP_ALONE),
    [isScrolled, offices, inView],
  )

  const onScroll = useCallback(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    setScrolled(nativeEvent.contentOffset.y > 0)
  }, [])

  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that is behind another has no height.
    if (layout.height > 0) setHeight(layout.height)
  }, [])

  useLayoutEffect(() => {
    if (isScrolled && shownQuery.current !== query)
      list.current?.scrollToOffset({ offset: 0, animated: false })
    shownQuery.current = query
  }, [isScrolled, query])

  const top = (
    <>
      {header}
      {offices.slice(0, inView).map((office, place) => (
        <OfficeRow key={place} ruled={place > 0} office={office} />
      ))}
    </>
  )
  return (
    <TopContext value={top}>
      <FlatList
        ref={list}
        testID="office-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        onScroll={onScroll}
        onLayout={onLayout}
        onEndReached={isScrolled ? showMore : undefined}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        // On web this mode blurs the field on any scroll, even the jump back to the top.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={styles.content}
      />
    </TopContext>
  )
}

const styles = StyleSheet.create({
  content: { ...column, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: 40 },
})
