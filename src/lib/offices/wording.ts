import type { Point } from './geo'
import type { Office, OfficeSummary, OfficeType } from './office'

export const TYPE_NAMES: Record<OfficeType, string> = {
  HO: 'Head office',
  SO: 'Sub office',
  BO: 'Branch office',
}

const joinPlaces = (places: string[]): string => [...new Set(places)].filter(Boolean).join(', ')

export const districtLine = ({ district, state }: OfficeSummary): string => joinPlaces([district, state])

/** The best that is known of where an office is, ending in its PIN. */
export function locationLine({ address, taluk, district, state, pin }: Office): string {
  return `${joinPlaces([address, taluk, district, state])} ${pin}`.trim()
}

export const fullAddress = (office: Office): string => `${office.name}, ${locationLine(office)}`

/** No position is good to less than 100 m, so no distance is shown as zero. */
export function distanceText(km: number, approximate: boolean): string {
  // A decimal would promise more than a far, approximate position can give.
  const figure = km < (approximate ? 9.95 : 99.95) ? Math.max(0.1, km).toFixed(1) : km.toFixed(0)
  return `${approximate ? 'about ' : ''}${figure} km`
}

export const mapUrl = ({ lat, lon }: Point): string =>
  `https://www.google.com/maps/search/?api=1&query=${lat},${lon}`

export const dialUrl = (phone: string): string => `tel:${phone.replace(/\D/g, '')}`
