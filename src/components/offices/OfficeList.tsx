import { memo, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { FlatList, Platform, useWindowDimensions, View, type ListRenderItem } from 'react-native'
import type { OfficeSearch } from '@/src/hooks/useOfficeSearch'
import type { OfficeSummary } from '@/src/lib/offices/office'
import type { Query } from '@/src/lib/offices/query'
import { column, space } from '@/src/theme/metrics'
import { themedStyles } from '@/src/theme/theme'
import { OfficeRow } from './OfficeRow'

const renderRow: ListRenderItem<OfficeSummary> = ({ item }) => <OfficeRow office={item} />

// Keyed by place, so a keystroke rewrites the rows on screen instead of building new ones.
const placeInList = (_: OfficeSummary, index: number): string => String(index)

const Rule = memo(function Rule(): ReactNode {
  return <View style={useStyles().rule} />
})

const ROW_HEIGHT = 66
const HEIGHT_AROUND_ROWS = 300

/** The search results. Only those near the screen are drawn, and more are fetched as the end nears. */
export function OfficeList({ search, header }: { search: OfficeSearch; header: ReactElement }): ReactNode {
  const list = useRef<FlatList<OfficeSummary>>(null)
  const inView = Math.max(1, Math.ceil((useWindowDimensions().height - HEIGHT_AROUND_ROWS) / ROW_HEIGHT))
  const [scrolledQuery, setScrolledQuery] = useState<Query>()

  useEffect(() => {
    if (scrolledQuery && scrolledQuery !== search.query)
      list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [scrolledQuery, search.query])

  return (
    <FlatList
      ref={list}
      testID="office-list"
      data={search.offices}
      renderItem={renderRow}
      keyExtractor={placeInList}
      ItemSeparatorComponent={Rule}
      ListHeaderComponent={header}
      onScroll={({ nativeEvent }) =>
        setScrolledQuery(nativeEvent.contentOffset.y > 0 ? search.query : undefined)
      }
      onEndReached={search.showMore}
      initialNumToRender={inView}
      // In screens. While the user types, only the rows in view are worth redrawing.
      windowSize={scrolledQuery === search.query ? 7 : 1.3}
      keyboardShouldPersistTaps="handled"
      // On web this mode blurs the field on any scroll, even the jump back to the top.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={useStyles().content}
    />
  )
}

const useStyles = themedStyles((colors) => ({
  content: { ...column, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: 40 },
  rule: { height: 1, backgroundColor: colors.border },
}))
