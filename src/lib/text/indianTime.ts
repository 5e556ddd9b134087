import { UTCDateMini } from '@date-fns/utc/date/mini'
import { format } from 'date-fns/format'

// India has one zone and no summer time, so a fixed shift is exact and needs no Intl, which is slow on Hermes.
const IST_OFFSET_MS = 330 * 60_000

/** An instant as Indian clocks show it, in a date-fns pattern, whatever the device's zone. */
export function formatInIndia(instant: string | number, pattern: string): string {
  return format(new UTCDateMini(new Date(instant).getTime() + IST_OFFSET_MS), pattern)
}

export const indianDateTime = (instant: string): string =>
  formatInIndia(instant, "d MMM yyyy, h:mm aaa 'IST'")
