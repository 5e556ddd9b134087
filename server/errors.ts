import type { FastifyError, FastifyInstance } from 'fastify'
import { SourceError } from './tracking/source'

const LOG_INTERVAL_MS = 60_000

/** Gives every failure one shape, and logs each kind at most once a minute, without its request. */
export function handleErrors(server: FastifyInstance, log: (line: string) => void): void {
  const loggedAt = new Map<string, number>()
  function logKind(kind: string): void {
    if (Date.now() - (loggedAt.get(kind) ?? 0) < LOG_INTERVAL_MS) return
    loggedAt.set(kind, Date.now())
    log(`${new Date().toISOString()} ${kind}`)
  }

  server.setErrorHandler((error: FastifyError | SourceError, _, reply) => {
    if (error instanceof SourceError) {
      logKind(`${error.code}: ${error.message}`)
      if (error.retryAfterSeconds) reply.header('retry-after', error.retryAfterSeconds)
      return reply.code(error.httpStatus).send({ error: error.code, message: error.message })
    }
    const { statusCode = 500 } = error
    if (statusCode === 429)
      return reply.code(429).send({ error: 'rate_limited', message: 'Too many requests' })
    if (statusCode < 500) return reply.code(statusCode).send({ error: 'bad_request', message: 'Bad request' })
    // An error's message can quote its input, so only its name and place are logged.
    logKind(`internal: ${error.name} ${/^ +at .*/m.exec(error.stack ?? '')?.[0].trim() ?? ''}`)
    return reply.code(500).send({ error: 'internal', message: 'Something went wrong' })
  })
}
