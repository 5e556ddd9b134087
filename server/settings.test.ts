import { readSettings } from './settings'

test('the defaults are loopback, no trusted proxy and no samples', () => {
  expect(readSettings({ PORT: '', INDIA_POST_USERNAME: '' })).toMatchObject({
    port: 8787,
    host: '127.0.0.1',
    tracking: 'none',
    trustProxy: false,
  })
})

test('credentials turn on live tracking, unless samples are asked for', () => {
  const live = {
    INDIA_POST_USERNAME: 'u',
    INDIA_POST_PASSWORD: 'p',
    INDIA_POST_BASE_URL: 'http://127.0.0.1:8788/x',
  }
  expect(readSettings(live).tracking).toEqual({
    baseUrl: 'http://127.0.0.1:8788/x',
    credentials: { username: 'u', password: 'p' },
  })
  expect(readSettings({ ...live, TRACKING_SOURCE: ' Sample ' }).tracking).toBe('sample')
})

test.each([
  ['PORT', '80a'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRACKING_SOURCE', 'samples'],
  ['TRUST_PROXY', '1'],
  ['INDIA_POST_BASE_URL', 'http://source.example'],
  ['INDIA_POST_BASE_URL', 'nonsense'],
  ['INDIA_POST_USERNAME', 'alone'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name)
})
