import AsyncStorage from '@react-native-async-storage/async-storage'

/** Named texts. A fingerprint is the store's cheapest sign that a text is still as it was written. */
export interface TextStore {
  write: (name: string, text: string) => Promise<string>
  read: (name: string) => Promise<{ text: string; fingerprint: string }>
  names: () => Promise<string[]>
  remove: (name: string) => Promise<void>
}

interface Database {
  set: (key: string, text: string) => Promise<void>
  get: (key: string) => Promise<string | null | undefined>
  keys: () => Promise<readonly string[]>
  remove: (key: string) => Promise<void>
}

const KEY_PREFIX = 'table-text/'

/** A database writes a value whole or not at all, so its length is fingerprint enough. */
export function databaseStore(database: Database): TextStore {
  return {
    write: (name, text) => database.set(KEY_PREFIX + name, text).then(() => String(text.length)),
    read: async (name) => {
      const text = (await database.get(KEY_PREFIX + name)) ?? ''
      return { text, fingerprint: String(text.length) }
    },
    names: async () =>
      (await database.keys())
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map((key) => key.slice(KEY_PREFIX.length)),
    remove: (name) => database.remove(KEY_PREFIX + name),
  }
}

export const smallTextStore = databaseStore({
  set: (key, text) => AsyncStorage.setItem(key, text),
  get: (key) => AsyncStorage.getItem(key),
  keys: () => AsyncStorage.getAllKeys(),
  remove: (key) => AsyncStorage.removeItem(key),
})
