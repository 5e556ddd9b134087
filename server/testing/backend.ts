import { IMITATION_CREDENTIALS, startImitation } from '../imitation/imitation'
import { createServer } from '../server'

const closers = []
afterEach(async () => {
  jest.restoreAllMocks()
  for (const close of closers.splice(0).reverse()) await close()
})

/** The real backend on loopback, with its real adapter pointed at a new imitation. */
export async function startWithImitation({ password = IMITATION_CREDENTIALS.password, ...options } = {}) {
  const imitation = await startImitation()
  closers.push(imitation.close)
  const logged = []
  const server = await createServer({
    tracking: { baseUrl: imitation.baseUrl, credentials: { ...IMITATION_CREDENTIALS, password } },
    tables: new Map(),
    trustProxy: false,
    rateLimitPerMinute: 100_000,
    log: (line) => logged.push(line),
    ...options,
  })
  closers.push(() => server.close())
  const url = await server.listen({ port: 0, host: '127.0.0.1' })

  async function get(path, headers = {}) {
    const reply = await fetch(url + path, { headers })
    const text = await reply.text()
    const isJson = text && reply.headers.get('content-type')?.includes('json')
    return { status: reply.status, headers: reply.headers, body: isJson ? JSON.parse(text) : text }
  }
  return { ...imitation, logged, get, track: (number = 'EE123456789IN') => get(`/track?number=${number}`) }
}

export function skipAhead(ms) {
  const later = Date.now() + ms
  jest.spyOn(Date, 'now').mockReturnValue(later)
}
