import { useDeferredValue, type ReactNode } from 'react'
import { RowGroup } from '@/src/components/ui/Card'
import { Section } from '@/src/components/ui/Section'
import { Announcement } from '@/src/components/ui/Announcement'
import { Text } from '@/src/components/ui/Text'
import type { NearbyOffice } from '@/src/lib/offices/nearest'
import { distanceText } from '@/src/lib/offices/wording'
import { OfficeRow } from './OfficeRow'

interface Props {
  title: string
  /** What the distances are measured from. */
  basis: string
  offices: NearbyOffice[]
  /** How many rows an earlier list has on the same screen. */
  rowsAbove?: number
}

const FIRST_ROWS = 4

export function NearbyRows({ title, basis, offices, rowsAbove = 0 }: Props): ReactNode {
  // The first rows are painted at once, and the rest straight after.
  const isSettled = useDeferredValue(true, false)
  const drawn = isSettled ? offices : offices.slice(0, Math.max(0, FIRST_ROWS - rowsAbove))
  if (drawn.length === 0) return null
  return (
    <Section title={title}>
      <Announcement message={title}>
        <Text variant="caption" ink="muted">
          {basis}
        </Text>
      </Announcement>
      <RowGroup>
        {drawn.map(({ office, km, approximate }) => (
          <OfficeRow
            key={office.id}
            office={office}
            distance={km === undefined ? 'Same PIN' : distanceText(km, approximate)}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
