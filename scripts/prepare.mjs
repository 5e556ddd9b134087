// npm runs this for `npm pack`, for an install from git, and for a plain install in a checkout.
import { execSync } from 'node:child_process'
import { realpathSync } from 'node:fs'

const packing = ['pack', 'publish'].includes(process.env.npm_command)
const installingElsewhere = realpathSync(process.env.INIT_CWD ?? '.') !== realpathSync('.')

if (packing || installingElsewhere) {
  // The outer install's options, such as --global, must not reach the build's own install.
  const outerOption = /^npm_config_(global|location|prefix|local_prefix|omit|dry_run|json)$/i
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !outerOption.test(name)))
  // `npm pack` prints the file's name for scripts to read, so the build's output goes to stderr.
  execSync('npm run build', { env, stdio: ['ignore', 2, 2] })
}
