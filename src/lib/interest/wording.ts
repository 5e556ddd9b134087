import { countOf, spanInWords } from '@/src/lib/dates/day'
import { money, wholeRupees } from '@/src/lib/numbers/money'
import { PERIODS } from '@/src/lib/rates/periods'
import { ceilingOf } from './form'
import type { Payout, Projection } from './projection'
import type { SavingsScheme } from './schema'

/** One way to take the money: its leading figure, and the figures that explain it. */
export interface Outcome {
  title: string
  figure: string
  caption: string
  rows: { label: string; detail?: string; value: string }[]
}

export function limitsText(scheme: SavingsScheme, joint: boolean): string {
  const most = ceilingOf(scheme, joint)
  const least = wholeRupees(scheme.minAmount)
  const range = most === null ? `${least} or more` : `${least} to ${wholeRupees(most)}`
  return `${range}${eachDeposit(scheme)}, in steps of ${wholeRupees(scheme.multipleOf)}`
}

/** " a month" for a scheme of instalments, to follow an amount. */
export const eachDeposit = (scheme: SavingsScheme): string =>
  scheme.method === 'instalments' ? ` ${PERIODS[scheme.every].each}` : ''

export function methodText(scheme: SavingsScheme): string {
  if (scheme.method === 'doubling') return 'The deposit exactly doubles'
  if (scheme.method === 'payout') return 'Not compounded'
  return `Compounded ${PERIODS[scheme.compounding].label.toLowerCase()}`
}

const paidOut = ({ frequency, amount, count }: Payout): Omit<Outcome, 'rows'> => ({
  title: `Paid out ${PERIODS[frequency].label.toLowerCase()}`,
  figure: money(amount),
  caption: `${countOf(count, 'payment')}, and the deposit comes back at maturity`,
})

export function outcomesOf(scheme: SavingsScheme, { atMaturity, deposits, payout }: Projection): Outcome[] {
  const { month, deposited, interest, total } = atMaturity
  const rows = [
    {
      label: 'Total deposited',
      detail: deposits > 1 ? `${deposits} deposits of ${wholeRupees(deposited / deposits / 100)}` : undefined,
      value: money(deposited),
    },
    { label: 'Interest earned', value: money(interest) },
  ]
  const maturity = {
    title: 'Maturity value',
    figure: money(total),
    caption: `After ${spanInWords(month)}`,
    rows,
  }
  if (!payout) return [maturity]

  const inAll = { label: 'Total with the deposit', value: money(payout.total) }
  if (scheme.method === 'payout') return [{ ...paidOut(payout), rows: [...rows, inAll] }]
  return [
    { ...maturity, caption: `${maturity.caption}, with the interest reinvested at the same rate` },
    {
      ...paidOut(payout),
      caption: `How the post office pays: ${paidOut(payout).caption}. Interest left undrawn earns nothing`,
      rows: [{ label: 'Total paid out', value: money(payout.interest) }, inAll],
    },
  ]
}
