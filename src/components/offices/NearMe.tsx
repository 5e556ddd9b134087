import type { ReactNode } from 'react'
import { Banner } from '@/src/components/ui/Banner'
import { Text } from '@/src/components/ui/Text'
import type { NearbyOffice } from '@/src/lib/offices/nearest'
import { distanceText } from '@/src/lib/offices/wording'
import { NearbyRows, useRowLimit } from './NearbyRows'

// Android's "approximate location" is good to about 2 km.
const MOST_PRECISE_ERROR_KM = 0.3

/** The offices nearest a fix that is good to within `errorKm`. */
export function NearMe({ offices, errorKm }: { offices: NearbyOffice[]; errorKm: number }): ReactNode {
  const limit = useRowLimit()
  const isCoarse = errorKm > MOST_PRECISE_ERROR_KM
  return (
    <>
      {isCoarse && (
        <Banner
          tone="warning"
          title={`Your location may be off by ${distanceText(errorKm, false)}`}
          detail="Allow precise location, or go outdoors and refresh."
        />
      )}
      <NearbyRows
        title={`The ${offices.length} nearest offices`}
        basis="In a straight line. “About” means that the office’s exact place is not known."
        offices={isCoarse ? offices.map((nearby) => ({ ...nearby, approximate: true })) : offices}
        limit={limit}
      />
      <Text variant="caption" ink="muted">
        Some village offices have no known place and are left out here. Their PIN finds them.
      </Text>
    </>
  )
}
