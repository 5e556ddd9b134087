import { monthsAfter, type Day } from '@/src/lib/dates/day'
import type { Paise } from '@/src/lib/numbers/money'
import { PERIODS, type Frequency } from '@/src/lib/rates/periods'
import { monthlyBalances, simpleInterest } from './growth'
import type { SavingsScheme, SavingsTerm } from './schema'

/** What has been paid in and earned by the end of a month. */
export interface Standing {
  month: number
  deposited: Paise
  interest: Paise
  total: Paise
}

export interface Payout {
  frequency: Frequency
  amount: Paise
  count: number
  /** Each payment is rounded as it is made, so this is exactly amount × count. */
  interest: Paise
  total: Paise
}

export interface Projection {
  annualRate: number
  maturesOn: Day
  deposits: number
  atMaturity: Standing
  /** Each anniversary, then maturity. */
  byYear: Standing[]
  /** The scheme's income, or for a compounded deposit the other way to take its interest. */
  payout?: Payout
}

/** How many deposits have been made, and what they are worth, after some months. */
interface Course {
  depositsBy: (month: number) => number
  totalAt: (month: number) => Paise
  payout?: Payout
}

function payoutOf(deposit: Paise, frequency: Frequency, amount: Paise, months: number): Payout {
  const count = months / PERIODS[frequency].months
  return { frequency, amount, count, interest: amount * count, total: deposit + amount * count }
}

function courseOf(scheme: SavingsScheme, { months, annualRate }: SavingsTerm, deposit: Paise): Course {
  const compounded = (compounding: Frequency, depositEvery = months, deposits = 1): Course => {
    const growth = { annualRate, compoundEvery: PERIODS[compounding].months, depositEvery, deposits }
    const balances = monthlyBalances(deposit, growth, months)
    return {
      depositsBy: (month) => Math.min(deposits, Math.ceil(month / depositEvery)),
      totalAt: (month) => balances[month] ?? 0,
    }
  }

  switch (scheme.method) {
    case 'compound': {
      const course = compounded(scheme.compounding)
      if (!scheme.paidOutYearly) return course
      return { ...course, payout: payoutOf(deposit, 'yearly', course.totalAt(12) - deposit, months) }
    }
    case 'instalments': {
      const every = PERIODS[scheme.every].months
      return compounded(scheme.compounding, every, (scheme.depositMonths ?? months) / every)
    }
    case 'payout': {
      const every = PERIODS[scheme.payout].months
      const payout = payoutOf(deposit, scheme.payout, simpleInterest(deposit, annualRate, every), months)
      return { depositsBy: () => 1, totalAt: (month) => deposit + (month / every) * payout.amount, payout }
    }
    case 'doubling': {
      const { depositsBy, totalAt } = compounded('yearly')
      return {
        depositsBy,
        totalAt: (month) => (month === months ? 2 * deposit : Math.min(totalAt(month), 2 * deposit)),
      }
    }
  }
}

/** What an amount in rupees comes to, in an account opened on the given day. */
export function projectSavings(
  scheme: SavingsScheme,
  term: SavingsTerm,
  amount: number,
  openedOn: Day,
): Projection {
  const deposit = amount * 100
  const { depositsBy, totalAt, payout } = courseOf(scheme, term, deposit)
  const standingAt = (month: number): Standing => {
    const deposited = deposit * depositsBy(month)
    return { month, deposited, interest: totalAt(month) - deposited, total: totalAt(month) }
  }
  return {
    annualRate: term.annualRate,
    maturesOn: monthsAfter(openedOn, term.months),
    deposits: depositsBy(term.months),
    atMaturity: standingAt(term.months),
    byYear: Array.from({ length: Math.ceil(term.months / 12) }, (_, year) =>
      standingAt(Math.min(12 * (year + 1), term.months)),
    ),
    payout,
  }
}
