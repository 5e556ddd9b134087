import { addSavedItem, readSavedItems } from '@/src/storage/savedItems'

export async function storeItems(...items) {
  for (const item of items) await addSavedItem(item, [])
}

export const storedNumbers = async () => (await readSavedItems()).map(({ articleNumber }) => articleNumber)
