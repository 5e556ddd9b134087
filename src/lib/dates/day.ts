import { addMonths } from 'date-fns/addMonths'
import { formatInIndia } from '@/src/lib/text/indianTime'

/** A calendar day as YYYY-MM-DD. It has no time zone, and days compare as text. */
export type Day = string

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
]

/** The date at the post office counter, wherever the phone is. */
export const todayInIndia = (): Day => formatInIndia(Date.now(), 'yyyy-MM-dd')

export const dayOf = (year: number, month: number, date: number): Day =>
  `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}-${String(date).padStart(2, '0')}`

/** "6 January 2027", or "December 2024" for a month alone. */
export function dayInWords(day: Day): string {
  const [year, month = 1, date] = day.split('-').map(Number)
  return [date, MONTH_NAMES[month - 1], year].filter(Boolean).join(' ')
}

/** The same date some months on, or the last day of a month that lacks it. */
export function monthsAfter(day: Day, months: number): Day {
  // Noon, because a change of clocks can skip midnight.
  const later = addMonths(new Date(`${day}T12:00:00`), months)
  return dayOf(later.getFullYear(), later.getMonth() + 1, later.getDate())
}

export const countOf = (count: number, unit: string): string => `${count} ${unit}${count === 1 ? '' : 's'}`

/** 115 gives "9 years 7 months". */
export function spanInWords(months: number): string {
  const years = Math.floor(months / 12)
  return [years && countOf(years, 'year'), months % 12 && countOf(months % 12, 'month')]
    .filter(Boolean)
    .join(' ')
}
