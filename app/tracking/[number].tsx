import { router, useLocalSearchParams } from 'expo-router'
import PackageSearch from 'lucide-react-native/icons/package-search'
import type { ReactNode } from 'react'
import { TrackResult } from '@/src/components/tracking/TrackResult'
import { Button } from '@/src/components/ui/Button'
import { EmptyState } from '@/src/components/ui/EmptyState'
import { Screen } from '@/src/components/ui/Screen'
import { INVALID_NUMBER, readArticleNumber } from '@/src/lib/tracking/articleNumber'
import { readItemType } from '@/src/lib/tracking/itemTypes'

export default function TrackResultScreen(): ReactNode {
  const params = useLocalSearchParams()
  const number = readArticleNumber(String(params.number))
  if (number) return <TrackResult key={number} number={number} chosenType={readItemType(params.type)} />
  return (
    <Screen title="Track Result" backTo="/tracking">
      <EmptyState
        icon={PackageSearch}
        tone="danger"
        title={INVALID_NUMBER}
        detail="The link may be mistyped or cut short."
      >
        <Button label="Track an item" onPress={() => router.dismissTo('/tracking')} />
      </EmptyState>
    </Screen>
  )
}
