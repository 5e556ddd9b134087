import { SourceError } from '../tracking/source'

/** Holds calls back after a failure, for twice as long each time it recurs. */
export class Backoff {
  private nextMs: number
  private held?: { until: number; code: SourceError['code'] }

  constructor(
    private readonly firstMs: number,
    private readonly longestMs: number,
  ) {
    this.nextMs = firstMs
  }

  /** Throws the failure that began the wait, while the wait lasts. */
  check(): void {
    const leftMs = (this.held?.until ?? 0) - Date.now()
    if (this.held && leftMs > 0) throw new SourceError(this.held.code, Math.ceil(leftMs / 1000))
  }

  /** Begins a wait and throws. Calls that fail together begin one wait between them. */
  fail(code: SourceError['code'], askedMs = 0): never {
    this.check()
    const waitMs = Math.min(Math.max(askedMs, this.nextMs), this.longestMs)
    this.held = { until: Date.now() + waitMs, code }
    this.nextMs = Math.min(this.nextMs * 2, this.longestMs)
    throw new SourceError(code, Math.ceil(waitMs / 1000))
  }

  succeed(): void {
    this.nextMs = this.firstMs
  }
}
