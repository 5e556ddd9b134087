import { wholeRupees } from '@/src/lib/numbers/money'
import { checked, type Reading } from '@/src/lib/numbers/reading'
import { readNumber, RUPEES } from '@/src/lib/numbers/readNumber'
import { chosenOrFirst } from '@/src/lib/rates/byCode'
import { LARGEST_AMOUNT, type SavingsScheme, type SavingsTable, type SavingsTerm } from './schema'

/** The form as the user filled it. */
export interface SavingsEntries {
  scheme?: string
  months?: number
  joint?: boolean
  amount: string
}

/** What the entries mean under one table. */
export interface SavingsForm {
  scheme: SavingsScheme
  term: SavingsTerm
  joint: boolean
  amount: Reading<number>
}

export const ceilingOf = (scheme: SavingsScheme, joint: boolean): number | null =>
  (joint ? scheme.maxJointAmount : undefined) ?? scheme.maxAmount

function readDeposit(typed: string, scheme: SavingsScheme, joint: boolean): Reading<number> {
  const { minAmount, multipleOf, maxJointAmount } = scheme
  const most = ceilingOf(scheme, joint)
  return checked(readNumber(typed, RUPEES), (amount) => {
    if (amount < minAmount) return `The minimum is ${wholeRupees(minAmount)}`
    if (most !== null && amount > most) {
      const jointly = maxJointAmount && !joint ? `, or ${wholeRupees(maxJointAmount)} in a joint account` : ''
      return `The maximum is ${wholeRupees(most)}${jointly}`
    }
    if (amount > LARGEST_AMOUNT) return `This calculator goes up to ${wholeRupees(LARGEST_AMOUNT)}`
    return amount % multipleOf === 0 ? undefined : `Enter a multiple of ${wholeRupees(multipleOf)}`
  })
}

export function readSavingsForm(table: SavingsTable, entries: SavingsEntries): SavingsForm {
  const scheme = chosenOrFirst(table.schemes, ({ code }) => code === entries.scheme)
  const term = chosenOrFirst(scheme.terms, ({ months }) => months === entries.months)
  const joint = entries.joint ?? false
  return { scheme, term, joint, amount: readDeposit(entries.amount, scheme, joint) }
}
