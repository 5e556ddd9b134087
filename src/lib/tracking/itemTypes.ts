import { plainText } from '@/src/lib/text/plainText'

const FAMILIES = {
  'Speed Post': { speed: 'Speed Post' },
  Letters: {
    registered_letter: 'Registered letter',
    insured_letter: 'Insured letter',
    vp_letter: 'Value-payable letter',
    insured_vp_letter: 'Insured value-payable letter',
  },
  Packets: { registered_packet: 'Registered packet', registered_periodical: 'Registered periodical' },
  Parcels: {
    registered_parcel: 'Registered parcel',
    insured_parcel: 'Insured parcel',
    vp_parcel: 'Value-payable parcel',
    insured_vp_parcel: 'Insured value-payable parcel',
  },
  'Business and express parcels': {
    business_parcel: 'Business parcel',
    business_parcel_cod: 'Business parcel, cash on delivery',
    express_parcel: 'Express parcel',
    express_parcel_cod: 'Express parcel, cash on delivery',
  },
  'Money orders': { money_order: 'Electronic money order' },
  'Not sure': { other: 'Other' },
} as const

type Family = keyof typeof FAMILIES
export type ItemType = { [F in Family]: keyof (typeof FAMILIES)[F] }[Family]

export const ITEM_TYPE_NAMES: Record<ItemType, string> = Object.assign({}, ...Object.values(FAMILIES))
export const ITEM_TYPES = Object.keys(ITEM_TYPE_NAMES) as ItemType[]

export const ITEM_TYPE_GROUPS = Object.entries(FAMILIES).map(([title, names]) => ({
  title,
  options: Object.entries(names).map(([value, label]) => ({ value: value as ItemType, label })),
}))

/** A type's code in either letter case. */
export function readItemType(code: unknown): ItemType | undefined {
  const wanted = typeof code === 'string' ? code.toLowerCase() : undefined
  return ITEM_TYPES.find((type) => type === wanted)
}

// A prefix shows only the family, so each gives that family's plainest type.
const PREFIXES: [RegExp, ItemType][] = [
  [/^(?:[EJ][A-Z]|PP)(?:\d|$)/, 'speed'],
  [/^R[A-Z](?:\d|$)/, 'registered_letter'],
  [/^C[A-Z](?:\d|$)/, 'registered_parcel'],
  [/^\d{10,18}$/, 'money_order'],
]

/** The type that a whole or partly typed number suggests. */
export function detectItemType(typed: string): ItemType {
  const start = plainText(typed).toUpperCase().replace(/[\s-]/g, '')
  return PREFIXES.find(([prefix]) => prefix.test(start))?.[1] ?? 'other'
}
