import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import { openDirectory, type OfficeDirectory } from '@/src/lib/offices/directory'
import { loadBundledOffices } from '@/src/storage/bundledOffices'
import { downloadedQuery } from './downloadedQuery'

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
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => void queryClient.prefetchQuery(directoryQuery))
    })
    return () => {
      cancelAnimationFrame(frame)
      clearTimeout(timer)
    }
  }, [queryClient])
}
