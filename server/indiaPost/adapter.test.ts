import { nthNumber } from '@/src/testing/items'
import { skipAhead, startWithImitation } from '../testing/backend'

const MINUTE = 60_000

test.each([{ newestFirst: true }, { midnightDates: true }, { repeatEvents: true }])(
  '%j gives the same record',
  async (dialect) => {
    const [plain, other] = [await startWithImitation(), await startWithImitation()]
    Object.assign(other.switches, dialect)
    const { body } = await other.track('EE123456785IN')
    expect(body).toEqual((await plain.track('EE123456785IN')).body)
    expect(body.events.map(({ eventText }) => eventText).slice(0, 3)).toEqual([
      'Taken out for delivery',
      'Item Received',
      'Bag Opened',
    ])
  },
)

test('blank booking details still give the events', async () => {
  const { track, switches } = await startWithImitation()
  switches.blankBooking = true
  expect((await track()).body).toMatchObject({ status: 'Delivered', bookedAt: '', deliveryOffice: '' })
})

test.each(['echoed', 'leftOut', 'nullData'])('an unknown article, %s, is 404', async (unknownArticle) => {
  const { track, switches } = await startWithImitation()
  switches.unknownArticle = unknownArticle
  expect((await track(nthNumber(1))).status).toBe(404)
})

test.each([
  ['forbidden', 502, 'source_refused'],
  ['dropped', 502, 'source_failed'],
  ['serverError', 502, 'source_failed'],
  ['falseSuccess', 502, 'source_failed'],
  ['plainText', 502, 'source_failed'],
  ['rateLimited', 429, 'source_rate_limited'],
])('%s is %i, never "no record", in tracking and in login', async (fault, status, error) => {
  for (const where of ['fault', 'loginFault']) {
    const { track, switches } = await startWithImitation()
    switches[where] = fault
    expect(await track()).toMatchObject({ status, body: { error } })
    switches[where] = undefined
    skipAhead(16 * MINUTE)
    expect((await track()).status).toBe(200)
  }
})

test('an oversized reply is refused', async () => {
  const { track, switches } = await startWithImitation()
  switches.fault = 'oversized'
  expect(await track()).toMatchObject({ status: 502, body: { error: 'source_unreadable' } })
})

test('a stalled login ends in 504', async () => {
  const { track, switches } = await startWithImitation({ lookupLimits: { deadlineMs: 100 } })
  switches.loginFault = 'stalled'
  expect((await track()).status).toBe(504)
})

test('one token serves many calls and is renewed before the life that the source gave it', async () => {
  const { track, calls, switches } = await startWithImitation()
  switches.tokenSeconds = 1800
  await Promise.all([1, 2, 3].map((index) => track(nthNumber(index))))
  skipAhead(20 * MINUTE)
  await track(nthNumber(4))
  expect(calls).toEqual({ login: 1, track: 4 })
  skipAhead(9 * MINUTE)
  await track(nthNumber(5))
  expect(calls).toEqual({ login: 2, track: 5 })
})

test.each([401, 403])(
  'a token turned down with %i costs one login for all calls',
  async (expiredTokenStatus) => {
    const { track, calls, switches, expireTokens } = await startWithImitation()
    Object.assign(switches, { expiredTokenStatus, delayMs: 20 })
    await track(nthNumber(1))
    expireTokens()
    const replies = await Promise.all(['EE123456789IN', 'EE123456785IN', 'CM000000005IN'].map(track))
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200])
    expect(calls.login).toBe(2)
  },
)

test('a wrong password is tried once, then after 15 minutes, then after 30', async () => {
  const { track, calls } = await startWithImitation({ password: 'wrong' })
  const loginsAfter = async (minutes) => {
    skipAhead(minutes * MINUTE)
    const replies = await Promise.all([1, 2, 3].map((index) => track(nthNumber(index))))
    expect(replies.map(({ status }) => status)).toEqual([502, 502, 502])
    return calls.login
  }
  expect([
    await loginsAfter(0),
    await loginsAfter(14),
    await loginsAfter(2),
    await loginsAfter(29),
    await loginsAfter(2),
  ]).toEqual([1, 1, 2, 2, 3])
})

test('without a subscription it does not log in again for every request', async () => {
  const { track, calls, switches } = await startWithImitation()
  switches.fault = 'forbidden'
  skipAhead(0)
  for (const index of [1, 2, 3, 4]) expect((await track(nthNumber(index))).status).toBe(502)
  expect(calls).toEqual({ login: 2, track: 2 })
})

test('it waits as long as the source asks', async () => {
  const { track, calls, switches } = await startWithImitation()
  switches.fault = 'rateLimited'
  skipAhead(0)
  expect((await track()).headers.get('retry-after')).toBe('30')
  skipAhead(20_000)
  expect((await track()).headers.get('retry-after')).toBe('10')
  expect(calls.track).toBe(1)
})
