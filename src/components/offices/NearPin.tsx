import { memo, useCallback, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Announcement } from '@/src/components/ui/Announcement'
import { Field } from '@/src/components/ui/Field'
import { Text } from '@/src/components/ui/Text'
import type { OfficeDirectory } from '@/src/lib/offices/directory'
import { readOfficeQuery } from '@/src/lib/offices/query'
import { space } from '@/src/theme/metrics'
import { Surroundings } from './Surroundings'

interface FinderProps {
  directory: OfficeDirectory
  text: string
  onType: (text: string) => void
}

const SteadyField = memo(Field)

function PinFinder({ directory, text, onType }: FinderProps): ReactNode {
  // The input holds its own text, and the hint stands apart, so a keystroke does not redraw the field.
  const [firstText] = useState(text)
  const query = readOfficeQuery(text, 'pin')
  return (
    <>
      <SteadyField
        label="PIN code"
        inputMode="numeric"
        defaultValue={firstText}
        onChangeText={onType}
        error={query.kind === 'hint' && query.isMistake ? query.hint : undefined}
      />
      {query.kind === 'hint' && !query.isMistake && (
        <Announcement message={query.hint} style={styles.hint}>
          <Text variant="caption" ink="muted">
            {query.hint}
          </Text>
        </Announcement>
      )}
      {query.kind === 'pin' && <Surroundings key={query.pin} directory={directory} pin={query.pin} />}
    </>
  )
}

interface Props {
  directory: OfficeDirectory
  /** While hidden, it keeps what was typed. */
  isShown: boolean
  firstText: string
  onType: () => void
}

export function NearPin({ directory, isShown, firstText, onType }: Props): ReactNode {
  const [text, setText] = useState(firstText)
  const type = useCallback(
    (typed: string) => {
      setText(typed)
      onType()
    },
    [onType],
  )
  return isShown && <PinFinder directory={directory} text={text} onType={type} />
}

const styles = StyleSheet.create({ hint: { marginTop: -space.sm } })
