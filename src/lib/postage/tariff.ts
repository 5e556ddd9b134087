import { grouped, hundredths, type Paise } from '@/src/lib/numbers/money'
import { checked, type Reading } from '@/src/lib/numbers/reading'
import { GRAMS, readNumber } from '@/src/lib/numbers/readNumber'
import type { Tariff, TariffTable } from './schema'

/** The first band that holds the weight; past the last band, a step for each further weight or part of it. */
export function tariffFor({ bands, step }: Tariff, grams: number): Paise {
  const band = bands.find(({ upToG }) => grams <= upToG)
  if (band) return hundredths(band.rupees)
  const last = bands[bands.length - 1]
  if (!last || !step) throw new Error(`The tariff does not reach ${grams} g`)
  return hundredths(last.rupees) + Math.ceil((grams - last.upToG) / step.grams) * hundredths(step.rupees)
}

export function readWeight(typed: string, { maxWeightG }: TariffTable): Reading<number> {
  return checked(readNumber(typed, GRAMS), (grams) => {
    const limits = `from 1 to ${grouped(maxWeightG)} g`
    if (!Number.isInteger(grams)) return `Enter whole grams, ${limits}. 1 kg is 1,000 g`
    return grams < 1 || grams > maxWeightG ? `Enter a weight ${limits}` : undefined
  })
}
