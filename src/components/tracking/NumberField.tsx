import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import type { ReactNode } from 'react'
import { Button, GlyphButton } from '@/src/components/ui/Button'
import { Field } from '@/src/components/ui/Field'
import { Sheet } from '@/src/components/ui/Sheet'
import { Text } from '@/src/components/ui/Text'
import type { TrackForm } from '@/src/hooks/useTrackForm'
import { hasWrongCheckDigit, INVALID_NUMBER } from '@/src/lib/tracking/articleNumber'
import { useLargeText } from '@/src/theme/largeText'

const EXPECTED_FORM =
  '2 letters, 9 digits and 2 letters, like EE123456789IN, or the 18 digits of a money order.'
const LIKELY_SLIP = 'The digits do not add up, so one may be mistyped. You can still track it.'
const ERRORS = {
  invalid: INVALID_NUMBER,
  nothingToPaste: 'No article number could be read from the clipboard',
}

function hintFor({ inputProblem, number }: TrackForm): string {
  if (inputProblem) return `Type ${EXPECTED_FORM}`
  return number && hasWrongCheckDigit(number)
    ? LIKELY_SLIP
    : 'It is on your receipt. You can paste the whole SMS too.'
}

export function NumberField({ form }: { form: TrackForm }): ReactNode {
  // A number needs the room, so beside one the button is only its icon.
  const iconOnly = useLargeText() || form.text !== ''
  return (
    <>
      <Field
        label="Article number"
        value={form.text}
        onChangeText={form.type}
        onSubmitEditing={() => form.submit()}
        autoCapitalize="characters"
        selectTextOnFocus
        spellCheck={false}
        enterKeyHint="search"
        error={form.inputProblem && ERRORS[form.inputProblem]}
        hint={hintFor(form)}
        trailing={
          iconOnly ? (
            <GlyphButton label="Paste" icon={ClipboardPaste} ink="accent" onPress={form.paste} />
          ) : (
            <Button kind="plain" icon={ClipboardPaste} label="Paste" onPress={form.paste} />
          )
        }
      />
      {form.candidates && (
        <Sheet title="Which number?" onClose={form.dismissCandidates}>
          <Text ink="muted">That message holds more than one.</Text>
          {form.candidates.map((number) => (
            <Button key={number} kind="soft" label={number} onPress={() => form.type(number)} />
          ))}
        </Sheet>
      )}
    </>
  )
}
