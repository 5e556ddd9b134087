import type { QueryClient } from '@tanstack/react-query'
import { todayInIndia } from '@/src/lib/dates/day'
import type { TableKind } from '@/src/lib/tables/header'
import { readDownloaded, type Downloaded } from '@/src/storage/downloadedTables'

interface DownloadedQuery<Kind extends TableKind> {
  queryKey: ['downloaded', Kind]
  queryFn: () => Promise<Downloaded<Kind>>
  gcTime: number
  structuralSharing: false
}

/** What has been downloaded of one kind. It never fails: a bad download just counts as none. */
export function downloadedQuery<Kind extends TableKind>(kind: Kind): DownloadedQuery<Kind> {
  return {
    queryKey: ['downloaded', kind],
    queryFn: () => readDownloaded(kind, todayInIndia()),
    gcTime: Infinity,
    structuralSharing: false,
  }
}

/** Makes the screens use what is stored now. */
export async function reloadTable(client: QueryClient, kind: TableKind): Promise<void> {
  await client.invalidateQueries({ queryKey: ['downloaded', kind], refetchType: 'all' })
  await client.invalidateQueries({ queryKey: ['table', kind], refetchType: 'all' })
}
