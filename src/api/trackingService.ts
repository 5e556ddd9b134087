import * as v from 'valibot'
import { TrackingError } from '@/src/lib/tracking/failure'
import { tidyEvents } from '@/src/lib/tracking/history'
import type { ItemType } from '@/src/lib/tracking/itemTypes'
import { recordSchema, SOURCE_HEADER, type TrackingRecord } from '@/src/lib/tracking/record'
import { withTimeLimit } from './backend'

export interface TrackingReply {
  /** Null when there is no record yet. */
  record: TrackingRecord | null
  sample: boolean
}

export interface TrackingService {
  /** Rejects with a TrackingError when there is no answer. */
  track: (number: string, type: ItemType) => Promise<TrackingReply>
  usesSamples: () => Promise<boolean>
}

const TIME_LIMIT_MS = 15_000

const isSample = (response: Response): boolean => response.headers.get(SOURCE_HEADER) === 'sample'

async function readReply(number: string, response: Response): Promise<TrackingReply> {
  const sample = isSample(response)
  if (response.status === 404) return { record: null, sample }
  if (response.status === 429) {
    throw new TrackingError({
      kind: 'tooMany',
      retryAfterSeconds: Number(response.headers.get('retry-after')) || undefined,
    })
  }
  const body: unknown = await response.json()
  if (v.is(v.object({ error: v.literal('not_set_up') }), body)) throw new TrackingError({ kind: 'notSetUp' })
  if (response.ok && v.is(v.object({ events: v.strictTuple([]) }), body)) return { record: null, sample }

  const record = v.parse(recordSchema, body)
  if (!response.ok || record.articleNumber !== number) throw new TrackingError({ kind: 'unanswered' })
  return { record: { ...record, events: tidyEvents(record.events) }, sample }
}

export function httpTrackingService(baseUrl: string | undefined): TrackingService {
  async function get<T>(path: string, read: (response: Response) => T | Promise<T>): Promise<T> {
    if (!baseUrl) throw new TrackingError({ kind: 'notSetUp' })
    const unanswered = new TrackingError({ kind: 'unanswered' })
    try {
      return await withTimeLimit(
        TIME_LIMIT_MS,
        async (init) => read(await fetch(baseUrl + path, init)),
        unanswered,
      )
    } catch (error) {
      throw error instanceof TrackingError ? error : unanswered
    }
  }
  return {
    track: (number, type) =>
      get(`/track?number=${encodeURIComponent(number)}&type=${type.toUpperCase()}`, (response) =>
        readReply(number, response),
      ),
    usesSamples: () => get('/health', isSample),
  }
}
