import { router } from 'expo-router'
import MapPin from 'lucide-react-native/icons/map-pin'
import SearchX from 'lucide-react-native/icons/search-x'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Announcement } from '@/src/components/ui/Announcement'
import { Button } from '@/src/components/ui/Button'
import { EmptyState } from '@/src/components/ui/EmptyState'
import { Text } from '@/src/components/ui/Text'
import type { OfficeSearch } from '@/src/hooks/useOfficeSearch'
import { space } from '@/src/theme/metrics'

const StatusLine = memo(function StatusLine({ message }: { message: string }): ReactNode {
  return (
    <Announcement message={message} style={styles.line}>
      <Text variant="caption" ink="muted">
        {message}
      </Text>
    </Announcement>
  )
})

const NO_SUCH_NAME = {
  title: 'No office has that name',
  detail: 'Spellings vary. Try the first few letters, the nearest town, or the PIN.',
}
const NO_SUCH_WORDS = {
  title: 'No office matches all those words',
  detail: 'It may be listed under another district or spelling. Try the first word alone, or the PIN.',
}

function countText({ offices: { length }, hasMore, mode }: OfficeSearch): string {
  if (hasMore) return `Many offices match. Scroll${mode === 'name' ? ', or add the district' : ' for more'}.`
  return length === 1 ? '1 office' : `${length} offices`
}

/** What stands above the results, or in their place: a hint, a count, or why there are none. */
export function SearchStatus({ search }: { search: OfficeSearch }): ReactNode {
  const { query, text, offices } = search
  if (query.kind === 'hint') {
    if (query.isMistake) return null
    if (text) return <StatusLine message={query.hint} />
    return (
      <EmptyState
        icon={MapPin}
        tone="teal"
        title="Find any post office"
        detail={`${query.hint} It works offline.`}
      />
    )
  }
  if (offices.length > 0) return <StatusLine message={countText(search)} />
  if (query.kind === 'name')
    return <EmptyState icon={SearchX} {...(query.words.length > 1 ? NO_SUCH_WORDS : NO_SUCH_NAME)} />
  const { pin } = query
  return (
    <EmptyState
      icon={SearchX}
      title={`No office is listed under ${pin}`}
      detail="Check the digits. Some PINs in use have no counter of their own."
    >
      <Button
        label="Show offices nearby"
        onPress={() => router.navigate({ pathname: '/nearest', params: { pin } })}
      />
    </EmptyState>
  )
}

const styles = StyleSheet.create({ line: { paddingTop: space.md } })
