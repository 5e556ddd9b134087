import type { Point } from './geo'
import type { OfficeTable } from './layout'
import { rowsNamed } from './nameSearch'
import { nearestOffices, surroundingsOfPin, type NearbyOffice, type PinSurroundings } from './nearest'
import { PIN_PATTERN, type Office, type OfficeSummary } from './office'
import { officeAt, rowsOfPin, summaryAt } from './rows'

export interface Page {
  offices: OfficeSummary[]
  hasMore: boolean
}

/** Gives the first `count` matches of one search. Asking for more carries on where it stopped. */
export type Matches = (count: number) => Page

export interface OfficeDirectory {
  phonesYear: number
  /** Takes words as `readOfficeQuery` gives them. */
  named: (words: string[]) => Matches
  inPin: (pin: string) => Matches
  byId: (id: string) => Office | undefined
  nearest: (from: Point) => NearbyOffice[]
  aroundPin: (pin: string) => PinSurroundings
}

function paged(table: OfficeTable, rows: Iterator<number, void>): Matches {
  const found: OfficeSummary[] = []
  return (count) => {
    while (found.length <= count) {
      const next = rows.next()
      if (next.done) break
      found.push(summaryAt(table, next.value))
    }
    return { offices: found.slice(0, count), hasMore: found.length > count }
  }
}

/** Opening costs nothing: every answer is read from the table's columns in place. */
export function openDirectory(table: OfficeTable): OfficeDirectory {
  return {
    phonesYear: table.phonesYear,
    named: (words) => paged(table, rowsNamed(table, words)),
    inPin: (pin) => paged(table, rowsOfPin(table, Number(pin)).values()),
    byId(id) {
      const [pin = ''] = id.split('-')
      const rows = PIN_PATTERN.test(pin) ? rowsOfPin(table, Number(pin)) : []
      const row = rows.find((candidate) => summaryAt(table, candidate).id === id)
      return row === undefined ? undefined : officeAt(table, row)
    },
    nearest: (from) => nearestOffices(table, from),
    aroundPin: (pin) => surroundingsOfPin(table, Number(pin)),
  }
}
