import { useState, type ReactNode } from 'react'
import { WRITE_FAILED_ADVICE } from '@/src/components/tracking/failureWords'
import { Button } from '@/src/components/ui/Button'
import { Field } from '@/src/components/ui/Field'
import { Sheet } from '@/src/components/ui/Sheet'
import { useAttempt } from '@/src/hooks/useAttempt'
import { useSavedItemActions } from '@/src/hooks/useSavedItems'
import { clampLabel, countCharacters, MOST_LABEL_CHARACTERS } from '@/src/lib/tracking/label'
import type { TrackedItem } from '@/src/lib/tracking/trackedItem'

interface Props {
  title: string
  initialLabel?: string
  /** If it rejects, the sheet stays open with the text as typed. */
  onSubmit: (label: string) => Promise<void>
  onClose: () => void
}

export function LabelSheet({ title, initialLabel = '', onSubmit, onClose }: Props): ReactNode {
  const [label, setLabel] = useState(initialLabel)
  const { run, busy, failed } = useAttempt(() => onSubmit(label))
  return (
    <Sheet title={title} onClose={onClose} holdsInput={label !== initialLabel}>
      <Field
        label="Label"
        autoFocus
        value={label}
        onChangeText={(text) => setLabel(clampLabel(text))}
        onSubmitEditing={run}
        enterKeyHint="done"
        hint={`Optional, such as “Rent docs”. ${countCharacters(label)} of ${MOST_LABEL_CHARACTERS} characters.`}
        error={failed ? `It could not be saved. ${WRITE_FAILED_ADVICE}` : undefined}
      />
      <Button testID="confirm-label" label="Save" busy={busy} onPress={run} />
    </Sheet>
  )
}

export function RenameSheet({ item, onClose }: { item: TrackedItem; onClose: () => void }): ReactNode {
  const { rename } = useSavedItemActions()
  return (
    <LabelSheet
      title="Rename item"
      initialLabel={item.label}
      onSubmit={(label) => rename(item.articleNumber, label).then(onClose)}
      onClose={onClose}
    />
  )
}
