import { useState, type ReactNode } from 'react'
import { Banner } from '@/src/components/ui/Banner'
import { BelowTheFold } from '@/src/components/ui/BelowTheFold'
import { Button } from '@/src/components/ui/Button'
import { Waiting } from '@/src/components/ui/EmptyState'
import { Screen } from '@/src/components/ui/Screen'
import { Text } from '@/src/components/ui/Text'
import { useTrackedItem } from '@/src/hooks/useTrackedItem'
import { indianDateTime } from '@/src/lib/text/indianTime'
import type { ItemType } from '@/src/lib/tracking/itemTypes'
import { WRITE_FAILED_ADVICE } from './failureWords'
import { ItemIdentity } from './ItemIdentity'
import { ProblemBanner } from './ProblemBanner'
import { ResultActions } from './ResultActions'
import { SampleBanner } from './SampleOffer'
import { StatusCard } from './StatusCard'
import { Timeline } from './Timeline'

export function TrackResult({ number, chosenType }: { number: string; chosenType?: ItemType }): ReactNode {
  const { problem, otherItem, refreshing, refresh, ...view } = useTrackedItem(number, chosenType)
  const [pulled, setPulled] = useState(false)
  const [otherWanted, setOtherWanted] = useState(false)
  const item = otherWanted && otherItem ? otherItem : view.item
  const showsOther = item === otherItem

  function pull(): void {
    setPulled(true)
    void refresh().finally(() => setPulled(false))
  }

  return (
    <Screen
      title="Track Result"
      backTo={view.saved ? '/saved' : '/tracking'}
      refresh={{ refreshing: pulled, onRefresh: pull }}
    >
      <ItemIdentity item={item} />
      {item.sample && <SampleBanner detail="This item is made up." />}
      {problem && (
        <ProblemBanner item={item} problem={problem} onRetry={item.lastStatus ? undefined : refresh} />
      )}
      {view.storeFailed && (
        <Banner tone="danger" title="This update could not be saved" detail={WRITE_FAILED_ADVICE} />
      )}
      {otherItem && (
        <Banner
          tone="warning"
          title="This number now belongs to a different item"
          detail={
            showsOther
              ? 'This is the other item. To save it, first delete the saved one.'
              : 'This is the item that you saved. Its history is kept.'
          }
        >
          <Button
            kind="plain"
            label={showsOther ? 'Show the saved item' : 'Show the other item'}
            onPress={() => setOtherWanted(!showsOther)}
          />
        </Banner>
      )}
      {item.lastStatus ? (
        <StatusCard item={item} status={item.lastStatus} />
      ) : (
        !problem && <Waiting message="Looking it up…" />
      )}
      <ResultActions item={item} canSave={!showsOther} refreshing={refreshing} onRefresh={refresh} />
      {item.lastStatus && item.lastCheckedAt && !problem && (
        <Text variant="caption" ink="muted" style={{ textAlign: 'center' }}>
          Updated {indianDateTime(item.lastCheckedAt)}
        </Text>
      )}
      <BelowTheFold>{item.events.length > 0 && <Timeline events={item.events} />}</BelowTheFold>
    </Screen>
  )
}
