import type { ReactNode } from 'react'
import { Text } from '@/src/components/ui/Text'

/** Both licences ask for this credit. */
export function DirectoryCredit(): ReactNode {
  return (
    <Text variant="caption" ink="muted">
      From the All India Pincode Directory of the Department of Posts (Government Open Data License – India)
      and GeoNames (CC BY 4.0), cleaned for this app. Some positions are wrong, so ask before a long trip.
    </Text>
  )
}
