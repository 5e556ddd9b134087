import { useCallback, useMemo, useState } from 'react'
import type { OfficeDirectory, Page } from '@/src/lib/offices/directory'
import { modeOfText, readOfficeQuery, type Query, type SearchMode } from '@/src/lib/offices/query'

const PAGE_SIZE = 50
const NO_OFFICES: Page = { offices: [], hasMore: false }

export interface OfficeSearch extends Page {
  text: string
  mode: SearchMode
  /** Only a chosen PIN mode gets the number pad: a name can start with digits, as "35 BB" does. */
  wantsNumberPad: boolean
  query: Query
  type: (text: string) => void
  chooseMode: (mode: SearchMode) => void
  showMore: () => void
}

export function useOfficeSearch(directory: OfficeDirectory | undefined): OfficeSearch {
  const [{ text, mode, wantsNumberPad, count }, setState] = useState({
    text: '',
    mode: 'name' as SearchMode,
    wantsNumberPad: false,
    count: PAGE_SIZE,
  })
  const query = useMemo(() => readOfficeQuery(text, mode), [text, mode])
  const matches = useMemo(() => {
    if (query.kind === 'hint') return undefined
    return query.kind === 'pin' ? directory?.inPin(query.pin) : directory?.named(query.words)
  }, [directory, query])
  const page = useMemo(() => matches?.(count) ?? NO_OFFICES, [matches, count])

  // These two keep their identity, so that a keystroke does not redraw the controls that hold them.
  const type = useCallback((typed: string) => {
    setState((state) => {
      const next = modeOfText(typed) ?? state.mode
      return {
        text: typed,
        mode: next,
        wantsNumberPad: state.wantsNumberPad && next === 'pin',
        count: PAGE_SIZE,
      }
    })
  }, [])
  const chooseMode = useCallback((next: SearchMode) => {
    setState((state) => ({ ...state, mode: next, wantsNumberPad: next === 'pin', count: PAGE_SIZE }))
  }, [])

  function showMore(): void {
    if (page.hasMore) setState((state) => ({ ...state, count: count + PAGE_SIZE }))
  }

  return { ...page, text, mode, wantsNumberPad, query, type, chooseMode, showMore }
}
