import { spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { IMITATION_CREDENTIALS, startImitation, type Imitation } from '@/server/imitation/imitation'

export interface RunningBackend {
  url: string
  process: ChildProcess
  stop: () => Promise<void>
}

/** Starts the built backend on a free loopback port. It needs `npm run build`. */
export async function startBackend(settings: Record<string, string> = {}): Promise<RunningBackend> {
  const child = spawn(process.execPath, ['dist/postal-tracking.js'], {
    env: { ...process.env, PORT: '0', HOST: '127.0.0.1', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const exited = once(child, 'exit')
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(line)
      if (address) resolve(address[0])
    })
    void exited.then(() => reject(new Error('The backend stopped before it listened')))
  })
  return {
    url,
    process: child,
    stop: async () => {
      child.kill()
      await exited
    },
  }
}

/** Runs `run` on the built backend, with its live adapter pointed at a new imitation. */
export async function withLiveBackend(
  run: (backend: RunningBackend, imitation: Imitation) => Promise<void>,
  settings: Record<string, string> = {},
): Promise<void> {
  const imitation = await startImitation()
  const backend = await startBackend({
    INDIA_POST_BASE_URL: imitation.baseUrl,
    INDIA_POST_USERNAME: IMITATION_CREDENTIALS.username,
    INDIA_POST_PASSWORD: IMITATION_CREDENTIALS.password,
    ...settings,
  })
  try {
    await run(backend, imitation)
  } finally {
    await backend.stop()
    await imitation.close()
  }
}
