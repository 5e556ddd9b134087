import type { TrackingFailure } from '@/src/lib/tracking/failure'

export const NO_RECORD = 'No record yet — items can take up to 24 h to appear'
export const WRITE_FAILED_ADVICE = 'Free some space on this device and try again.'

export function failureWords(failure: TrackingFailure): { title: string; advice: string } {
  const notAnswering = 'You are offline, or the tracking service is not answering'
  switch (failure.kind) {
    case 'offline':
      return { title: 'You are offline', advice: 'Check your connection.' }
    case 'unanswered':
      return { title: notAnswering, advice: 'Try again in a moment.' }
    case 'notSetUp':
      return { title: notAnswering, advice: 'Live tracking has not been set up for this app.' }
    case 'tooMany': {
      const wait = failure.retryAfterSeconds ? `${failure.retryAfterSeconds} s` : 'a minute'
      return { title: 'The tracking service is busy', advice: `Try again in ${wait}.` }
    }
  }
}
