import { SourceError, type TrackingSource } from '../tracking/source'
import { Backoff } from './backoff'
import { connectTo, type SourceReply } from './connection'
import { Login, type Credentials } from './login'
import { readTrackingReply } from './reply'

export interface OpenSource {
  source: TrackingSource
  close: () => Promise<void>
}

const isTurnedDown = ({ status }: SourceReply): boolean => status === 401 || status === 403

/** India Post's customer API as a tracking source. */
export function openIndiaPost(baseUrl: string, credentials: Credentials): OpenSource {
  const connection = connectTo(baseUrl)
  const login = new Login(connection, credentials)
  const pushback = new Backoff(10_000, 600_000)

  async function ask(number: string, signal: AbortSignal): Promise<SourceReply> {
    const token = await login.token()
    // One number a call: larger batches are reported to fail silently.
    const reply = await connection.post('/v1/tracking/bulk', { bulk: [number] }, signal, token)
    if (isTurnedDown(reply)) login.discard(token)
    return reply
  }

  const source: TrackingSource = async (number, signal) => {
    pushback.check()
    let reply = await ask(number, signal)
    if (isTurnedDown(reply)) {
      pushback.check()
      reply = await ask(number, signal)
    }
    // A fresh token did not help: there is no subscription, or this address is not allowed.
    if (isTurnedDown(reply)) pushback.fail('source_refused')
    if (reply.status === 429) pushback.fail('source_rate_limited', reply.retryAfterMs)
    if (reply.status !== 200) throw new SourceError('source_failed')
    pushback.succeed()
    return readTrackingReply(number, reply.json)
  }

  return { source, close: connection.close }
}
