import { useState, type ReactNode } from 'react'
import { Basis } from '@/src/components/calculator/Basis'
import { PolicyList } from '@/src/components/premium/PolicyList'
import { PremiumInputs } from '@/src/components/premium/PremiumInputs'
import { Screen } from '@/src/components/ui/Screen'
import { Text } from '@/src/components/ui/Text'
import { useRateTable } from '@/src/hooks/useRateTable'
import { dayInWords, todayInIndia } from '@/src/lib/dates/day'
import { EMPTY_ENTRIES, readPremiumForm } from '@/src/lib/premium/form'

export default function PremiumScreen(): ReactNode {
  const table = useRateTable('premiums')
  const [entries, setEntries] = useState(EMPTY_ENTRIES)
  const form = readPremiumForm(table, entries, todayInIndia())
  const gstNote =
    table.gstPercent > 0
      ? `Premiums include ${table.gstPercent}% GST.`
      : 'No GST is charged on these premiums.'

  return (
    <Screen title="Premium Calculator" backTo="/">
      <PremiumInputs
        schemes={table.schemes}
        entries={entries}
        form={form}
        onChange={(changes) => setEntries((before) => ({ ...before, ...changes }))}
      />
      {form.quote ? (
        <PolicyList {...form.quote} sum={form.sum.value} frequency={entries.frequency} />
      ) : (
        <Text ink="muted">Premiums appear here once your date of birth and sum assured are in.</Text>
      )}
      <Basis
        dated={`The premium table is dated ${dayInWords(table.effectiveFrom)}.`}
        notes={[gstNote, ...table.notes]}
      />
    </Screen>
  )
}
