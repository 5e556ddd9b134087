const WORDS = {
  unreachable: 'The update server could not be reached',
  serverError: 'The update server reported an error',
  stalled: 'The download stalled',
  cutOff: 'The download was cut off',
  oversized: 'The download was larger than allowed',
  notData: 'The reply was not data. If this Wi-Fi has a login page, log in first',
  invalid: 'The new data did not pass its checks',
  tooNew: 'The new data needs a newer version of this app',
  notStored: 'The new data could not be stored. Free some space on this device',
} as const

/** Its message is written for Settings. */
export class UpdateError extends Error {
  constructor(readonly reason: keyof typeof WORDS) {
    super(WORDS[reason])
  }
}
