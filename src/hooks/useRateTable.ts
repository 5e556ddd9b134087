import { useQueries, useQuery } from '@tanstack/react-query'
import { RATE_KINDS, type Tables } from '@/src/lib/tables/tables'
import { bundledRates, type RateKind } from '@/src/storage/bundledRates'
import { downloadedQuery } from './downloadedQuery'

/** The table that a calculator works from: the downloaded one if there is one in effect. */
export function useRateTable<Kind extends RateKind>(kind: Kind): Tables[Kind] {
  return useQuery(downloadedQuery(kind)).data?.table ?? (bundledRates as Tables)[kind]
}

/** The screens wait for this, so that an outdated rate never shows, even for a frame. */
export function useRateTablesReady(): boolean {
  return useQueries({ queries: RATE_KINDS.map(downloadedQuery) }).every(({ isPending }) => !isPending)
}
