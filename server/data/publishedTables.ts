import { createHash } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'
import { gzip } from 'node:zlib'
import { TABLE_KINDS, type TableKind } from '@/src/lib/tables/header'
import { editionOf, mostBytesOf, parseTable, type Edition } from '@/src/lib/tables/tables'

export interface PublishedJson {
  plain: Buffer
  gzipped: Buffer
  etag: string
}

async function publish(json: unknown): Promise<PublishedJson> {
  const plain = Buffer.from(JSON.stringify(json))
  // Made from the content, so that every replica gives the same tag.
  const etag = `W/"${createHash('sha256').update(plain).digest('base64url')}"`
  return { plain, gzipped: await promisify(gzip)(plain), etag }
}

async function readTable(
  dataDir: string,
  kind: TableKind,
): Promise<{ edition: Edition; published: PublishedJson }> {
  const file = path.join(dataDir, `${kind}.json`)
  try {
    const table = parseTable(kind, JSON.parse(new TextDecoder().decode(await readFile(file))))
    const published = await publish(table)
    if (published.plain.length > mostBytesOf(kind))
      throw new Error(`The app takes at most ${mostBytesOf(kind)} bytes`)
    return { edition: editionOf(table), published }
  } catch (error) {
    throw new Error(`${file}: ${(error as Error).message}`)
  }
}

/** The manifest and each table by its name under `/data`. Rejects, naming the file, if any is invalid. */
export async function loadPublishedTables(dataDir: string): Promise<Map<string, PublishedJson>> {
  const tables = await Promise.all(TABLE_KINDS.map((kind) => readTable(dataDir, kind)))
  const byName = new Map<string, PublishedJson>(
    tables.map(({ edition, published }) => [edition.kind, published]),
  )
  return byName.set('manifest', await publish(tables.map(({ edition }) => edition)))
}
