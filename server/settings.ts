import * as v from 'valibot'
import { DEFAULT_BACKEND_PORT } from '@/src/lib/backendPort'
import type { Credentials } from './indiaPost/login'

export interface Settings {
  port: number
  host: string
  tracking: 'sample' | 'none' | { baseUrl: string; credentials: Credentials }
  trustProxy: string | false
  rateLimitPerMinute: number
  dataDir: string | undefined
}

function wholeNumber(least: number, most: number): v.GenericSchema<string, number> {
  const message = `must be a whole number from ${least} to ${most}`
  return v.pipe(
    v.string(),
    v.trim(),
    v.digits(message),
    v.transform(Number),
    v.minValue(least, message),
    v.maxValue(most, message),
  )
}

function protectsCredentials(url: string): boolean {
  const { protocol, hostname } = URL.parse(url) ?? {}
  return (
    protocol === 'https:' ||
    (protocol === 'http:' && /^(127(\.\d+){3}|localhost|\[::1\])$/.test(hostname ?? ''))
  )
}

const environmentSchema = v.object({
  PORT: v.optional(wholeNumber(0, 65_535), String(DEFAULT_BACKEND_PORT)),
  HOST: v.optional(v.string(), '127.0.0.1'),
  INDIA_POST_BASE_URL: v.optional(
    v.pipe(
      v.string(),
      v.trim(),
      v.check(protectsCredentials, 'must be an https address, or http on loopback'),
    ),
    'https://app.indiapost.gov.in/beextcustomer',
  ),
  INDIA_POST_USERNAME: v.optional(v.string()),
  INDIA_POST_PASSWORD: v.optional(v.string()),
  TRACKING_SOURCE: v.optional(
    v.pipe(v.string(), v.trim(), v.toLowerCase(), v.value('sample', 'must be "sample" or unset')),
  ),
  TRUST_PROXY: v.optional(
    v.pipe(
      v.string(),
      v.trim(),
      v.toLowerCase(),
      v.regex(/\D/, 'must be "true" or the proxies’ addresses, not a count'),
    ),
    'false',
  ),
  // Hundreds of phones can share one carrier address, and refreshing a full list takes 100 requests.
  RATE_LIMIT_PER_MINUTE: v.optional(wholeNumber(1, 1_000_000_000), '3000'),
  DATA_DIR: v.optional(v.string()),
})

// Trusting every hop would let a caller pick its own address, so "true" means proxies on private networks.
const TRUSTED: Record<string, string | false> = { true: 'loopback,linklocal,uniquelocal', false: false }

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  const parsed = v.safeParse(environmentSchema, given)
  if (!parsed.success) throw new Error(`${v.getDotPath(parsed.issues[0])} ${parsed.issues[0].message}`)

  const { INDIA_POST_USERNAME: username, INDIA_POST_PASSWORD: password, ...set } = parsed.output
  if (!username !== !password)
    throw new Error('Set both INDIA_POST_USERNAME and INDIA_POST_PASSWORD, or neither')
  const live =
    username && password ? { baseUrl: set.INDIA_POST_BASE_URL, credentials: { username, password } } : 'none'
  return {
    port: set.PORT,
    host: set.HOST,
    tracking: set.TRACKING_SOURCE ? 'sample' : live,
    trustProxy: TRUSTED[set.TRUST_PROXY] ?? set.TRUST_PROXY,
    rateLimitPerMinute: set.RATE_LIMIT_PER_MINUTE,
    dataDir: set.DATA_DIR,
  }
}
