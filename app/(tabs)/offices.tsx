import type { ReactNode } from 'react'
import { DirectoryPending } from '@/src/components/offices/DirectoryPending'
import { OfficeList } from '@/src/components/offices/OfficeList'
import { SearchField, SearchOptions } from '@/src/components/offices/SearchControls'
import { SearchStatus } from '@/src/components/offices/SearchStatus'
import { ScreenFrame } from '@/src/components/ui/Screen'
import { useOfficeDirectory } from '@/src/hooks/useOfficeDirectory'
import { useOfficeSearch } from '@/src/hooks/useOfficeSearch'

export default function OfficeSearchScreen(): ReactNode {
  const load = useOfficeDirectory()
  const search = useOfficeSearch(load.data)
  const header = (
    <>
      <SearchOptions search={search} />
      {load.data ? <SearchStatus search={search} /> : <DirectoryPending load={load} />}
    </>
  )
  return (
    <ScreenFrame title="Office Search">
      <SearchField search={search} />
      <OfficeList search={search} header={header} />
    </ScreenFrame>
  )
}
