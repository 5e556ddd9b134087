import { TABLE_FORMAT } from '@/src/lib/tables/header'

/** The header of the table that ships in the app, known without loading it. The build writes it from here. */
export const BUNDLED_OFFICES_HEADER = {
  kind: 'offices',
  format: TABLE_FORMAT,
  version: '2026.3.1',
  effectiveFrom: '2026-03-01',
} as const
