import type { OfficeTable } from '@/src/lib/offices/schema'

/** On web the table is a chunk of its own. Expo forgets a failed download, so calling again retries it. */
export async function loadBundledOffices(): Promise<OfficeTable> {
  return (await import('@/data/offices.json')).default as OfficeTable
}
