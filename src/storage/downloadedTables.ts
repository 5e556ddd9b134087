import AsyncStorage from '@react-native-async-storage/async-storage'
import * as v from 'valibot'
import { BUNDLED_OFFICES_HEADER } from '@/src/lib/offices/bundledHeader'
import { layoutSchema } from '@/src/lib/offices/layout'
import type { TableKind } from '@/src/lib/tables/header'
import { editionOf, editionSchema, TABLE_SCHEMAS, type Edition, type Tables } from '@/src/lib/tables/tables'
import { compareVersions, isNewer } from '@/src/lib/tables/versions'
import { bundledRates } from './bundledRates'
import { largeTextStore } from './largeTextStore'
import { smallTextStore, type TextStore } from './textStore'

const FORMAT_VERSION = 1

const bundleSchema = v.object({ ...editionSchema.entries, fetchedAt: v.string(), fingerprint: v.string() })
type DataBundle = v.InferOutput<typeof bundleSchema>

const indexSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), bundles: v.array(bundleSchema) }),
)

// The office table's whole check takes seconds on a phone. It passed when it came, and its fingerprint still holds.
const SCHEMAS_ON_READ = { ...TABLE_SCHEMAS, offices: layoutSchema }

const indexKey = (kind: TableKind): string => `table-index/${kind}`
const storeFor = (kind: TableKind): TextStore => (kind === 'offices' ? largeTextStore : smallTextStore)
const nameOf = ({ kind, version }: Edition): string => `${kind}-${version}.json`

export const bundledEdition = (kind: TableKind): Edition =>
  editionOf(kind === 'offices' ? BUNDLED_OFFICES_HEADER : bundledRates[kind])

/** Newest first. A download that this release's own table has overtaken no longer counts. */
async function readIndex(kind: TableKind): Promise<DataBundle[]> {
  const index = v.safeParse(indexSchema, await AsyncStorage.getItem(indexKey(kind)).catch(() => null))
  return (index.success ? index.output.bundles : [])
    .filter(({ version }) => isNewer(version, bundledEdition(kind).version))
    .sort((a, b) => compareVersions(b.version, a.version))
}

async function readTable<Kind extends TableKind>(
  kind: Kind,
  bundle: DataBundle,
): Promise<Tables[Kind] | undefined> {
  try {
    const { text, fingerprint } = await storeFor(kind).read(nameOf(bundle))
    return fingerprint === bundle.fingerprint
      ? (v.parse(SCHEMAS_ON_READ[kind], JSON.parse(text)) as Tables[Kind])
      : undefined
  } catch {
    return undefined
  }
}

export interface Downloaded<Kind extends TableKind> {
  /** The newest sound download that is in effect. Without one, the bundled table serves. */
  table?: Tables[Kind]
  /** The newest sound download whose day has not come. */
  upcoming?: Edition
}

export async function readDownloaded<Kind extends TableKind>(
  kind: Kind,
  today: string,
): Promise<Downloaded<Kind>> {
  let upcoming: Edition | undefined
  for (const bundle of await readIndex(kind)) {
    const table = await readTable(kind, bundle)
    if (table && bundle.effectiveFrom <= today) return { table, upcoming }
    upcoming ??= table && editionOf(bundle)
  }
  return { upcoming }
}

async function removeUnlisted(kind: TableKind): Promise<void> {
  const store = storeFor(kind)
  const listed = (await readIndex(kind)).map(nameOf)
  for (const name of await store.names()) {
    if (name.startsWith(`${kind}-`) && !listed.includes(name)) await store.remove(name)
  }
}

/** The text goes under a name of its own, so the one write of the index is what switches to it. */
export async function storeDownloaded(table: Tables[TableKind], today: string): Promise<void> {
  const { kind, effectiveFrom, version } = table
  try {
    const fingerprint = await storeFor(kind).write(nameOf(table), JSON.stringify(table))
    const older = (await readIndex(kind)).filter((other) => other.version !== version)
    const inEffect = older.find((other) => other.effectiveFrom <= today)
    // An older download is kept only for the days before this one takes effect.
    const stillNeeded = older.filter((other) =>
      other === inEffect
        ? effectiveFrom > today
        : other.effectiveFrom > today && other.effectiveFrom < effectiveFrom,
    )
    const bundles = [
      { ...editionOf(table), fetchedAt: new Date().toISOString(), fingerprint },
      ...stillNeeded,
    ]
    await AsyncStorage.setItem(indexKey(kind), JSON.stringify({ version: FORMAT_VERSION, bundles }))
  } finally {
    // Leftovers only take space, and the next update tries again.
    await removeUnlisted(kind).catch(() => {})
  }
}
