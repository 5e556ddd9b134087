import { onlineManager, type QueryClient } from '@tanstack/react-query'
import { services } from '@/src/api/services'
import { TrackingError, type TrackingFailure } from '@/src/lib/tracking/failure'
import { withLookup, type Lookup, type TrackedItem } from '@/src/lib/tracking/trackedItem'
import { savedItemActions } from './useSavedItems'

export interface StoredLookup extends Lookup {
  /** True when the item is saved but this answer could not be written to it. */
  storeFailed: boolean
}

interface LookupQuery {
  queryKey: ['lookup', string]
  queryFn: () => Promise<StoredLookup>
  staleTime: number
}

/** Asks the tracking service about an item, and updates its saved copy if it has one by then. */
export function lookupQuery(client: QueryClient, { articleNumber, itemType }: TrackedItem): LookupQuery {
  return {
    queryKey: ['lookup', articleNumber],
    staleTime: 0,
    queryFn: async () => {
      const reply = await services.tracking.track(articleNumber, itemType).catch((error: unknown) => {
        throw onlineManager.isOnline() ? error : new TrackingError({ kind: 'offline' })
      })
      const lookup = { ...reply, checkedAt: new Date().toISOString() }
      const storeFailed = await savedItemActions(client)
        .change(articleNumber, (item) => withLookup(item, lookup))
        .then(
          () => false,
          () => true,
        )
      return { ...lookup, storeFailed }
    },
  }
}

export const failureOf = (error: unknown): TrackingFailure =>
  error instanceof TrackingError ? error.failure : { kind: 'unanswered' }
