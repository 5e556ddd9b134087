import { bundledRates, type RateKind, type RateTables } from '@/src/storage/bundledRates'

/** The table that a calculator works from. */
export function useRateTable<Kind extends RateKind>(kind: Kind): RateTables[Kind] {
  return bundledRates[kind]
}
