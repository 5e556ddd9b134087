export const FREQUENCIES = ['monthly', 'quarterly', 'halfYearly', 'yearly'] as const
export type Frequency = (typeof FREQUENCIES)[number]

export const PERIODS: Record<Frequency, { months: number; label: string; each: string }> = {
  monthly: { months: 1, label: 'Monthly', each: 'a month' },
  quarterly: { months: 3, label: 'Quarterly', each: 'a quarter' },
  halfYearly: { months: 6, label: 'Half-yearly', each: 'a half-year' },
  yearly: { months: 12, label: 'Yearly', each: 'a year' },
}
