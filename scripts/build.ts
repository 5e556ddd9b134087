import { execSync } from 'node:child_process'
import { buildSync } from 'esbuild'

execSync('expo export --platform web --output-dir dist/web', { stdio: 'inherit' })

buildSync({
  entryPoints: { 'postal-tracking': 'server/main.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  packages: 'external',
})
