import { LRUCache } from 'lru-cache'
import type { ItemType } from '@/src/lib/tracking/itemTypes'
import { SourceError, type TrackingSource } from './source'

export const LOOKUP_LIMITS = {
  cacheMs: 60_000,
  cacheEntries: 10_000,
  cacheCharacters: 16_000_000,
  /** Different numbers that may wait for the source at once. */
  inFlight: 512,
  /** Under the app's 15 s, so that the app hears why. */
  deadlineMs: 12_000,
}

/** A record kept as JSON, less the two fields that each reply puts in front. Null when there is none. */
export type Answer = { itemType: ItemType | undefined; restAsJson: string } | null

/** Wraps a source so that all requests for one number share one call and its cached answer. */
export function sharedLookups(
  source: TrackingSource,
  limits: typeof LOOKUP_LIMITS,
): (number: string) => Answer | Promise<Answer> {
  const inFlight = new Map<string, Promise<Answer>>()
  const cache = new LRUCache<string, { answer: Answer }>({
    ttl: limits.cacheMs,
    // Frees a record when it expires, so that nobody's history lingers in memory.
    ttlAutopurge: true,
    max: limits.cacheEntries,
    maxSize: limits.cacheCharacters,
    sizeCalculation: ({ answer }) => answer?.restAsJson.length ?? 1,
  })

  async function ask(number: string): Promise<Answer> {
    const call = new AbortController()
    let timer: ReturnType<typeof setTimeout> | undefined
    const deadline = new Promise<never>((_, reject) => {
      timer = setTimeout(() => {
        reject(new SourceError('source_slow'))
        call.abort()
      }, limits.deadlineMs)
    })
    try {
      const record = await Promise.race([source(number, call.signal), deadline])
      const answer = record && {
        itemType: record.itemType,
        restAsJson: JSON.stringify({ ...record, articleNumber: undefined, itemType: undefined }).slice(1),
      }
      cache.set(number, { answer })
      return answer
    } finally {
      clearTimeout(timer)
    }
  }

  return (number) => {
    const cached = cache.get(number)
    if (cached) return cached.answer
    let pending = inFlight.get(number)
    if (!pending) {
      if (inFlight.size >= limits.inFlight) throw new SourceError('busy', 5)
      pending = ask(number).finally(() => inFlight.delete(number))
      inFlight.set(number, pending)
    }
    return pending
  }
}
