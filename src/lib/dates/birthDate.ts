import { isExists } from 'date-fns/isExists'
import { LONGEST_ENTRY, TOO_LONG, type Reading } from '@/src/lib/numbers/reading'
import { plainText } from '@/src/lib/text/plainText'
import { dayOf, MONTH_NAMES, type Day } from './day'

const EARLIEST_YEAR = 1900
const ADVICE = 'Enter the day, month and year, such as 15/08/1995'

/** The day, month and year as typed. A month's name or a leading year settles the order. */
function fieldsOf(text: string): string[] {
  const unbroken = /^(\d\d)(\d\d)(\d{4})$/.exec(text)
  if (unbroken) return unbroken.slice(1)
  if (/[^a-z\d\s/.,-]/.test(text)) return []

  const fields: string[] = text.replace(/(\d)(st|nd|rd|th)\b( of\b)?/g, '$1').match(/\d+|[a-z]+/g) ?? []
  const [first = '', second = '', ...rest] = fields
  if (/^\d{4}$/.test(first)) return fields.reverse()
  return /^[a-z]/.test(first) ? [second, first, ...rest] : fields
}

function monthOf(field: string): number | undefined {
  if (/^\d\d?$/.test(field)) return Number(field)
  const index = MONTH_NAMES.findIndex((name) => field.length >= 3 && name.toLowerCase().startsWith(field))
  return index < 0 ? undefined : index + 1
}

/** Reads a date of birth, day first: "15/08/1995", "15-8-1995", "15 Aug 1995", "15081995". */
export function readBirthDate(typed: string, today: Day): Reading<Day> {
  if (typed.trim().length > LONGEST_ENTRY) return { error: TOO_LONG }
  const text = plainText(typed).toLowerCase().trim()
  if (text === '') return {}

  const [dateField = '', monthField = '', yearField = '', ...extra] = fieldsOf(text)
  const month = monthOf(monthField)
  if (extra.length > 0 || month === undefined || !/^\d\d?$/.test(dateField) || !/^\d+$/.test(yearField)) {
    return { error: ADVICE }
  }
  if (month < 1 || month > 12)
    return { error: `There is no month ${month}. Put the day first, as in 15/08/1995` }
  if (yearField.length !== 4) return { error: 'Write the year with four digits, such as 1995' }

  const [date, year] = [Number(dateField), Number(yearField)]
  if (year < EARLIEST_YEAR) return { error: `The year must be ${EARLIEST_YEAR} or later` }
  if (!isExists(year, month - 1, date))
    return { error: `${MONTH_NAMES[month - 1]} ${year} has no day ${date}` }
  const born = dayOf(year, month, date)
  return born > today ? { error: 'That date is in the future' } : { value: born }
}

/** On the birthday itself the next one is a year away. 29 February counts as 1 March in other years. */
export function ageAtNextBirthday(born: Day, today: Day): number {
  const yearsApart = Number(today.slice(0, 4)) - Number(born.slice(0, 4))
  return today.slice(5) >= born.slice(5) ? yearsApart + 1 : yearsApart
}
