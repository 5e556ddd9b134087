import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { STATUS_LOOKS } from '@/src/components/tracking/statusLooks'
import { Badge } from '@/src/components/ui/Badge'
import { Text } from '@/src/components/ui/Text'
import type { SavedItem } from '@/src/lib/tracking/trackedItem'
import { space } from '@/src/theme/metrics'

export const nameOf = (item: SavedItem): string => item.label ?? item.articleNumber

export const openItem = (item: SavedItem): void => router.navigate(`/tracking/${item.articleNumber}`)

export function statusWords({ lastStatus, damaged, lastCheckedAt }: SavedItem): string {
  if (lastStatus) return lastStatus
  if (damaged) return 'History could not be read'
  return lastCheckedAt ? 'No record yet' : 'Not checked yet'
}

export function StatusBadges({ item }: { item: SavedItem }): ReactNode {
  return (
    <View style={styles.badges}>
      <Badge
        label={statusWords(item)}
        tone={item.lastStatus ? STATUS_LOOKS[item.lastStatus].tone : 'muted'}
      />
      {item.sample && <Badge label="Sample" tone="muted" />}
    </View>
  )
}

export function SavedName({ item }: { item: SavedItem }): ReactNode {
  return (
    <View style={styles.name}>
      <Text variant="strong">{nameOf(item)}</Text>
      {item.label ? (
        <Text variant="caption" ink="muted">
          {item.articleNumber}
        </Text>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: space.xs },
  name: { flexShrink: 1 },
})
