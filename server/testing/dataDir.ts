import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { newerOffices } from '@/src/testing/newerTables'

/** Gives `run` a folder with the shipped rates and a one-office table, less what `files` replaces. */
export async function withDataDir(files, run) {
  const folder = mkdtempSync(path.join(tmpdir(), 'postal-tracking-'))
  const shipped = ['tariffs', 'premiums', 'savings'].map((kind) => [
    kind,
    readFileSync(`data/${kind}.json`, 'utf8'),
  ])
  for (const [kind, content] of Object.entries({
    ...Object.fromEntries(shipped),
    offices: newerOffices(),
    ...files,
  })) {
    if (content)
      writeFileSync(
        path.join(folder, `${kind}.json`),
        typeof content === 'string' ? content : JSON.stringify(content),
      )
  }
  try {
    return await run(folder)
  } finally {
    rmSync(folder, { recursive: true })
  }
}
