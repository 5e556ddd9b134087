import * as v from 'valibot'
import {
  about,
  codeSchema,
  codesOf,
  distinct,
  listOf,
  obeys,
  rising,
  twoDecimals,
  wholeNumber,
  wordsSchema,
  type Rule,
} from '@/src/lib/rates/schemaParts'
import { dateSchema, headerEntries, markSchema } from '@/src/lib/tables/header'

const gramsSchema = wholeNumber(1, 100_000)
const rupeesSchema = twoDecimals(0.01, 100_000)
const monthSchema = v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/))

const tariffSchema = v.strictObject({
  option: v.optional(codeSchema),
  row: v.optional(wordsSchema),
  part: v.optional(wordsSchema),
  bands: listOf(v.strictObject({ upToG: gramsSchema, rupees: rupeesSchema }), 1, 100),
  step: v.optional(v.strictObject({ grams: gramsSchema, rupees: rupeesSchema })),
})

const choiceSchema = v.strictObject({
  code: codeSchema,
  label: wordsSchema,
  initial: codeSchema,
  options: listOf(v.strictObject({ code: codeSchema, label: wordsSchema }), 2, 12),
})

const productSchema = v.strictObject({
  code: codeSchema,
  name: wordsSchema,
  mark: markSchema,
  maxWeightG: v.nullable(gramsSchema),
  since: v.optional(dateSchema),
  note: v.optional(wordsSchema),
  gst: v.optional(v.boolean()),
  registrationFee: v.optional(rupeesSchema),
  choice: v.optional(codeSchema),
  heavierGoesAs: v.optional(codeSchema),
  continues: v.optional(codeSchema),
  ended: v.optional(
    v.strictObject({
      on: v.union([dateSchema, monthSchema], 'Write the date as YYYY-MM-DD or YYYY-MM'),
      replacedBy: listOf(
        v.strictObject({
          product: codeSchema,
          registered: v.optional(v.boolean()),
          onlyFor: v.optional(wordsSchema),
        }),
        0,
        5,
      ),
    }),
  ),
  tariffs: listOf(tariffSchema, 1, 24),
})

const fieldsSchema = v.strictObject({
  kind: v.literal('tariffs'),
  ...headerEntries,
  maxWeightG: gramsSchema,
  gstPercent: twoDecimals(0, 50),
  notes: listOf(wordsSchema, 0, 10),
  choices: listOf(choiceSchema, 0, 20),
  products: listOf(productSchema, 1, 200),
})

export type Tariff = v.InferOutput<typeof tariffSchema>
export type Choice = v.InferOutput<typeof choiceSchema>
export type Product = v.InferOutput<typeof productSchema>
export type TariffTable = v.InferOutput<typeof fieldsSchema>

function bandRules({ bands, step }: Tariff, limit: number): Rule[] {
  return [
    [rising(bands.map(({ upToG }) => upToG)), 'list the bands from the lightest to the heaviest'],
    [
      bands.every(({ rupees }, index) => rupees >= (bands[index - 1]?.rupees ?? 0)),
      'a heavier band costs less than a lighter one',
    ],
    [
      step !== undefined || bands.some(({ upToG }) => upToG >= limit),
      `the bands stop short of ${limit} g, so add a band or a step, or lower maxWeightG`,
    ],
  ]
}

function layoutRules({ choice, tariffs }: Product, table: TariffTable): Rule[] {
  if (choice === undefined) {
    const sharesRow = (tariff: Tariff): boolean =>
      tariffs.some((other) => other !== tariff && other.row === tariff.row)
    return [
      [tariffs.every(({ option }) => !option), 'a tariff has an option, but the product has no choice'],
      [tariffs.length === 1 || tariffs.every(({ row }) => row), 'give each of several tariffs a row'],
      [
        tariffs.every((tariff) => sharesRow(tariff) === Boolean(tariff.part)),
        'give a part to the tariffs that share a row, and to no others',
      ],
      distinct(
        'row',
        tariffs.map(({ row, part }) => [row, part].join(' ').trim()),
      ),
    ]
  }
  const options = table.choices.find(({ code }) => code === choice)?.options
  if (!options) return [[false, `choice "${choice}" is not among the choices`]]
  return [
    [
      tariffs.length === options.length &&
        options.every(({ code }) => tariffs.some(({ option }) => option === code)),
      `give one tariff for each option: ${codesOf(options).join(', ')}`,
    ],
    [tariffs.every(({ row, part }) => !row && !part), 'with a choice, tariffs take no row or part'],
  ]
}

function referenceRules(product: Product, table: TariffTable): Rule[] {
  const { heavierGoesAs, continues, ended } = product
  const soldToday = (code: string): Product | undefined =>
    table.products.find((other) => other.code === code && other !== product && !other.ended)
  return [
    [
      !heavierGoesAs || Boolean(soldToday(heavierGoesAs)),
      `heavierGoesAs "${heavierGoesAs}" is not another product on sale`,
    ],
    [!continues || Boolean(soldToday(continues)), `continues "${continues}" is not another product on sale`],
    [!continues || Boolean(ended), 'only a product that has ended can have "continues"'],
    ...(ended?.replacedBy ?? []).flatMap(({ product: code, registered }): Rule[] => [
      [Boolean(soldToday(code)), `replacedBy "${code}" is not a product on sale`],
      [
        !registered || Boolean(soldToday(code)?.registrationFee),
        `replacedBy "${code}" has no registrationFee`,
      ],
    ]),
  ]
}

function tableRules(table: TariffTable): Rule[] {
  return [
    distinct('products', codesOf(table.products)),
    distinct('choices', codesOf(table.choices)),
    ...table.choices.flatMap(({ code, initial, options }) =>
      about(code, [
        distinct('options', codesOf(options)),
        [codesOf(options).includes(initial), `initial "${initial}" is not among the options`],
      ]),
    ),
    ...table.products.flatMap((product) =>
      about(product.code, [
        ...product.tariffs.flatMap((tariff) => bandRules(tariff, product.maxWeightG ?? table.maxWeightG)),
        ...layoutRules(product, table),
        ...referenceRules(product, table),
      ]),
    ),
  ]
}

export const tariffTableSchema = v.pipe(fieldsSchema, obeys(tableRules))
