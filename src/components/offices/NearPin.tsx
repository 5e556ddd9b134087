import SearchX from 'lucide-react-native/icons/search-x'
import { useMemo, useState, type ReactNode } from 'react'
import { Banner } from '@/src/components/ui/Banner'
import { EmptyState } from '@/src/components/ui/EmptyState'
import { Field } from '@/src/components/ui/Field'
import type { OfficeDirectory } from '@/src/lib/offices/directory'
import { readOfficeQuery } from '@/src/lib/offices/query'
import { NearbyRows } from './NearbyRows'

function Surroundings({ directory, pin }: { directory: OfficeDirectory; pin: string }): ReactNode {
  const { inside, around, centre } = useMemo(() => directory.aroundPin(pin), [directory, pin])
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
      />
      <NearbyRows
        title={centre === 'pin' ? 'Neighbouring PINs' : `Sorting district ${district}`}
        basis={
          centre === 'pin'
            ? `From the centre of ${pin} to the centre of each PIN.`
            : 'From the middle of the sorting district, not from you.'
        }
        offices={around}
        rowsAbove={inside.length}
      />
    </>
  )
}

interface Props {
  directory: OfficeDirectory
  /** While hidden, it keeps what was typed. */
  isShown: boolean
  firstText: string
  onType: () => void
}

export function NearPin({ directory, isShown, firstText, onType }: Props): ReactNode {
  const [text, setText] = useState(firstText)
  if (!isShown) return null

  function type(typed: string): void {
    setText(typed)
    onType()
  }

  const query = readOfficeQuery(text, 'pin')
  const note = query.kind === 'hint' ? { [query.isMistake ? 'error' : 'hint']: query.hint } : {}
  return (
    <>
      <Field label="PIN code" inputMode="numeric" value={text} onChangeText={type} {...note} />
      {query.kind === 'pin' && <Surroundings directory={directory} pin={query.pin} />}
    </>
  )
}
