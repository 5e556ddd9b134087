import { router } from 'expo-router'
import Signpost from 'lucide-react-native/icons/signpost'
import type { ReactNode } from 'react'
import { Button } from '@/src/components/ui/Button'
import { EmptyState } from '@/src/components/ui/EmptyState'
import { Screen } from '@/src/components/ui/Screen'

export default function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found" backTo="/">
      <EmptyState
        icon={Signpost}
        title="There is no such page"
        detail="The link may be mistyped or cut short."
      >
        <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  )
}
