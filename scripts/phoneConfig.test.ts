import { execFileSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import lock from '@/package-lock.json'
import { version } from '@/package.json'

const config = JSON.parse(
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
)
const { android, ios } = config._internal.modResults
const { manifest } = android.manifest

test('Android backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false')
})

test('with what the libraries add, Android gets only network, vibration and foreground location', () => {
  const fromLibraries = Object.keys(lock.packages)
    .flatMap((folder) =>
      ['android', 'ReactAndroid'].map((part) => `${folder || '.'}/${part}/src/main/AndroidManifest.xml`),
    )
    .filter((file) => file.startsWith('node_modules') && existsSync(file))
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name)
  expect(fromLibraries).toContain('android.permission.WRITE_EXTERNAL_STORAGE')

  const own = manifest['uses-permission'].map(({ $ }) => $)
  const removed = own
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name'])
  const granted = [...fromLibraries, ...own.map((entry) => entry['android:name'])].filter(
    (name) => !removed.includes(name),
  )
  expect([...new Set(granted)].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'VIBRATE',
  ])
})

test('iOS asks only for location while in use, and has no background mode', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([
    'NSLocationWhenInUseUsageDescription',
  ])
})

test('the app and the package have one version', () => expect(config.version).toBe(version))
