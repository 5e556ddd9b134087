import { historyOf, recordOf } from '@/src/testing/items'
import { httpTrackingService } from './trackingService'

const record = recordOf(historyOf('Item Booked', 'Item Dispatched'))
const track = (base = 'http://127.0.0.1:1') => httpTrackingService(base).track(record.articleNumber, 'speed')

function answerWith(status, body, headers = {}) {
  const text = typeof body === 'string' ? body : JSON.stringify(body)
  global.fetch = jest.fn(async () => ({
    status,
    ok: status === 200,
    headers: new Map(Object.entries(headers)),
    json: async () => JSON.parse(text),
  }))
}

test('sends only the number and type, and sorts the events', async () => {
  answerWith(200, { ...record, events: [...record.events].reverse() }, { 'x-tracking-source': 'sample' })
  expect(await track()).toEqual({ record, sample: true })
  expect(fetch).toHaveBeenCalledWith('http://127.0.0.1:1/track?number=EE123456785IN&type=SPEED', {
    credentials: 'omit',
    signal: expect.anything(),
  })
})

test.each([
  [404, {}],
  [200, { articleNumber: record.articleNumber, status: '', events: [] }],
])('%i with %j is no record', async (status, body) => {
  answerWith(status, body)
  expect((await track()).record).toBeNull()
})

test.each([
  [200, '<html>Sign in to Wi-Fi</html>', { kind: 'unanswered' }],
  [200, { ...record, articleNumber: 'RR473124829IN' }, { kind: 'unanswered' }],
  [200, { ...record, status: 'Teleported' }, { kind: 'unanswered' }],
  [502, { error: 'source_failed' }, { kind: 'unanswered' }],
  [503, { error: 'not_set_up' }, { kind: 'notSetUp' }],
  [429, {}, { kind: 'tooMany', retryAfterSeconds: 30 }],
])('case %# fails as expected', async (status, body, failure) => {
  answerWith(status, body, { 'retry-after': '30' })
  await expect(track()).rejects.toMatchObject({ failure })
})

test('a build without a backend address says so', async () => {
  await expect(track('')).rejects.toMatchObject({ failure: { kind: 'notSetUp' } })
})

test('gives up after 15 s, not before', async () => {
  jest.useFakeTimers()
  global.fetch = (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject))
  const failed = jest.fn()
  track().catch(failed)
  await jest.advanceTimersByTimeAsync(14_999)
  expect(failed).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)
  expect(failed.mock.calls[0][0].failure).toEqual({ kind: 'unanswered' })
})
