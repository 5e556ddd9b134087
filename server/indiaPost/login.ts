import * as v from 'valibot'
import type { SourceError } from '../tracking/source'
import { Backoff } from './backoff'
import type { Connection, SourceReply } from './connection'

export interface Credentials {
  username: string
  password: string
}

const LOGIN_TIMEOUT_MS = 10_000
const MINUTE = 60_000

const grantSchema = v.object({
  data: v.object({
    access_token: v.pipe(v.string(), v.nonEmpty()),
    // If it is missing, a short life is safe: an expired token only costs one more login.
    expires_in: v.fallback(v.pipe(v.unknown(), v.transform(Number), v.number(), v.minValue(1)), 300),
  }),
})

/** Keeps one access token alive for all calls. */
export class Login {
  private grant?: { token: string; renewAt: number }
  private pending?: Promise<string>
  // Repeating a wrong password could lock the account, so a refusal waits far longer than a fault.
  private readonly refusals = new Backoff(15 * MINUTE, 360 * MINUTE)
  private readonly faults = new Backoff(1000, MINUTE)

  constructor(
    private readonly connection: Connection,
    private readonly credentials: Credentials,
  ) {}

  async token(): Promise<string> {
    if (this.grant && Date.now() < this.grant.renewAt) return this.grant.token
    return (this.pending ??= this.logIn().finally(() => (this.pending = undefined)))
  }

  /** Drops a token that the source turned down, unless another call has replaced it already. */
  discard(token: string): void {
    if (this.grant?.token === token) this.grant = undefined
  }

  private async logIn(): Promise<string> {
    this.refusals.check()
    this.faults.check()
    const reply: SourceReply = await this.connection
      .post('/v1/access/login', this.credentials, AbortSignal.timeout(LOGIN_TIMEOUT_MS))
      .catch((error: SourceError) => this.faults.fail(error.code))

    if ([400, 401, 403, 423].includes(reply.status)) this.refusals.fail('source_refused')
    if (reply.status === 429) this.faults.fail('source_rate_limited', reply.retryAfterMs)
    const parsed = v.safeParse(grantSchema, reply.json)
    if (reply.status !== 200 || !parsed.success) return this.faults.fail('source_failed')

    this.refusals.succeed()
    this.faults.succeed()
    const { access_token: token, expires_in: lifeSeconds } = parsed.output.data
    this.grant = { token, renewAt: Date.now() + lifeSeconds * 1000 * 0.9 }
    return token
  }
}
