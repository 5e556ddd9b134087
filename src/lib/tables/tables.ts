import * as v from 'valibot'
import { savingsTableSchema } from '@/src/lib/interest/schema'
import { officeTableSchema } from '@/src/lib/offices/schema'
import { tariffTableSchema } from '@/src/lib/postage/schema'
import { premiumTableSchema } from '@/src/lib/premium/schema'
import { dateSchema, TABLE_FORMAT, TABLE_KINDS, versionSchema, type TableKind } from './header'

export const TABLE_SCHEMAS = {
  offices: officeTableSchema,
  tariffs: tariffTableSchema,
  premiums: premiumTableSchema,
  savings: savingsTableSchema,
}
export type Tables = { [Kind in TableKind]: v.InferOutput<(typeof TABLE_SCHEMAS)[Kind]> }

/** The three small tables, which the calculators read. */
export const RATE_KINDS = ['tariffs', 'premiums', 'savings'] as const

/** As JSON without spaces. The small tables share Android's 6 MB store with the saved items. */
export const mostBytesOf = (kind: TableKind): number => (kind === 'offices' ? 30_000_000 : 200_000)

/** One entry of `GET /data/manifest`. */
export const editionSchema = v.object({
  kind: v.picklist(TABLE_KINDS),
  version: versionSchema,
  effectiveFrom: dateSchema,
})
export type Edition = v.InferOutput<typeof editionSchema>

export const editionOf = ({ kind, version, effectiveFrom }: Edition): Edition => ({
  kind,
  version,
  effectiveFrom,
})

export const hasNewerFormat = (json: unknown): boolean =>
  v.is(v.object({ format: v.pipe(v.number(), v.gtValue(TABLE_FORMAT)) }), json)

/** Checks a table whole. The error names the first field at fault. */
export function parseTable<Kind extends TableKind>(kind: Kind, json: unknown): Tables[Kind] {
  const parsed = v.safeParse(TABLE_SCHEMAS[kind], json, { abortEarly: true })
  if (parsed.success) return parsed.output as Tables[Kind]
  const [issue] = parsed.issues
  throw new Error([v.getDotPath(issue), issue.message].filter(Boolean).join(': '))
}
