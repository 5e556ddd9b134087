import SearchX from 'lucide-react-native/icons/search-x'
import { useMemo, type ReactNode } from 'react'
import { Banner } from '@/src/components/ui/Banner'
import { EmptyState } from '@/src/components/ui/EmptyState'
import type { OfficeDirectory } from '@/src/lib/offices/directory'
import { NearbyRows, useRowLimit } from './NearbyRows'

/** A PIN's own offices, then its neighbours'. */
export function Surroundings({ directory, pin }: { directory: OfficeDirectory; pin: string }): ReactNode {
  const { inside, around, centre } = useMemo(() => directory.aroundPin(pin), [directory, pin])
  const limit = useRowLimit()
  const district = pin.slice(0, 3)
  if (inside.length + around.length === 0)
    return (
      <EmptyState
        icon={SearchX}
        title={`No office is listed under ${pin}`}
        detail={`Nor is any placed in its sorting district, ${district}. Check the digits.`}
      />
    )
  return (
    <>
      {inside.length === 0 && (
        <Banner
          tone="warning"
          title={`No office is listed under ${pin}`}
          detail={`These are in its sorting district, where PINs start with ${district}.`}
        />
      )}
      <NearbyRows
        title={`Offices in ${pin}`}
        basis={
          centre === 'pin'
            ? 'In a straight line from the centre of this PIN, not from you.'
            : 'The directory has no centre for this PIN, so there are no distances.'
        }
        offices={inside}
        limit={limit}
      />
      <NearbyRows
        title={centre === 'pin' ? 'Neighbouring PINs' : `Sorting district ${district}`}
        basis={
          centre === 'pin'
            ? `From the centre of ${pin} to the centre of each PIN.`
            : 'From the middle of the sorting district, not from you.'
        }
        offices={around}
        limit={limit - inside.length}
      />
    </>
  )
}
