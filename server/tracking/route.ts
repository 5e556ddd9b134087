import type { FastifyInstance } from 'fastify'
import { INVALID_NUMBER, readArticleNumber } from '@/src/lib/tracking/articleNumber'
import { detectItemType, readItemType } from '@/src/lib/tracking/itemTypes'
import { SOURCE_HEADER } from '@/src/lib/tracking/record'
import { API_HEADERS } from '../headers'
import { LOOKUP_LIMITS, sharedLookups } from './sharedLookups'
import type { TrackingSource } from './source'

export interface TrackingOptions {
  source: TrackingSource
  sample: boolean
  limits?: Partial<typeof LOOKUP_LIMITS>
}

export function addTrackingRoutes(
  server: FastifyInstance,
  { source, sample, limits }: TrackingOptions,
): void {
  const lookUp = sharedLookups(source, { ...LOOKUP_LIMITS, ...limits })
  const headers = {
    ...API_HEADERS,
    'cache-control': 'no-store',
    ...(sample && { [SOURCE_HEADER]: 'sample' }),
  }

  server.get('/health', { config: { headers, rateLimit: false } }, () => ({ status: 'ok' }))

  server.get<{ Querystring: Record<string, unknown> }>(
    '/track',
    { config: { headers } },
    async (request, reply) => {
      const { number: typed, type } = request.query
      const number = typeof typed === 'string' ? readArticleNumber(typed) : undefined
      if (!number) return reply.code(400).send({ error: 'invalid_number', message: INVALID_NUMBER })
      const askedType = type ? readItemType(type) : detectItemType(number)
      if (!askedType) return reply.code(400).send({ error: 'invalid_type', message: 'Unknown item type' })

      const answer = await lookUp(number)
      if (!answer) return reply.code(404).send({ error: 'no_record', message: 'No record yet' })
      // The number and the type are both from fixed alphabets, so neither needs escaping.
      return reply
        .type('application/json; charset=utf-8')
        .send(
          `{"articleNumber":"${number}","itemType":"${answer.itemType ?? askedType}",${answer.restAsJson}`,
        )
    },
  )
}
