import AsyncStorage from '@react-native-async-storage/async-storage'
import * as v from 'valibot'
import { isArticleNumber } from '@/src/lib/tracking/articleNumber'
import {
  MOST_SAVED_ITEMS,
  savedItemSchema,
  uncheckedItem,
  type SavedItem,
} from '@/src/lib/tracking/trackedItem'

// One row for each item, so that a bad row or a cut-off write costs no other item.
const KEY_PREFIX = 'saved-item/'
const FORMAT_VERSION = 1

const rowSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), item: savedItemSchema }),
)
const labelOnlySchema = v.pipe(v.string(), v.parseJson(), v.object({ item: v.object({ label: v.string() }) }))

export class SavedItemsFull extends Error {}

/** A row that cannot be read still has its number in its key, so it can be refreshed or deleted. */
function readRow(number: string, row: string): SavedItem {
  const whole = v.safeParse(rowSchema, row)
  if (whole.success && whole.output.item.articleNumber === number) return whole.output.item
  const rescued = v.safeParse(labelOnlySchema, row)
  const label = rescued.success ? rescued.output.item.label : undefined
  return { ...uncheckedItem(number), label, savedAt: new Date(0).toISOString(), damaged: true }
}

const keyOf = (number: string): string => KEY_PREFIX + number
const writeRow = (item: SavedItem): Promise<void> =>
  AsyncStorage.setItem(keyOf(item.articleNumber), JSON.stringify({ version: FORMAT_VERSION, item }))

async function readItem(number: string): Promise<SavedItem | undefined> {
  const row = await AsyncStorage.getItem(keyOf(number))
  return row === null ? undefined : readRow(number, row)
}

async function savedNumbers(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys()
  return keys
    .flatMap((key) => (key.startsWith(KEY_PREFIX) ? [key.slice(KEY_PREFIX.length)] : []))
    .filter(isArticleNumber)
}

let lastTurn: Promise<unknown> = Promise.resolve()

/** One operation at a time, so that a slow refresh cannot write over a later delete or rename. */
function inTurn<T>(operation: () => Promise<T>): Promise<T> {
  const turn = lastTurn.then(operation)
  lastTurn = turn.catch(() => {})
  return turn
}

export function readSavedItems(): Promise<SavedItem[]> {
  return inTurn(async () => {
    const numbers = await savedNumbers()
    const rows = numbers.length > 0 ? await AsyncStorage.multiGet(numbers.map(keyOf)) : []
    return rows.map(([key, row]) => readRow(key.slice(KEY_PREFIX.length), row ?? ''))
  })
}

/** Saves an item in place of the `replacing` ones. They go only once it is safely written. */
export function addSavedItem(item: SavedItem, replacing: string[]): Promise<SavedItem> {
  return inTurn(async () => {
    const { articleNumber } = item
    const staying = (await savedNumbers()).filter(
      (number) => number !== articleNumber && !replacing.includes(number),
    )
    if (staying.length >= MOST_SAVED_ITEMS) throw new SavedItemsFull()
    // Another window may have saved it meanwhile, with a history that must not be lost.
    const held = await readItem(articleNumber)
    const stored = held?.events.length ? { ...held, label: item.label ?? held.label } : item
    await writeRow(stored)
    if (replacing.length > 0) await AsyncStorage.multiRemove(replacing.map(keyOf))
    return stored
  })
}

/** Changes the item as it is stored now. An item that is no longer saved stays gone. */
export function changeSavedItem(
  number: string,
  change: (item: SavedItem) => SavedItem,
): Promise<SavedItem | undefined> {
  return inTurn(async () => {
    const before = await readItem(number)
    if (!before) return undefined
    const after = change(before)
    if (after !== before) await writeRow(after)
    return after
  })
}

export function removeSavedItem(number: string): Promise<void> {
  return inTurn(() => AsyncStorage.removeItem(keyOf(number)))
}
