import { useEffect, useRef, type ReactElement, type ReactNode } from 'react'
import { FlatList, Platform, View, type ListRenderItem } from 'react-native'
import type { OfficeSearch } from '@/src/hooks/useOfficeSearch'
import type { OfficeSummary } from '@/src/lib/offices/office'
import { column, space } from '@/src/theme/metrics'
import { themedStyles } from '@/src/theme/theme'
import { OfficeRow } from './OfficeRow'

const renderRow: ListRenderItem<OfficeSummary> = ({ item }) => <OfficeRow office={item} />

// Keyed by place, so a keystroke rewrites the rows on screen instead of building new ones.
const placeInList = (_: OfficeSummary, index: number): string => String(index)

function Rule(): ReactNode {
  return <View style={useStyles().rule} />
}

/** The search results. Only those near the screen are drawn, and more are fetched as the end nears. */
export function OfficeList({ search, header }: { search: OfficeSearch; header: ReactElement }): ReactNode {
  const list = useRef<FlatList<OfficeSummary>>(null)
  const hasScrolled = useRef(false)

  useEffect(() => {
    if (hasScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false })
    hasScrolled.current = false
  }, [search.query])

  return (
    <FlatList
      ref={list}
      testID="office-list"
      data={search.offices}
      renderItem={renderRow}
      keyExtractor={placeInList}
      ItemSeparatorComponent={Rule}
      ListHeaderComponent={header}
      onScroll={() => (hasScrolled.current = true)}
      onEndReached={search.showMore}
      initialNumToRender={8}
      windowSize={3}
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
