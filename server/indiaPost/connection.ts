import { Agent, errors, request } from 'undici'
import { SourceError } from '../tracking/source'

/** A history of 500 events takes about a third of this. */
const MOST_REPLY_BYTES = 256 * 1024
const MOST_CONNECTIONS = 64

export interface SourceReply {
  status: number
  retryAfterMs: number
  /** Undefined when the body is not JSON. */
  json: unknown
}

export interface Connection {
  post: (path: string, body: object, signal: AbortSignal, token?: string) => Promise<SourceReply>
  close: () => Promise<void>
}

/** Redirects are not followed, so credentials go to `baseUrl` alone. */
export function connectTo(baseUrl: string): Connection {
  const dispatcher = new Agent({ connections: MOST_CONNECTIONS, maxResponseSize: MOST_REPLY_BYTES })
  const base = baseUrl.replace(/\/+$/, '')
  return {
    close: () => dispatcher.destroy(),
    async post(path, body, signal, token) {
      try {
        const reply = await request(base + path, {
          dispatcher,
          signal,
          method: 'POST',
          headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
          body: JSON.stringify(body),
        })
        const json = await reply.body.json().catch((error: Error) => {
          if (error.name !== 'SyntaxError') throw error
        })
        return {
          status: reply.statusCode,
          retryAfterMs: Number(reply.headers['retry-after']) * 1000 || 0,
          json,
        }
      } catch (error) {
        if (signal.aborted || error instanceof errors.ConnectTimeoutError)
          throw new SourceError('source_slow')
        throw new SourceError(
          error instanceof errors.ResponseExceededMaxSizeError ? 'source_unreadable' : 'source_failed',
        )
      }
    },
  }
}
