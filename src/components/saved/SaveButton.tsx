import Bookmark from 'lucide-react-native/icons/bookmark'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState, type ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { Button } from '@/src/components/ui/Button'
import { useSavedItemActions, useSavedItems } from '@/src/hooks/useSavedItems'
import type { TrackedItem } from '@/src/lib/tracking/trackedItem'
import { LabelSheet, RenameSheet } from './LabelSheet'
import { MakeRoomSheet } from './MakeRoomSheet'

interface Props {
  item: TrackedItem
  label: string
  kind?: 'main' | 'soft'
  style?: StyleProp<ViewStyle>
}

type Step = { name: 'label' | 'rename' } | { name: 'makeRoom'; label: string }

/** Saves an item, asking for a label and, if need be, for room. Once it is saved, it renames. */
export function SaveButton({ item, ...button }: Props): ReactNode {
  const actions = useSavedItemActions()
  const saved = useSavedItems().data?.find(({ articleNumber }) => articleNumber === item.articleNumber)
  const [step, setStep] = useState<Step>()
  const [justSaved, setJustSaved] = useState(false)
  const close = (): void => setStep(undefined)

  async function save(label: string, replacing?: string[]): Promise<void> {
    const outcome = await actions.save(item, label, replacing)
    setJustSaved(outcome === 'saved')
    setStep(outcome === 'full' ? { name: 'makeRoom', label } : undefined)
  }

  return (
    <>
      {saved ? (
        <Button
          kind="soft"
          icon={Pencil}
          done={justSaved}
          label={justSaved ? 'Saved' : 'Rename'}
          onPress={() => setStep({ name: 'rename' })}
          style={button.style}
        />
      ) : (
        <Button icon={Bookmark} onPress={() => setStep({ name: 'label' })} {...button} />
      )}
      {step?.name === 'label' && <LabelSheet title="Save item" onSubmit={save} onClose={close} />}
      {step?.name === 'makeRoom' && (
        <MakeRoomSheet onConfirm={(numbers) => save(step.label, numbers)} onClose={close} />
      )}
      {step?.name === 'rename' && saved && <RenameSheet item={saved} onClose={close} />}
    </>
  )
}
