import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import type { SavedItem } from '@/src/lib/tracking/trackedItem'
import { useSavedItemActions } from './useSavedItems'

export interface UndoableDelete {
  /** The last item deleted. It stays on offer until the user leaves the screen: no timer to race. */
  deleted?: SavedItem
  failed?: 'delete' | 'undo'
  /** Resolves to false if the item is still stored. */
  remove: (item: SavedItem) => Promise<boolean>
  undo: () => Promise<void>
  dismiss: () => void
}

export function useUndoableDelete(): UndoableDelete {
  const actions = useSavedItemActions()
  const [state, setState] = useState<Pick<UndoableDelete, 'deleted' | 'failed'>>({})
  const dismiss = useCallback(() => setState({}), [])
  useFocusEffect(useCallback(() => dismiss, [dismiss]))

  const remove = useCallback(
    async (item: SavedItem) => {
      try {
        await actions.remove(item.articleNumber)
        setState({ deleted: item })
        return true
      } catch {
        setState(({ deleted }) => ({ deleted, failed: 'delete' }))
        return false
      }
    },
    [actions],
  )

  async function undo(): Promise<void> {
    const { deleted } = state
    if (!deleted) return
    const outcome = await actions.restore(deleted).catch(() => undefined)
    setState(outcome === 'saved' ? {} : { deleted, failed: 'undo' })
  }

  return { ...state, remove, undo, dismiss }
}
