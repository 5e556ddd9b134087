import path from 'node:path'
import type { FastifyInstance } from 'fastify'
import { loadPublishedTables } from './data/publishedTables'
import { createServer } from './server'
import type { Settings } from './settings'

const LONGEST_SHUTDOWN_MS = 20_000
// One level up from both this file and the bundle in dist/.
const SHIPPED_TABLES = path.join(__dirname, '..', 'data')

function describe(tracking: Settings['tracking']): string {
  if (tracking === 'sample') return 'sample items only'
  return tracking === 'none'
    ? 'not set up, so /track answers 503 (see --help)'
    : new URL(tracking.baseUrl).host
}

/** Lets running requests finish. */
async function shutDown(server: FastifyInstance): Promise<void> {
  // A kept-alive connection that was busy would otherwise hold the server open until it timed out.
  setInterval(() => server.server.closeIdleConnections(), 100).unref()
  setTimeout(() => server.server.closeAllConnections(), LONGEST_SHUTDOWN_MS).unref()
  await server.close()
}

/** Listens until SIGTERM or SIGINT. */
export async function runBackend(settings: Settings, webDir?: string): Promise<void> {
  const tables = await loadPublishedTables(settings.dataDir ?? SHIPPED_TABLES)
  const server = await createServer({ ...settings, tables, webDir, log: console.error })
  const address = await server.listen({ port: settings.port, host: settings.host })
  console.log(`Postal Tracking is at ${address}\nTracking: ${describe(settings.tracking)}`)
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void shutDown(server))
}

export function exitWith(error: Error): never {
  console.error(`postal-tracking: ${error.message}`)
  process.exit(1)
}
