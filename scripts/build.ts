import { execSync } from 'node:child_process'
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { gzipSync } from 'node:zlib'
import { buildSync } from 'esbuild'

const WEB_DIR = 'dist/web'

rmSync('dist', { recursive: true, force: true })
execSync(`expo export --platform web --output-dir ${WEB_DIR}`, {
  stdio: 'inherit',
  env: { EXPO_NO_TELEMETRY: '1', ...process.env },
})

// The backend sends these in place of the originals.
for (const name of readdirSync(WEB_DIR, { recursive: true, encoding: 'utf8' })) {
  const file = path.join(WEB_DIR, name)
  if (/\.(js|json|ttf)$/.test(name)) writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }))
}

buildSync({
  entryPoints: { 'postal-tracking': 'server/main.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  packages: 'external',
})
