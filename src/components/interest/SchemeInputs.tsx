import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SegmentedControl } from '@/src/components/ui/Choice'
import { Picker } from '@/src/components/ui/Picker'
import { Text } from '@/src/components/ui/Text'
import { spanInWords } from '@/src/lib/dates/day'
import type { SavingsEntries, SavingsForm } from '@/src/lib/interest/form'
import type { SavingsScheme } from '@/src/lib/interest/schema'

const HOLDERS = [
  { value: 'single', label: 'Single' },
  { value: 'joint', label: 'Joint' },
]

interface Props {
  schemes: SavingsScheme[]
  form: SavingsForm
  onChange: (changes: Partial<SavingsEntries>) => void
}

/** The scheme, and the tenure and kind of account where it has more than one. */
export function SchemeInputs({ schemes, form: { scheme, term, joint }, onChange }: Props): ReactNode {
  return (
    <>
      <View style={styles.described}>
        <Picker
          label="Scheme"
          groups={[{ options: schemes.map(({ code, name }) => ({ value: code, label: name })) }]}
          value={scheme.code}
          onChange={(code) => onChange({ scheme: code })}
        />
        <Text variant="caption" ink="muted">
          {scheme.summary} {term.annualRate}% a year for {spanInWords(term.months)}.
        </Text>
      </View>
      {scheme.terms.length > 1 && (
        <SegmentedControl
          label="Tenure"
          options={scheme.terms.map(({ months }) => ({ value: months, label: spanInWords(months) }))}
          value={term.months}
          onChange={(months) => onChange({ months })}
        />
      )}
      {scheme.maxJointAmount !== undefined && (
        <SegmentedControl
          label="Account"
          options={HOLDERS}
          value={joint ? 'joint' : 'single'}
          onChange={(holders) => onChange({ joint: holders === 'joint' })}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ described: { gap: 6 } })
