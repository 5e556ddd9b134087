import type { OfficeTable } from '@/src/lib/offices/schema'

/** The table that ships in the app. The build has checked it, so it is not checked again. */
export async function loadBundledOffices(): Promise<OfficeTable> {
  // An import would be evaluated at start-up.
  return require('@/data/offices.json') as OfficeTable
}
