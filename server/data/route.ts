import type { FastifyInstance } from 'fastify'
import { API_HEADERS } from '../headers'
import type { PublishedJson } from './publishedTables'

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i

export function addDataRoutes(server: FastifyInstance, tables: Map<string, PublishedJson>): void {
  const headers = { ...API_HEADERS, 'cache-control': 'no-cache', vary: 'accept-encoding' }

  server.get<{ Params: { name: string } }>('/data/:name', { config: { headers } }, (request, reply) => {
    const table = tables.get(request.params.name)
    if (!table) return reply.code(404).send({ error: 'not_found', message: 'There is no such table' })
    reply.header('etag', table.etag)
    if (request.headers['if-none-match']?.includes(table.etag.slice(2))) return reply.code(304).send()
    reply.type('application/json; charset=utf-8')
    if (!ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '')) return reply.send(table.plain)
    return reply.header('content-encoding', 'gzip').send(table.gzipped)
  })
}
