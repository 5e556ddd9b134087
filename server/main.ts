#!/usr/bin/env node
import path from 'node:path'
import { parseArgs } from 'node:util'
import { version } from '@/package.json'
import { DEFAULT_BACKEND_PORT } from '@/src/lib/backendPort'
import { exitWith, runBackend } from './run'
import { readSettings } from './settings'

const HELP = `Usage: postal-tracking [--help] [--version]

Serves the Postal Tracking backend and web app on one port. Settings come from the environment:

  PORT                    default ${DEFAULT_BACKEND_PORT}
  HOST                    default 127.0.0.1
  INDIA_POST_USERNAME     with the password, turns on live tracking
  INDIA_POST_PASSWORD
  INDIA_POST_BASE_URL     default: India Post's production API
  TRACKING_SOURCE=sample  made-up items in place of live tracking
  TRUST_PROXY             "true" behind a proxy on a private network, or the proxies' addresses
  RATE_LIMIT_PER_MINUTE   for each caller's address, default 3000
  DATA_DIR                the tables to publish, default: those that ship with this release

Try it:  TRACKING_SOURCE=sample postal-tracking`

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean' } },
  })
  if (values.help) console.log(HELP)
  else if (values.version) console.log(version)
  else await runBackend(readSettings(process.env), path.join(__dirname, 'web'))
}

main().catch(exitWith)
