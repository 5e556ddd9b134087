import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect, useMemo } from 'react'
import type { TrackingFailure } from '@/src/lib/tracking/failure'
import type { ItemType } from '@/src/lib/tracking/itemTypes'
import { isAnotherItem, uncheckedItem, withLookup, type TrackedItem } from '@/src/lib/tracking/trackedItem'
import { failureOf, lookupQuery } from './lookupQuery'
import { useOnline } from './useOnline'
import { useSavedItems } from './useSavedItems'

export interface TrackedItemView {
  item: TrackedItem
  saved: boolean
  /** Why the item may be out of date, or has nothing to show. */
  problem?: TrackingFailure | { kind: 'noRecord'; sample: boolean }
  /** What the source now has under a saved item's number, when that is a different item. */
  otherItem?: TrackedItem
  storeFailed: boolean
  refreshing: boolean
  refresh: () => Promise<unknown>
}

// Long enough that the answer which Track just fetched is not fetched again.
const JUST_FETCHED_MS = 10_000

/** An item from its saved copy at once, then from the network. */
export function useTrackedItem(number: string, chosenType: ItemType | undefined): TrackedItemView {
  const client = useQueryClient()
  const online = useOnline()
  const savedItems = useSavedItems()
  const saved = savedItems.data?.find(({ articleNumber }) => articleNumber === number)
  const unchecked = useMemo(() => uncheckedItem(number, chosenType), [number, chosenType])

  const { data, error, isFetching, refetch } = useQuery({
    ...lookupQuery(client, saved ?? unchecked),
    enabled: !savedItems.isPending,
    staleTime: JUST_FETCHED_MS,
    refetchOnReconnect: 'always',
  })
  useEffect(
    () => () => void client.invalidateQueries({ queryKey: ['lookup', number], refetchType: 'none' }),
    [client, number],
  )

  const shown = useMemo(() => {
    if (!data) return { item: saved ?? unchecked }
    if (!saved) return { item: withLookup(unchecked, data) }
    if (isAnotherItem(saved, data)) return { item: saved, otherItem: withLookup(unchecked, data) }
    return { item: data.storeFailed ? withLookup(saved, data) : saved }
  }, [data, saved, unchecked])

  function problem(): TrackedItemView['problem'] {
    if (!online) return { kind: 'offline' }
    if (error) return failureOf(error)
    return data && !data.record ? { kind: 'noRecord', sample: data.sample } : undefined
  }

  return {
    ...shown,
    saved: Boolean(saved),
    problem: problem(),
    storeFailed: Boolean(saved && data?.storeFailed),
    refreshing: isFetching,
    refresh: () => refetch({ cancelRefetch: false }),
  }
}
