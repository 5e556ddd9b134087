import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Share2 from 'lucide-react-native/icons/share-2'
import type { ReactNode } from 'react'
import { Share, StyleSheet, View } from 'react-native'
import { SaveButton } from '@/src/components/saved/SaveButton'
import { Banner } from '@/src/components/ui/Banner'
import { Button } from '@/src/components/ui/Button'
import { useCopy } from '@/src/hooks/useCopy'
import { shareText } from '@/src/lib/tracking/shareText'
import type { TrackedItem } from '@/src/lib/tracking/trackedItem'
import { space } from '@/src/theme/metrics'

interface Props {
  item: TrackedItem
  canSave: boolean
  refreshing: boolean
  onRefresh: () => void
}

export function ResultActions({ item, canSave, refreshing, onRefresh }: Props): ReactNode {
  const { outcome, copy } = useCopy()
  const message = shareText(item)

  function share(text: string): void {
    // Some browsers have no share sheet. They also reject when the user closes it, which is no fault.
    Share.share({ message: text }).catch((error: Error) =>
      error.name === 'AbortError' ? undefined : copy(text),
    )
  }

  return (
    <>
      <View style={styles.row}>
        {canSave && <SaveButton item={item} label="Save" style={styles.action} />}
        {message && (
          <Button
            kind="soft"
            icon={Share2}
            label="Share"
            onPress={() => share(message)}
            style={styles.action}
          />
        )}
        <Button
          kind="soft"
          icon={RotateCw}
          label="Refresh"
          busy={refreshing}
          onPress={onRefresh}
          style={styles.action}
        />
      </View>
      {outcome === 'copied' && (
        <Banner
          tone="success"
          title="Status copied"
          detail="Sharing is not available here. Paste it into any app."
        />
      )}
      {outcome === 'failed' && <Banner tone="danger" title="It could not be shared or copied" />}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, minHeight: 48, paddingHorizontal: space.sm },
})
