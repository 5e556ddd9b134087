import AsyncStorage from '@react-native-async-storage/async-storage'
import * as v from 'valibot'
import { TABLE_KINDS } from '@/src/lib/tables/header'
import { instantSchema } from '@/src/lib/tracking/record'

const KEY = 'update-log/v1'

const logSchema = v.object({
  checkedAt: v.optional(instantSchema),
  /** The last error of each part that has not worked since. */
  errors: v.array(
    v.object({ part: v.picklist(['manifest', ...TABLE_KINDS]), at: instantSchema, message: v.string() }),
  ),
})
export type UpdateLog = v.InferOutput<typeof logSchema>

export async function readUpdateLog(): Promise<UpdateLog> {
  const log = v.safeParse(
    v.pipe(v.string(), v.parseJson(), logSchema),
    await AsyncStorage.getItem(KEY).catch(() => null),
  )
  return log.success ? log.output : { errors: [] }
}

export const writeUpdateLog = (log: UpdateLog): Promise<void> =>
  AsyncStorage.setItem(KEY, JSON.stringify(log))
