import { useRef, useState, type ReactNode } from 'react'
import { Keyboard, View, type ScrollView } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { Basis } from '@/src/components/calculator/Basis'
import { RupeeField } from '@/src/components/calculator/TypedField'
import { GrowthChart } from '@/src/components/interest/GrowthChart'
import { NewerRatesNotice } from '@/src/components/interest/NewerRatesNotice'
import { Outcomes } from '@/src/components/interest/Outcomes'
import { SchemeInputs } from '@/src/components/interest/SchemeInputs'
import { Button } from '@/src/components/ui/Button'
import { Screen } from '@/src/components/ui/Screen'
import { useRateTable } from '@/src/hooks/useRateTable'
import { dayInWords, todayInIndia } from '@/src/lib/dates/day'
import { readSavingsForm, type SavingsEntries } from '@/src/lib/interest/form'
import { projectSavings } from '@/src/lib/interest/projection'
import { eachDeposit, limitsText } from '@/src/lib/interest/wording'
import { inLakhs } from '@/src/lib/numbers/money'
import { space } from '@/src/theme/metrics'

export default function InterestScreen(): ReactNode {
  const table = useRateTable('savings')
  const [entries, setEntries] = useState<SavingsEntries>({ amount: '' })
  const [askedFor, setAskedFor] = useState<string>()
  const scroller = useRef<ScrollView>(null)
  const animated = !useReducedMotion()

  const form = readSavingsForm(table, entries)
  const { scheme, term, joint, amount } = form
  const today = todayInIndia()
  // A newer table can drop the scheme or tenure that was asked about, and its answer goes with it.
  const question = `${scheme.code} ${term.months}`
  const asked = askedFor === question
  const projection =
    asked && amount.value !== undefined ? projectSavings(scheme, term, amount.value, today) : undefined

  const change = (changes: Partial<SavingsEntries>): void => {
    setAskedFor(undefined)
    setEntries((before) => ({ ...before, ...changes }))
  }
  const calculate = (): void => {
    setAskedFor(question)
    if (amount.value !== undefined) Keyboard.dismiss()
  }

  return (
    <Screen title="Interest Calculator" backTo="/" scrollRef={scroller}>
      <SchemeInputs schemes={table.schemes} form={form} onChange={change} />
      <RupeeField
        label="Amount"
        hint={amount.value ? inLakhs(amount.value) + eachDeposit(scheme) : limitsText(scheme, joint)}
        value={entries.amount}
        onChangeText={(typed) => change({ amount: typed })}
        onSubmitEditing={calculate}
        error={amount.error ?? (asked && !projection ? 'Enter an amount' : undefined)}
        insist={asked}
      />
      <Button label="Calculate" onPress={calculate} />
      {projection && (
        <View
          onLayout={({ nativeEvent }) =>
            scroller.current?.scrollTo({ y: nativeEvent.layout.y - space.lg, animated })
          }
        >
          <Outcomes scheme={scheme} projection={projection} />
        </View>
      )}
      {today > table.notifiedUntil && <NewerRatesNotice notifiedUntil={table.notifiedUntil} />}
      {projection && (
        <GrowthChart
          byYear={projection.byYear}
          reinvested={scheme.method === 'compound' && Boolean(projection.payout)}
        />
      )}
      <Basis
        dated={`The rates were notified for ${dayInWords(table.effectiveFrom)} to ${dayInWords(table.notifiedUntil)}.`}
        notes={[
          'Figures are before any tax. They assume that each deposit is made on time and nothing is taken out early.',
        ]}
      />
    </Screen>
  )
}
