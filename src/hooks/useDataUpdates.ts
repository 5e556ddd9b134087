import { onlineManager, useMutation, useQueries, useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { todayInIndia } from '@/src/lib/dates/day'
import { TABLE_KINDS, type TableKind } from '@/src/lib/tables/header'
import { RATE_KINDS, type Edition } from '@/src/lib/tables/tables'
import { bundledEdition } from '@/src/storage/downloadedTables'
import type { UpdateLog } from '@/src/storage/updateLog'
import { downloadedQuery, reloadTable } from './downloadedQuery'
import { updateLogQuery, updateTables, type UpdateProgress } from './updateTables'

// Mutations in one scope run in turn, so the quiet check and the button never write at once.
const scope = { id: 'data-update' }

export function useTableEditions(): { current: Edition; upcoming?: Edition }[] {
  const downloads = useQueries({ queries: TABLE_KINDS.map(downloadedQuery) })
  return TABLE_KINDS.map((kind, index) => {
    const { table, upcoming } = downloads[index]?.data ?? {}
    return { current: table ?? bundledEdition(kind), upcoming }
  })
}

export interface DataUpdate {
  check: () => void
  checking: boolean
  progress?: UpdateProgress
  /** The outcome of the last press of the button. */
  updated?: TableKind[]
  log?: UpdateLog
}

export function useDataUpdate(): DataUpdate {
  const client = useQueryClient()
  const [progress, setProgress] = useState<UpdateProgress>()
  const { mutate, isPending, data } = useMutation({
    scope,
    // The big table goes last, so that rates arrive even if the user gives up on it.
    mutationFn: () => updateTables(client, [...RATE_KINDS, 'offices'], setProgress),
    onSettled: () => setProgress(undefined),
  })
  return {
    check: () => mutate(),
    checking: isPending,
    progress,
    updated: data,
    log: useQuery(updateLogQuery).data,
  }
}

const DAY_MS = 24 * 3_600_000
const AFTER_START_UP_MS = 3000
const DATE_CHECK_MS = 60_000

/** Checks the small tables at most once a day, and starts using a waiting table when its day comes. */
export function useQuietUpdates(): void {
  const client = useQueryClient()
  const { mutate: checkIfDue } = useMutation({
    scope,
    mutationFn: async () => {
      const { checkedAt } = await client.fetchQuery(updateLogQuery)
      // A clock that was set back must not put the next check off for months.
      const due = !checkedAt || Math.abs(Date.now() - Date.parse(checkedAt)) >= DAY_MS
      if (due && onlineManager.isOnline()) await updateTables(client, RATE_KINDS)
    },
  })

  useEffect(() => {
    let day = todayInIndia()
    function startWaitingTables(): void {
      if (day === todayInIndia()) return
      day = todayInIndia()
      for (const kind of TABLE_KINDS) void reloadTable(client, kind)
    }
    const startUp = setTimeout(checkIfDue, AFTER_START_UP_MS)
    const clock = setInterval(startWaitingTables, DATE_CHECK_MS)
    const stopWatchingNetwork = onlineManager.subscribe((online) => online && checkIfDue())
    const foreground = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return
      startWaitingTables()
      checkIfDue()
    })
    return () => {
      clearTimeout(startUp)
      clearInterval(clock)
      stopWatchingNetwork()
      foreground.remove()
    }
  }, [client, checkIfDue])
}
