import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import { openDirectory, type OfficeDirectory } from '@/src/lib/offices/directory'
import { loadBundledOffices } from '@/src/storage/bundledOffices'
import { downloadedQuery } from './downloadedQuery'
import { afterNextPaint } from './useIsPainted'

const directoryQuery = queryOptions({
  queryKey: ['table', 'offices'],
  queryFn: async ({ client }) => {
    const { table } = await client.fetchQuery(downloadedQuery('offices'))
    return openDirectory(table ?? (await loadBundledOffices()))
  },
  gcTime: Infinity,
})

export const useOfficeDirectory = (): UseQueryResult<OfficeDirectory> => useQuery(directoryQuery)

/** Loads the directory once the first screen is painted, so that it never delays start-up. */
export function usePreloadOffices(): void {
  const queryClient = useQueryClient()
  useEffect(() => afterNextPaint(() => void queryClient.prefetchQuery(directoryQuery)), [queryClient])
}
