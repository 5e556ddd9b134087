import { hundredths, percentOf, type Paise } from '@/src/lib/numbers/money'
import { byCode } from '@/src/lib/rates/byCode'
import type { Choice, Product, Tariff, TariffTable } from './schema'
import { tariffFor } from './tariff'

export interface PostageRequest {
  grams: number
  /** A product's code. All are quoted without it. */
  product?: string
  /** The option picked for each choice, by their codes. */
  picked: ReadonlyMap<string, string>
}

export interface Price {
  tariff: Paise
  /** Only where GST is known to apply. */
  withGst?: Paise
  /** Tells apart two prices on one line, such as "to 500 km". */
  part?: string
}

export interface PriceLine {
  /** The distance or zone, where a product has several lines. */
  label?: string
  prices: Price[]
}

export interface Selection {
  choice: Choice
  option: Choice['options'][number]
}

export interface Replacement {
  name: string
  /** The lowest and highest of today's tariffs. Absent when it cannot carry the weight. */
  range?: [Paise, Paise]
  onlyFor?: string
  selection?: Selection
}

export interface PostageQuote {
  product: Product
  /** Empty when the weight is over `limitG`. */
  lines: PriceLine[]
  limitG: number
  /** Set when the item is too heavy for the product and is priced as this one. */
  goesAs?: Product
  selection?: Selection
  replacements: Replacement[]
}

/** The products that a user can ask for by name. */
export const itemTypes = (table: TariffTable): Product[] =>
  table.products.filter(({ continues }) => !continues)

const limitOf = (product: Product, table: TariffTable): number => product.maxWeightG ?? table.maxWeightG

function selectionOf(
  product: Product,
  table: TariffTable,
  { picked }: PostageRequest,
): Selection | undefined {
  if (!product.choice) return undefined
  const choice = byCode(table.choices, product.choice)
  const option = choice.options.find(({ code }) => code === picked.get(choice.code))
  return { choice, option: option ?? byCode(choice.options, choice.initial) }
}

/** One line for each row of the product, or for each option of its choice unless one is selected. */
function linesOf(product: Product, table: TariffTable, grams: number, selection?: Selection): PriceLine[] {
  if (grams > limitOf(product, table)) return []
  const priceOf = (rates: Tariff): Price => {
    const tariff = tariffFor(rates, grams)
    return {
      tariff,
      withGst: product.gst ? tariff + percentOf(tariff, table.gstPercent) : undefined,
      part: rates.part,
    }
  }
  const pricesFor = (key: 'option' | 'row', value?: string): Price[] => {
    const prices = product.tariffs.filter((rates) => rates[key] === value).map(priceOf)
    const alike = prices.every(({ tariff }) => tariff === prices[0]?.tariff)
    return alike ? prices.slice(0, 1).map((price) => ({ ...price, part: undefined })) : prices
  }

  if (selection) return [{ prices: pricesFor('option', selection.option.code) }]
  if (product.choice) {
    return byCode(table.choices, product.choice).options.map(({ code, label }) => ({
      label,
      prices: pricesFor('option', code),
    }))
  }
  return [...new Set(product.tariffs.map(({ row }) => row))].map((label) => ({
    label,
    prices: pricesFor('row', label),
  }))
}

/** The product that takes over when an item is too heavy for this one. */
function heavierProduct(product: Product, table: TariffTable, grams: number): Product | undefined {
  const { heavierGoesAs } = product
  return heavierGoesAs && grams > limitOf(product, table) ? byCode(table.products, heavierGoesAs) : undefined
}

function replacementsOf({ ended }: Product, table: TariffTable, request: PostageRequest): Replacement[] {
  return (ended?.replacedBy ?? []).map(({ product: code, registered, onlyFor }) => {
    const named = byCode(table.products, code)
    const product = heavierProduct(named, table, request.grams) ?? named
    const selection = selectionOf(product, table, request)
    const fee = registered ? hundredths(product.registrationFee ?? 0) : 0
    const tariffs = linesOf(product, table, request.grams, selection).flatMap(({ prices }) =>
      prices.map(({ tariff }) => tariff + fee),
    )
    return {
      name: fee > 0 ? `${product.name} with registration` : product.name,
      range: tariffs.length > 0 ? [Math.min(...tariffs), Math.max(...tariffs)] : undefined,
      selection,
      onlyFor,
    }
  })
}

function quoteProduct(product: Product, table: TariffTable, request: PostageRequest): PostageQuote {
  const goesAs = heavierProduct(product, table, request.grams)
  const selection = goesAs ? undefined : selectionOf(product, table, request)
  return {
    product,
    lines: linesOf(goesAs ?? product, table, request.grams, selection),
    limitG: limitOf(goesAs ?? product, table),
    goesAs,
    selection,
    replacements: replacementsOf(product, table, request),
  }
}

/** The tariffs for a weight, in the table's order. */
export function quotePostage(table: TariffTable, request: PostageRequest): PostageQuote[] {
  return table.products
    .filter(({ code, continues }) => request.product === undefined || request.product === (continues ?? code))
    .filter(
      ({ continues }) => !continues || request.grams > limitOf(byCode(table.products, continues), table),
    )
    .map((product) => quoteProduct(product, table, request))
}
