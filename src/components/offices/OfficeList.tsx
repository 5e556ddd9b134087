import {
  createContext,
  memo,
  use,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react'
import {
  FlatList,
  Platform,
  useWindowDimensions,
  View,
  type ListRenderItem,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native'
import type { OfficeSearch } from '@/src/hooks/useOfficeSearch'
import type { OfficeSummary } from '@/src/lib/offices/office'
import { column, space } from '@/src/theme/metrics'
import { themedStyles } from '@/src/theme/theme'
import { OfficeRow } from './OfficeRow'

// Lower than any row, so that the first rows always overflow the screen and it can be scrolled.
const LEAST_ROW_HEIGHT = 60
const HEIGHT_AROUND_ROWS = 300

// The top is an item and not a header: a list that was ever empty waits for an idle moment to draw more.
type Item = 'top' | OfficeSummary
const TOP_ALONE: Item[] = ['top']

const Rule = memo(function Rule(): ReactNode {
  return <View style={useStyles().rule} />
})

const TopContext = createContext<ReactNode>(null)
const Top = (): ReactNode => use(TopContext)

const keyOf = (item: Item): string => (item === 'top' ? item : item.id)
const renderItem: ListRenderItem<Item> = ({ item }) =>
  item === 'top' ? <Top /> : <OfficeRow office={item} />

/**
 * The search results, virtualised. The first screenful is the list's first item, fed through a context,
 * and the rest joins once the user scrolls. So a keystroke rewrites a few rows and leaves the list alone.
 */
export function OfficeList({ search, header }: { search: OfficeSearch; header: ReactNode }): ReactNode {
  const { offices, query, showMore } = search
  const list = useRef<FlatList<Item>>(null)
  const shownQuery = useRef(query)
  const [isScrolled, setScrolled] = useState(false)
  const inView = Math.max(
    2,
    Math.ceil((useWindowDimensions().height - HEIGHT_AROUND_ROWS) / LEAST_ROW_HEIGHT),
  )
  const items = useMemo(
    () => (isScrolled ? TOP_ALONE.concat(offices.slice(inView)) : TOP_ALONE),
    [isScrolled, offices, inView],
  )

  const onScroll = useCallback(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    setScrolled(nativeEvent.contentOffset.y > 0)
  }, [])

  useEffect(() => {
    if (isScrolled && shownQuery.current !== query)
      list.current?.scrollToOffset({ offset: 0, animated: false })
    shownQuery.current = query
  }, [isScrolled, query])

  const top = (
    <>
      {header}
      {offices
        .slice(0, inView)
        .flatMap((office, place) => [
          place > 0 && <Rule key={`rule ${place}`} />,
          <OfficeRow key={place} office={office} />,
        ])}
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
        ItemSeparatorComponent={Rule}
        onScroll={onScroll}
        onEndReached={isScrolled ? showMore : undefined}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        // On web this mode blurs the field on any scroll, even the jump back to the top.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={useStyles().content}
      />
    </TopContext>
  )
}

const useStyles = themedStyles((colors) => ({
  content: { ...column, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: 40 },
  rule: { height: 1, backgroundColor: colors.border },
}))
