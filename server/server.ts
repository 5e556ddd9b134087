import rateLimit from '@fastify/rate-limit'
import Fastify, { type FastifyInstance } from 'fastify'
import type { PublishedJson } from './data/publishedTables'
import { addDataRoutes } from './data/route'
import { handleErrors } from './errors'
import { PAGE_HEADERS } from './headers'
import type { Settings } from './settings'
import { openSource } from './tracking/openSource'
import { addTrackingRoutes, type TrackingOptions } from './tracking/route'
import { addWebApp } from './webApp'

export interface ServerOptions extends Pick<Settings, 'tracking' | 'trustProxy' | 'rateLimitPerMinute'> {
  tables: Map<string, PublishedJson>
  webDir?: string
  log: (line: string) => void
  lookupLimits?: TrackingOptions['limits']
}

export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  // Fastify's logger stays off: a request line would hold an article number and an address.
  const server = Fastify({ trustProxy: options.trustProxy, bodyLimit: 1024, requestTimeout: 15_000 })
  server.addHook('onRequest', (request, reply, done) => {
    reply.headers(request.routeOptions.config.headers ?? PAGE_HEADERS)
    done()
  })
  handleErrors(server, options.log)
  // Before the rate limit, which covers only the routes added after it.
  await addWebApp(server, options.webDir)

  await server.register(rateLimit, {
    max: options.rateLimitPerMinute,
    timeWindow: 60_000,
    cache: 20_000,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  })

  addDataRoutes(server, options.tables)
  const { source, close } = await openSource(options.tracking)
  server.addHook('onClose', close)
  addTrackingRoutes(server, { source, sample: options.tracking === 'sample', limits: options.lookupLimits })
  return server
}
