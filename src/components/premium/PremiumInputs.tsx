import type { ReactNode } from 'react'
import { SideBySide } from '@/src/components/calculator/SideBySide'
import { RupeeField, TypedField } from '@/src/components/calculator/TypedField'
import { SegmentedControl } from '@/src/components/ui/Choice'
import { Picker } from '@/src/components/ui/Picker'
import { countOf, dayInWords } from '@/src/lib/dates/day'
import { inLakhs, wholeRupees } from '@/src/lib/numbers/money'
import type { Span } from '@/src/lib/premium/eligibility'
import type { PremiumEntries, PremiumForm } from '@/src/lib/premium/form'
import type { InsuranceScheme } from '@/src/lib/premium/schema'
import { FREQUENCIES, PERIODS } from '@/src/lib/rates/periods'

const FREQUENCY_GROUPS = [{ options: FREQUENCIES.map((value) => ({ value, label: PERIODS[value].label })) }]
const SPAN_TITLES = { endAge: 'Age at maturity, or when premiums end', years: 'Term' }

const spanLabel = (span?: Span): string => {
  if (!span) return 'Any'
  return span.kind === 'years' ? countOf(span.value, 'year') : `Age ${span.value}`
}

function SpanPicker({
  spans,
  span,
  onChange,
}: Pick<PremiumForm, 'spans' | 'span'> & { onChange: (span?: Span) => void }): ReactNode {
  const optionFor = (each?: Span): { value: string; label: string } => ({
    value: spanLabel(each),
    label: spanLabel(each),
  })
  const groups = Object.entries(SPAN_TITLES)
    .map(([kind, title]) => ({ title, options: spans.filter((each) => each.kind === kind).map(optionFor) }))
    .filter(({ options }) => options.length > 0)
  return (
    <Picker
      label="Maturity age or term"
      groups={[{ options: [optionFor()] }, ...groups]}
      value={spanLabel(span)}
      onChange={(label) => onChange(spans.find((each) => spanLabel(each) === label))}
    />
  )
}

interface Props {
  schemes: InsuranceScheme[]
  entries: PremiumEntries
  form: PremiumForm
  onChange: (changes: Partial<PremiumEntries>) => void
}

export function PremiumInputs({ schemes, entries, form, onChange }: Props): ReactNode {
  const { scheme, born, sum, sumLimits } = form
  const ageField = (entry: 'spouseAge' | 'childAge', whose: string, hint: string): ReactNode => {
    const reading = form[entry]
    return (
      reading && (
        <TypedField
          label={`${whose} age at next birthday`}
          placeholder="Optional"
          hint={hint}
          inputMode="numeric"
          value={entries[entry]}
          onChangeText={(typed) => onChange({ [entry]: typed })}
          error={reading.error}
        />
      )
    )
  }
  return (
    <>
      <SegmentedControl
        label="Scheme"
        hideLabel
        options={schemes.map(({ code, name }) => ({ value: code, label: name }))}
        value={scheme.code}
        onChange={(code) => onChange({ scheme: code })}
      />
      <TypedField
        label="Date of birth"
        placeholder="DD/MM/YYYY"
        hint={
          born.value
            ? `${dayInWords(born.value)}. Age at next birthday: ${form.age}`
            : 'Day first, such as 15/08/1995 or 15 Aug 1995'
        }
        // Android has no such pad and shows its full keyboard. Both have the slash and the letters.
        keyboardType="numbers-and-punctuation"
        value={entries.birthDate}
        onChangeText={(birthDate) => onChange({ birthDate })}
        error={born.error}
      />
      <RupeeField
        label="Sum assured"
        hint={
          sum.value
            ? inLakhs(sum.value)
            : `${wholeRupees(sumLimits.min)} to ${wholeRupees(sumLimits.max)}, in steps of ${wholeRupees(scheme.sumMultipleOf)}`
        }
        value={entries.sum}
        onChangeText={(typed) => onChange({ sum: typed })}
        error={sum.error}
      />
      <SideBySide align="flex-end">
        <Picker
          label="Frequency"
          groups={FREQUENCY_GROUPS}
          value={entries.frequency}
          onChange={(frequency) => onChange({ frequency })}
        />
        <SpanPicker spans={form.spans} span={form.span} onChange={(span) => onChange({ span })} />
      </SideBySide>
      <SideBySide>
        {ageField('spouseAge', 'Spouse’s', 'For joint life')}
        {ageField('childAge', 'Child’s', 'With you as the parent')}
      </SideBySide>
    </>
  )
}
