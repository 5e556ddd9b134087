import { onlineManager, useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query'
import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import type { TrackingFailure } from '@/src/lib/tracking/failure'
import { isFinished } from '@/src/lib/tracking/history'
import { isAnotherItem } from '@/src/lib/tracking/trackedItem'
import { failureOf, lookupQuery } from './lookupQuery'
import { savedItemsQuery } from './useSavedItems'

export interface RefreshOutcome {
  unfinished: number
  updated: number
  failure?: TrackingFailure
}

const AT_A_TIME = 3
// Past this the service is plainly down, and 100 more timeouts would keep the spinner up for minutes.
const MOST_FAILURES_IN_A_ROW = 3

async function refreshUnfinished(client: QueryClient): Promise<RefreshOutcome> {
  const waiting = (await client.ensureQueryData(savedItemsQuery)).filter(
    ({ lastStatus }) => !isFinished(lastStatus),
  )
  const outcome: RefreshOutcome = { unfinished: waiting.length, updated: 0 }
  let failuresInARow = 0

  async function work(): Promise<void> {
    for (
      let item = waiting.shift();
      item && failuresInARow < MOST_FAILURES_IN_A_ROW;
      item = waiting.shift()
    ) {
      try {
        const lookup = await client.fetchQuery(lookupQuery(client, item))
        failuresInARow = 0
        const answered = lookup.record ? !isAnotherItem(item, lookup) : item.events.length === 0
        if (answered && !lookup.storeFailed) outcome.updated++
      } catch (error) {
        failuresInARow++
        outcome.failure = failureOf(error)
      }
    }
  }
  await Promise.all(Array.from({ length: AT_A_TIME }, work))
  return outcome
}

/** Refreshes the saved items that are still on their way: on request, and when the network returns. */
export function useRefreshSaved(): { refresh: () => void; refreshing: boolean; outcome?: RefreshOutcome } {
  const client = useQueryClient()
  const { mutate, reset, isPending, data } = useMutation({
    mutationKey: ['refresh-saved'],
    mutationFn: () => refreshUnfinished(client),
  })
  const refresh = useCallback(() => {
    if (!client.isMutating({ mutationKey: ['refresh-saved'] })) mutate()
  }, [client, mutate])

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = onlineManager.subscribe((online) => online && refresh())
      return () => {
        unsubscribe()
        if (!client.isMutating({ mutationKey: ['refresh-saved'] })) reset()
      }
    }, [client, refresh, reset]),
  )
  return { refresh, refreshing: isPending, outcome: data }
}
