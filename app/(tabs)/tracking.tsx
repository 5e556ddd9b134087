import { router, useNavigation } from 'expo-router'
import type { ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { SaveButton } from '@/src/components/saved/SaveButton'
import { NumberField } from '@/src/components/tracking/NumberField'
import { ProblemBanner } from '@/src/components/tracking/ProblemBanner'
import { SampleOffer } from '@/src/components/tracking/SampleOffer'
import { Button } from '@/src/components/ui/Button'
import { Picker } from '@/src/components/ui/Picker'
import { Screen } from '@/src/components/ui/Screen'
import { useSamplesInUse, useTrackForm } from '@/src/hooks/useTrackForm'
import { ITEM_TYPE_GROUPS } from '@/src/lib/tracking/itemTypes'

export default function TrackScreen(): ReactNode {
  const navigation = useNavigation()
  const samplesInUse = useSamplesInUse()
  const form = useTrackForm(({ articleNumber, itemType, typeChosen }) => {
    // A slow answer must not pull the user away from another screen.
    if (navigation.isFocused())
      router.push(`/tracking/${articleNumber}${typeChosen ? `?type=${itemType}` : ''}`)
  })

  function track(text?: string): void {
    Keyboard.dismiss()
    form.submit(text)
  }

  return (
    <Screen title="Track an item">
      <NumberField form={form} />
      <Picker
        label="Item type"
        groups={ITEM_TYPE_GROUPS}
        value={form.itemType}
        badge={form.typeDetected ? 'Detected' : undefined}
        onChange={form.chooseType}
      />
      <Button label="Track" busy={form.busy} onPress={() => track()} />
      {form.unresolved && (
        <>
          <ProblemBanner {...form.unresolved} onRetry={() => track()} />
          <SaveButton kind="soft" label="Save for later" item={form.unresolved.item} />
        </>
      )}
      {samplesInUse && <SampleOffer onPick={track} />}
    </Screen>
  )
}
