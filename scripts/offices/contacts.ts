import { readingsOf } from '@/src/lib/offices/nameReadings'
import { PHONE_PATTERN, type Division } from '@/src/lib/offices/office'
import { searchKey, stemKey } from '@/src/lib/offices/officeName'
import type { Listing } from './listing'
import { cleanTaluk, joinKey } from './names'
import type { OldDirectoryRow } from './sources'
import { groupBy, leastBy, type Tally } from './support'

export interface Contact {
  taluk: string
  phones: string[]
}

// A taluk that hardly any office names is a typing slip.
const LEAST_TALUK_OFFICES = 3

/** A landline with its STD code, and not a filler such as 0621-111111 or 04364-123456. */
export const isRealPhone = (phone: string): boolean =>
  PHONE_PATTERN.test(phone) && /-[2-6]/.test(phone) && !/-\d?(\d)\1+$|23456/.test(phone)

/** A number listed for several offices is the head office's among them, or nobody can tell whose. */
function phoneFault(row: OldDirectoryRow, sharers: OldDirectoryRow[]): string | undefined {
  if (!isRealPhone(row.Telephone)) return 'Phone dropped: malformed or a filler'
  const heads = sharers.filter(({ officeType }) => officeType === 'H.O')
  const owners = heads.length > 0 ? heads : sharers
  return owners.length === 1 && owners[0] === row ? undefined : 'Phone dropped: listed for several offices'
}

/** Taluks and phones from the 2015 directory, where a PIN and name point to one office on both sides. */
export function joinContacts(
  offices: Listing[],
  old: OldDirectoryRow[],
  tally: Tally,
): Map<Listing, Contact> {
  // A branch office often has the name and PIN of its sub office, and never its phone.
  const side = (isBranch: boolean): string => (isBranch ? 'branch' : 'main')
  const keyOf = (office: Listing): string => `${office.joinKey} ${side(office.type === 'BO')}`
  const namesakes = groupBy(offices, keyOf)
  const oldByKey = groupBy(
    old,
    (row) => `${joinKey(row.pincode, row.officename)} ${side(row.officeType === 'B.O')}`,
  )
  const oldByPhone = groupBy(old, (row) => row.Telephone)
  const oldByTaluk = groupBy(old, (row) => cleanTaluk(row.Taluk))

  const contacts = new Map<Listing, Contact>()
  for (const [key, [office, namesake]] of namesakes) {
    const [row, rival] = oldByKey.get(key) ?? readingsOf(key).flatMap((other) => oldByKey.get(other) ?? [])
    if (!office || !row || namesake || rival) continue
    const hasPhone = office.type !== 'BO' && row.Telephone !== 'NA'
    const fault = hasPhone && phoneFault(row, oldByPhone.get(row.Telephone) ?? [])
    if (fault) tally.note(fault)
    const taluk = cleanTaluk(row.Taluk)
    contacts.set(office, {
      taluk: (oldByTaluk.get(taluk)?.length ?? 0) >= LEAST_TALUK_OFFICES ? taluk : '',
      phones: hasPhone && !fault ? [row.Telephone] : [],
    })
  }
  return contacts
}

/** No source lists a division's own numbers, so each gets a head office's, at best its namesake's. */
export function findDivisions(offices: Listing[], contacts: Map<Listing, Contact>): Map<Listing, Division> {
  const phonesOf = (office: Listing): string[] => contacts.get(office)?.phones ?? []
  const divisions = new Map<Listing, Division>()
  for (const members of groupBy(offices, ({ circle, division }) => circle + division).values()) {
    const name = members[0]!.division
    const towns = readingsOf(searchKey(name))
    const head = leastBy(
      members.filter((office) => office.type === 'HO' && phonesOf(office).length > 0),
      (office) => Number(!towns.some((town) => town.startsWith(stemKey(office.name)))),
    )
    const division = { name, phones: [], headOffice: head && { name: head.name, phones: phonesOf(head) } }
    for (const office of members) divisions.set(office, division)
  }
  return divisions
}
