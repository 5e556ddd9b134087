import { spawn } from 'node:child_process'
import { exitWith, runBackend } from '@/server/run'
import { readSettings } from '@/server/settings'

async function main(): Promise<void> {
  // A phone on the same network must reach the backend, as it reaches the Expo dev server.
  const settings = readSettings({ HOST: '0.0.0.0', ...process.env })
  await runBackend({ ...settings, tracking: settings.tracking === 'none' ? 'sample' : settings.tracking })

  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: {
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...process.env,
      EXPO_PUBLIC_DEV_BACKEND_PORT: String(settings.port),
    },
  })
  expo.on('exit', (code) => process.exit(code ?? 0))
  for (const signal of ['SIGTERM', 'SIGINT'] as const) process.once(signal, () => expo.kill(signal))
}

main().catch(exitWith)
