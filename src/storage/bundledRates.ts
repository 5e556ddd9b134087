import premiums from '@/data/premiums.json'
import savings from '@/data/savings.json'
import tariffs from '@/data/tariffs.json'
import type { SavingsTable } from '@/src/lib/interest/schema'
import type { TariffTable } from '@/src/lib/postage/schema'
import type { PremiumTable } from '@/src/lib/premium/schema'

export interface RateTables {
  tariffs: TariffTable
  premiums: PremiumTable
  savings: SavingsTable
}

export type RateKind = keyof RateTables

/** The tables that ship in the app. Tests check them against their schemas, so a launch need not. */
export const bundledRates = { tariffs, premiums, savings } as unknown as RateTables
