import type { QueryClient } from '@tanstack/react-query'
import * as v from 'valibot'
import { services } from '@/src/api/services'
import { todayInIndia } from '@/src/lib/dates/day'
import type { TableKind } from '@/src/lib/tables/header'
import { editionSchema, hasNewerFormat, parseTable } from '@/src/lib/tables/tables'
import { UpdateError } from '@/src/lib/tables/updateFailure'
import { isNewer } from '@/src/lib/tables/versions'
import { bundledEdition, storeDownloaded } from '@/src/storage/downloadedTables'
import { readUpdateLog, writeUpdateLog, type UpdateLog } from '@/src/storage/updateLog'
import { downloadedQuery, reloadTable } from './downloadedQuery'

export interface UpdateProgress {
  kind: TableKind
  bytes: number
}

export const updateLogQuery = { queryKey: ['update-log'], queryFn: readUpdateLog, gcTime: Infinity }

/** Resolves to true if there was a newer table and it is now stored. */
async function updateTable(
  client: QueryClient,
  kind: TableKind,
  manifest: { kind: string }[],
  onProgress?: (progress: UpdateProgress) => void,
): Promise<boolean> {
  const offer = manifest.find((entry) => entry.kind === kind)
  if (!offer) return false
  const { table: current, upcoming } = await client.fetchQuery(downloadedQuery(kind))
  const heldVersion = (upcoming ?? current ?? bundledEdition(kind)).version
  if (!isNewer(v.parse(editionSchema, offer).version, heldVersion)) return false

  onProgress?.({ kind, bytes: 0 })
  const json = await services.dataUpdates.table(kind, (bytes) => onProgress?.({ kind, bytes }))
  if (hasNewerFormat(json)) throw new UpdateError('tooNew')
  const table = parseTable(kind, json)
  // During a roll-out, the table can come from an older replica than the manifest did.
  if (!isNewer(table.version, heldVersion)) throw new UpdateError('invalid')
  await storeDownloaded(table, todayInIndia()).catch(() => {
    throw new UpdateError('notStored')
  })
  await reloadTable(client, kind)
  return true
}

/** Updates each kind that has a newer version, and resolves to those. Failures go to the log alone. */
export async function updateTables(
  client: QueryClient,
  kinds: readonly TableKind[],
  onProgress?: (progress: UpdateProgress) => void,
): Promise<TableKind[]> {
  const at = new Date().toISOString()
  let { errors } = await client.fetchQuery(updateLogQuery)

  async function logged<T>(
    part: UpdateLog['errors'][number]['part'],
    work: () => Promise<T>,
  ): Promise<T | undefined> {
    errors = errors.filter((error) => error.part !== part)
    try {
      return await work()
    } catch (error) {
      errors.push({
        part,
        at,
        message: (error instanceof UpdateError ? error : new UpdateError('invalid')).message,
      })
      return undefined
    }
  }

  // Entries are checked one by one, so that a kind added later, or one bad entry, stops nothing else.
  const manifest = await logged('manifest', async () =>
    v.parse(v.array(v.looseObject({ kind: v.string() })), await services.dataUpdates.manifest()),
  )
  const updated: TableKind[] = []
  for (const kind of kinds) {
    if (manifest && (await logged(kind, () => updateTable(client, kind, manifest, onProgress))))
      updated.push(kind)
  }

  const log = { checkedAt: at, errors }
  client.setQueryData(updateLogQuery.queryKey, log)
  // On a full disk the log still shows until the app closes.
  await writeUpdateLog(log).catch(() => {})
  return updated
}
