import AsyncStorage from '@react-native-async-storage/async-storage'
import { MOST_EVENT_CHARACTERS, MOST_EVENTS, MOST_OFFICE_CHARACTERS } from '@/src/lib/tracking/record'
import { eventAt, nthNumber, savedItem } from '@/src/testing/items'
import { storedNumbers, storeItems } from '@/src/testing/savedStore'
import { addSavedItem, readSavedItems, removeSavedItem, SavedItemsFull } from './savedItems'

const [A, B, C, D] = [1, 2, 3, 4].map((index) => savedItem(nthNumber(index)))

test('save A, B, C; delete A; save D: B, C and D remain', async () => {
  await storeItems(A, B, C)
  await removeSavedItem(A.articleNumber)
  await storeItems(D)
  expect(await readSavedItems()).toEqual([B, C, D])
})

test('format version 1 opens whole', async () => {
  const row =
    '{"version":1,"item":{"articleNumber":"EE123456789IN","itemType":"speed","typeChosen":false,"sample":false,' +
    '"bookedAt":"Delhi GPO","deliveryOffice":"Bengaluru GPO","events":[{"at":"2024-05-02T10:15:00+05:30",' +
    '"office":"Bengaluru GPO","eventText":"Item delivered","location":"Bengaluru"}],"lastStatus":"Delivered",' +
    '"lastCheckedAt":"2027-01-06T07:00:00.000Z","label":"Rent docs","savedAt":"2027-01-06T07:00:05.000Z"}}'
  await AsyncStorage.setItem('saved-item/EE123456789IN', row)
  expect(await readSavedItems()).toEqual([JSON.parse(row).item])
})

test.each(['', 'null', '[]', '{"version":1', JSON.stringify({ version: 1, item: C })])(
  'the row %j is marked as damaged, alone',
  async (row) => {
    await storeItems(A)
    await AsyncStorage.setItem(`saved-item/${B.articleNumber}`, row)
    expect(await readSavedItems()).toMatchObject([
      A,
      { articleNumber: B.articleNumber, damaged: true, events: [] },
    ])
  },
)

test('a damaged row keeps its label if that much can be read', async () => {
  await storeItems({ ...A, label: 'Rent docs', events: null })
  expect(await readSavedItems()).toMatchObject([{ label: 'Rent docs', damaged: true }])
})

test('saving a number again keeps the stored history', async () => {
  await storeItems(A, { ...A, events: [], lastStatus: undefined, label: 'Books' })
  expect(await readSavedItems()).toEqual([{ ...A, label: 'Books' }])
})

test('saves made at once cannot pass the limit', async () => {
  const outcomes = await Promise.allSettled(
    Array.from({ length: 101 }, (_, index) => addSavedItem(savedItem(nthNumber(index)), [])),
  )
  expect(outcomes.filter(({ reason }) => reason instanceof SavedItemsFull)).toHaveLength(1)
  expect(await storedNumbers()).toHaveLength(100)
})

test('items to be replaced stay if the new one cannot be written', async () => {
  await storeItems(A)
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'))
  await expect(addSavedItem(B, [A.articleNumber])).rejects.toThrow('disk full')
  expect(await readSavedItems()).toEqual([A])
})

test('100 items of 100 of the longest events fit Android’s 6 MB, and the longest item its 2 MB row', async () => {
  const place = 'o'.repeat(MOST_OFFICE_CHARACTERS)
  async function rowBytes(eventCount) {
    await AsyncStorage.clear()
    const events = Array.from({ length: eventCount }, (_, minute) => ({
      ...eventAt(minute, 'e'.repeat(MOST_EVENT_CHARACTERS), place),
      location: place,
    }))
    await storeItems(savedItem(A.articleNumber, { label: '👨‍👩‍👧‍👦'.repeat(40) }, events))
    expect((await readSavedItems())[0].events).toHaveLength(eventCount)
    return Buffer.byteLength(await AsyncStorage.getItem(`saved-item/${A.articleNumber}`))
  }
  expect((await rowBytes(100)) * 100).toBeLessThan(5_000_000)
  expect(await rowBytes(MOST_EVENTS)).toBeLessThan(1_000_000)
})
