import { useCallback, useState, type ReactNode } from 'react'
import { Basis } from '@/src/components/calculator/Basis'
import { TypedField } from '@/src/components/calculator/TypedField'
import { ItemTypePicker } from '@/src/components/postage/ItemTypePicker'
import { TariffList } from '@/src/components/postage/TariffList'
import { Screen } from '@/src/components/ui/Screen'
import { useRateTable } from '@/src/hooks/useRateTable'
import { dayInWords } from '@/src/lib/dates/day'
import { itemTypes, quotePostage } from '@/src/lib/postage/quote'
import { readWeight } from '@/src/lib/postage/tariff'
import { gramsInWords } from '@/src/lib/postage/wording'

export default function PostageScreen(): ReactNode {
  const table = useRateTable('tariffs')
  const [weight, setWeight] = useState('')
  const [chosenType, setChosenType] = useState<string>()
  const [picked, setPicked] = useState<ReadonlyMap<string, string>>(new Map())
  const pick = useCallback(
    (choice: string, option: string) => setPicked((before) => new Map(before).set(choice, option)),
    [],
  )

  const products = itemTypes(table)
  const product = products.find(({ code }) => code === chosenType)?.code
  const { value: grams, error } = readWeight(weight, table)

  return (
    <Screen title="Postage Calculator" backTo="/">
      <TypedField
        label="Weight in grams"
        placeholder={`1 to ${gramsInWords(table.maxWeightG)}`}
        hint={weight ? undefined : 'Weigh it packed. The tariffs appear as you type.'}
        inputMode="decimal"
        value={weight}
        onChangeText={setWeight}
        error={error}
      />
      <ItemTypePicker products={products} value={product} onChange={setChosenType} />
      {grams !== undefined && (
        <TariffList grams={grams} quotes={quotePostage(table, { grams, product, picked })} onPick={pick} />
      )}
      <Basis
        dated={`The tariff table is dated ${dayInWords(table.effectiveFrom)}.`}
        notes={[`Totals with GST add ${table.gstPercent}%, which the counter may round.`, ...table.notes]}
      />
    </Screen>
  )
}
