import type { ReactNode } from 'react'
import { FunctionTiles } from '@/src/components/home/FunctionTiles'
import { SavedPreview } from '@/src/components/home/SavedPreview'
import { Screen } from '@/src/components/ui/Screen'

export default function HomeScreen(): ReactNode {
  return (
    <Screen title="Postal Tracking">
      <FunctionTiles />
      <SavedPreview />
    </Screen>
  )
}
