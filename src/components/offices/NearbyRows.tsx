import type { ReactNode } from 'react'
import { Announcement } from '@/src/components/ui/Announcement'
import { RowGroup } from '@/src/components/ui/Card'
import { Section } from '@/src/components/ui/Section'
import { Text } from '@/src/components/ui/Text'
import { useIsPainted } from '@/src/hooks/useIsPainted'
import type { NearbyOffice } from '@/src/lib/offices/nearest'
import { distanceText } from '@/src/lib/offices/wording'
import { OfficeRow } from './OfficeRow'

const FIRST_ROWS = 4

/** How many rows a screen draws: the first few at once, and the rest when those are painted. */
export const useRowLimit = (): number => (useIsPainted() ? Infinity : FIRST_ROWS)

export function NearbyRow({ office, km, approximate }: NearbyOffice): ReactNode {
  return (
    <OfficeRow office={office} distance={km === undefined ? 'Same PIN' : distanceText(km, approximate)} />
  )
}

interface Props {
  title: string
  /** What the distances are measured from. */
  basis: string
  offices: NearbyOffice[]
  limit: number
}

export function NearbyRows({ title, basis, offices, limit }: Props): ReactNode {
  if (offices.length === 0 || limit <= 0) return null
  return (
    <Section title={title}>
      <Announcement message={title}>
        <Text variant="caption" ink="muted">
          {basis}
        </Text>
      </Announcement>
      <RowGroup>
        {offices.slice(0, limit).map((nearby) => (
          <NearbyRow key={nearby.office.id} {...nearby} />
        ))}
      </RowGroup>
    </Section>
  )
}
