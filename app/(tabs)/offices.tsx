import type { ReactNode } from 'react'
import { DirectoryPending } from '@/src/components/offices/DirectoryPending'
import { OfficeList } from '@/src/components/offices/OfficeList'
import { Rehearsal } from '@/src/components/offices/Rehearsal'
import { SearchField, SearchOptions } from '@/src/components/offices/SearchControls'
import { SearchStatus } from '@/src/components/offices/SearchStatus'
import { ScreenFrame } from '@/src/components/ui/Screen'
import { useOfficeDirectory } from '@/src/hooks/useOfficeDirectory'
import { useOfficeSearch } from '@/src/hooks/useOfficeSearch'

// Apart from the frame, so that a keystroke does not redraw it.
function Finder({ load }: { load: ReturnType<typeof useOfficeDirectory> }): ReactNode {
  const search = useOfficeSearch(load.data)
  const { mode, query } = search
  const header = (
    <>
      <SearchOptions mode={mode} chooseMode={search.chooseMode} />
      {load.data ? <SearchStatus search={search} /> : <DirectoryPending load={load} />}
    </>
  )
  return (
    <>
      <SearchField
        mode={mode}
        wantsNumberPad={search.wantsNumberPad}
        type={search.type}
        isEmpty={!search.text}
        error={query.kind === 'hint' && query.isMistake ? query.hint : undefined}
      />
      <OfficeList search={search} header={header} />
    </>
  )
}

export default function OfficeSearchScreen(): ReactNode {
  const load = useOfficeDirectory()
  return (
    <ScreenFrame title="Office Search">
      <Finder load={load} />
      {load.data && <Rehearsal directory={load.data} />}
    </ScreenFrame>
  )
}
