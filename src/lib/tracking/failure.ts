export type TrackingFailure =
  { kind: 'offline' | 'unanswered' | 'notSetUp' } | { kind: 'tooMany'; retryAfterSeconds?: number }

/** Why the tracking service gave no answer. "No record" is an answer, so it is not one of these. */
export class TrackingError extends Error {
  constructor(readonly failure: TrackingFailure) {
    super(failure.kind)
  }
}
