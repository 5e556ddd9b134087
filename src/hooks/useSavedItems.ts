import {
  queryOptions,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useMemo } from 'react'
import { tidyLabel } from '@/src/lib/tracking/label'
import type { SavedItem, TrackedItem } from '@/src/lib/tracking/trackedItem'
import {
  addSavedItem,
  changeSavedItem,
  readSavedItems,
  removeSavedItem,
  SavedItemsFull,
} from '@/src/storage/savedItems'

const newestFirst = (items: SavedItem[]): SavedItem[] =>
  items.sort((a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt))

export const savedItemsQuery = queryOptions({
  queryKey: ['saved'],
  queryFn: () => readSavedItems().then(newestFirst),
  gcTime: Infinity,
  // Changes keep the other items' objects, so a deep comparison of every history would find nothing.
  structuralSharing: false,
})

export const useSavedItems = (): UseQueryResult<SavedItem[]> => useQuery(savedItemsQuery)

/** Each change shows only after it is stored, and rejects if it could not be. */
export interface SavedItemActions {
  save: (item: TrackedItem, label: string, replacing?: string[]) => Promise<'saved' | 'full'>
  restore: (item: SavedItem) => Promise<'saved' | 'full'>
  change: (number: string, change: (item: SavedItem) => SavedItem) => Promise<void>
  rename: (number: string, label: string) => Promise<void>
  remove: (number: string) => Promise<void>
}

export function savedItemActions(client: QueryClient): SavedItemActions {
  function show(gone: string[], item?: SavedItem): void {
    client.setQueryData(savedItemsQuery.queryKey, (items) => {
      const others = items?.filter(({ articleNumber }) => !gone.includes(articleNumber))
      return others && newestFirst(item ? [item, ...others] : others)
    })
  }

  async function add(item: SavedItem, replacing: string[] = []): Promise<'saved' | 'full'> {
    try {
      show([item.articleNumber, ...replacing], await addSavedItem(item, replacing))
      return 'saved'
    } catch (error) {
      // The list may be behind the store: another window saved an item, or only half of this was done.
      await client.invalidateQueries({ queryKey: savedItemsQuery.queryKey })
      if (error instanceof SavedItemsFull) return 'full'
      throw error
    }
  }

  const change: SavedItemActions['change'] = async (number, edit) =>
    show([number], await changeSavedItem(number, edit))

  return {
    save: (item, label, replacing) =>
      add({ ...item, label: tidyLabel(label), savedAt: new Date().toISOString() }, replacing),
    restore: (item) => add(item),
    change,
    rename: (number, label) => change(number, (item) => ({ ...item, label: tidyLabel(label) })),
    remove: (number) => removeSavedItem(number).then(() => show([number])),
  }
}

export function useSavedItemActions(): SavedItemActions {
  const client = useQueryClient()
  return useMemo(() => savedItemActions(client), [client])
}
