import type { TableKind } from '@/src/lib/tables/header'
import { mostBytesOf } from '@/src/lib/tables/tables'
import { UpdateError } from '@/src/lib/tables/updateFailure'
import { withTimeLimit } from './backend'

/** Both give JSON that is yet to be checked, and reject with an UpdateError. */
export interface DataUpdateService {
  manifest: () => Promise<unknown>
  table: (kind: TableKind, onProgress: (bytes: number) => void) => Promise<unknown>
}

/** A slow download may take as long as it needs, but not stop for this long. */
const STALL_MS = 15_000
const MOST_MANIFEST_BYTES = 20_000

function failWith(reason: UpdateError['reason']): () => never {
  return () => {
    throw new UpdateError(reason)
  }
}

async function download(
  url: string,
  mostBytes: number,
  onProgress?: (bytes: number) => void,
): Promise<unknown> {
  const text = await withTimeLimit(
    STALL_MS,
    async (init, extend) => {
      const response = await fetch(url, init).catch(failWith('unreachable'))
      if (!response.ok || !response.body) throw new UpdateError('serverError')
      const reader = response.body.getReader()
      const decoder = new TextDecoder()
      const pieces: string[] = []
      for (let bytes = 0; ;) {
        const { done, value } = await reader.read().catch(failWith('cutOff'))
        if (done) return pieces.join('') + decoder.decode()
        bytes += value.length
        if (bytes > mostBytes) throw new UpdateError('oversized')
        pieces.push(decoder.decode(value, { stream: true }))
        extend()
        onProgress?.(bytes)
      }
    },
    new UpdateError('stalled'),
  )
  try {
    return JSON.parse(text)
  } catch {
    throw new UpdateError(/^\s*[[{]/.test(text) ? 'cutOff' : 'notData')
  }
}

export function httpDataUpdateService(baseUrl: string | undefined): DataUpdateService {
  const get: typeof download = async (path, ...rest) =>
    baseUrl ? download(baseUrl + path, ...rest) : failWith('unreachable')()
  return {
    manifest: () => get('/data/manifest', MOST_MANIFEST_BYTES),
    table: (kind, onProgress) => get(`/data/${kind}`, mostBytesOf(kind), onProgress),
  }
}
