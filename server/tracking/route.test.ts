import { SAMPLE_NUMBERS } from '@/src/lib/tracking/sampleNumbers'
import { nthNumber } from '@/src/testing/items'
import { startWithImitation } from '../testing/backend'

test('gives exactly the documented fields, newest event first', async () => {
  const { get } = await startWithImitation()
  const { status, body, headers } = await get('/track?number=EE123456789IN&type=SPEED')
  expect(status).toBe(200)
  expect({ ...body, events: body.events.slice(0, 1) }).toEqual({
    articleNumber: 'EE123456789IN',
    itemType: 'speed',
    status: 'Delivered',
    bookedAt: 'Delhi GPO',
    deliveryOffice: 'Bengaluru GPO',
    events: [
      {
        at: '2024-05-02T10:15:00+05:30',
        office: 'Bengaluru GPO',
        eventText: 'Item delivered',
        location: 'Bengaluru',
      },
    ],
  })
  expect(body.events).toHaveLength(5)
  expect(headers.get('x-tracking-source')).toBeNull()
  expect(headers.get('cache-control')).toBe('no-store')
})

test.each([
  ['EE123456789IN', 'insured_letter', 'speed'],
  ['CM000000005IN', 'Express_Parcel', 'express_parcel'],
  ['CM000000005IN', '', 'registered_parcel'],
  ['cm%20000000005%20in', 'OTHER', 'other'],
])('%s asked for as "%s" is %s', async (number, type, itemType) => {
  const { get } = await startWithImitation()
  expect((await get(`/track?number=${number}&type=${type}`)).body.itemType).toBe(itemType)
})

test.each([
  '',
  '?number=ee12345',
  '?number=EE123456789IN&number=EE123456785IN',
  '?number=%3Cb%3E',
  '?number=EE123456789IN&type=pigeon',
])('/track%s is 400 and never reaches the source', async (query) => {
  const { get, calls } = await startWithImitation()
  expect((await get(`/track${query}`)).status).toBe(400)
  expect(calls).toEqual({ login: 0, track: 0 })
})

test('the sample source marks its replies and has a journey for each number offered', async () => {
  const { get, track } = await startWithImitation({ tracking: 'sample' })
  for (const [name, number] of Object.entries(SAMPLE_NUMBERS)) {
    expect((await track(number)).body.status).toBe(name === 'Money order' ? 'Delivered' : name)
  }
  for (const reply of [await get('/health'), await track(), await track(nthNumber(1))]) {
    expect(reply.headers.get('x-tracking-source')).toBe('sample')
  }
})

test('without credentials it is 503, never a sample', async () => {
  const { get, track } = await startWithImitation({ tracking: 'none' })
  expect(await track()).toMatchObject({ status: 503, body: { error: 'not_set_up' } })
  expect((await get('/health')).status).toBe(200)
})

test('requests for one number share one call, then the cache', async () => {
  const { track, calls, switches } = await startWithImitation()
  switches.delayMs = 50
  const replies = await Promise.all(Array.from({ length: 50 }, () => track()))
  replies.push(await track())
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]))
  expect(calls).toEqual({ login: 1, track: 1 })
})

test('the cache expires, is bounded, and holds no failure', async () => {
  const brief = await startWithImitation({ lookupLimits: { cacheMs: 1 } })
  await brief.track()
  await new Promise((resolve) => setTimeout(resolve, 20))
  await brief.track()
  expect(brief.calls.track).toBe(2)

  const small = await startWithImitation({ lookupLimits: { cacheEntries: 2 } })
  for (const index of [1, 2, 3, 1]) await small.track(nthNumber(index))
  expect(small.calls.track).toBe(4)

  small.switches.fault = 'serverError'
  expect((await small.track()).status).toBe(502)
  small.switches.fault = undefined
  expect((await small.track()).status).toBe(200)
})

test('past the bound on calls in flight it refuses, and a stalled call ends in 504', async () => {
  const { track, switches } = await startWithImitation({ lookupLimits: { inFlight: 2, deadlineMs: 2000 } })
  switches.fault = 'stalled'
  const replies = await Promise.all([1, 2, 3].map((index) => track(nthNumber(index))))
  expect(replies.map(({ status }) => status).sort()).toEqual([503, 504, 504])
  switches.fault = undefined
  expect((await track()).status).toBe(200)
})

test('past the rate limit it is 429 with Retry-After, and /health still answers', async () => {
  const { get, track } = await startWithImitation({ rateLimitPerMinute: 2 })
  await track()
  await track()
  const refused = await get('/track?number=EE123456789IN', { 'x-forwarded-for': '203.0.113.9' })
  expect(refused).toMatchObject({ status: 429, body: { error: 'rate_limited' } })
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0)
  expect(refused.headers.get('access-control-allow-origin')).toBe('*')
  expect((await get('/health')).status).toBe(200)
})

test('behind a trusted proxy each caller has its own limit', async () => {
  const { get } = await startWithImitation({ rateLimitPerMinute: 1, trustProxy: 'loopback' })
  const statusFor = async (chain) =>
    (await get('/track?number=EE123456789IN', { 'x-forwarded-for': chain })).status
  expect(await statusFor('203.0.113.1')).toBe(200)
  expect(await statusFor('203.0.113.2')).toBe(200)
  expect(await statusFor('198.51.100.7, 203.0.113.1')).toBe(429)
})

test('logs a kind of failure once, with no number, address or credential', async () => {
  const { track, logged } = await startWithImitation({ password: 'hunter2' })
  await track()
  await track(nthNumber(1))
  expect(logged).toEqual([
    expect.stringMatching(/^\S+Z source_refused: The tracking source refused this service$/),
  ])
})

test.each(['/track?number=EE123456789IN', '/track', '/health', '/nothing'])(
  '%s has security headers and no cookie',
  async (path) => {
    const { headers } = await (await startWithImitation()).get(path)
    expect(headers.get('x-content-type-options')).toBe('nosniff')
    expect(headers.get('referrer-policy')).toBe('no-referrer')
    expect(headers.get('x-frame-options')).toBe('DENY')
    expect(headers.get('content-security-policy')).toMatch(/^default-src '(none|self)'/)
    expect(headers.get('strict-transport-security')).toMatch(/^max-age=/)
    expect(headers.get('set-cookie')).toBeNull()
  },
)
