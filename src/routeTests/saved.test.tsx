import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { services } from '@/src/api/services'
import { readSavedItems } from '@/src/storage/savedItems'
import { eventAt, historyOf, nthNumber, recordOf, savedItem } from '@/src/testing/items'
import { network } from '@/src/testing/network'
import { openApp, press, restartApp, settle, typeInto } from '@/src/testing/openApp'
import { storedNumbers, storeItems } from '@/src/testing/savedStore'

const NUMBER = 'EE123456785IN'
const rentDocs = savedItem(NUMBER, { label: 'Rent docs' })
const delivered = recordOf(historyOf('Item Booked', 'Item Dispatched', 'Item Delivered'))
const BANNER = 'Last checked 6 Sep 2026, 10:00 am IST'

async function gesture(name, text = 'Rent docs') {
  fireEvent(screen.getByText(text), name)
  await settle()
}

async function rename(label) {
  await gesture('longPress')
  await typeInto('Label', label)
  await press('Save')
}

beforeEach(() => storeItems(rentDocs))

test('check 8: an item swiped away is gone after a restart', async () => {
  await openApp('/saved')
  await gesture('swipeableOpen')
  await restartApp('/saved')
  expect(screen.queryByText('Rent docs')).toBeNull()
  expect(screen.getByText('No saved items yet')).toBeOnTheScreen()
  await press('Track an item')
  expect(screen.getByLabelText('Article number')).toBeOnTheScreen()
})

test('Home counts the saved items and shows their statuses', async () => {
  await openApp('/')
  expect(screen.getByText('1 saved')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /Rent docs/ })).toHaveTextContent(/In transit/)
})

test('the row’s menu deletes without a gesture, and Undo brings the item back whole', async () => {
  await openApp('/saved')
  await press('Rename or delete Rent docs')
  await press('Delete')
  expect(await storedNumbers()).toEqual([])
  await press('Undo')
  expect(await readSavedItems()).toEqual([rentDocs])
  expect(screen.getByText('Rent docs')).toBeOnTheScreen()
})

test('a failed delete is reported and the row stays', async () => {
  await openApp('/saved')
  AsyncStorage.removeItem.mockRejectedValueOnce(new Error('disk fault'))
  await gesture('swipeableOpen')
  expect(screen.getByText('The item could not be deleted')).toBeOnTheScreen()
  expect(screen.getByText('Rent docs')).toBeOnTheScreen()
})

test('an item opens from the cache before the network answers, then updates and is stored', async () => {
  Object.assign(services.tracking, { delayMs: 5000, records: { [NUMBER]: delivered } })
  await openApp('/saved')
  await gesture('press')
  expect(screen.getByTestId('status')).toHaveTextContent('In transit')
  await settle(5000)
  expect(screen.getByTestId('status')).toHaveTextContent('Delivered')
  expect(await readSavedItems()).toMatchObject([{ label: 'Rent docs', lastStatus: 'Delivered' }])
})

test.each([
  ['a failure', { failure: { kind: 'unanswered' } }],
  ['no record', {}],
])('%s keeps the history under the "Last checked" banner', async (_, switches) => {
  Object.assign(services.tracking, switches)
  await openApp(`/tracking/${NUMBER}`)
  expect(screen.getByText(BANNER)).toBeOnTheScreen()
  expect(screen.getAllByTestId('event')).toHaveLength(2)
  expect(await readSavedItems()).toEqual([rentDocs])
})

test('a reused number keeps the saved history and offers the other item', async () => {
  services.tracking.records[NUMBER] = recordOf([eventAt(400 * 24 * 60, 'Item Booked', 'Patna GPO')])
  await openApp(`/tracking/${NUMBER}`)
  expect(screen.getByTestId('status')).toHaveTextContent('In transit')
  await press('Show the other item')
  expect(screen.getByTestId('status')).toHaveTextContent('Booked')
  expect(await readSavedItems()).toEqual([rentDocs])
})

test('an update that cannot be stored is shown, and says so', async () => {
  services.tracking.records[NUMBER] = delivered
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'))
  await openApp(`/tracking/${NUMBER}`)
  expect(screen.getByTestId('status')).toHaveTextContent('Delivered')
  expect(screen.getByText('This update could not be saved')).toBeOnTheScreen()
})

test.each([`/tracking/${NUMBER}`, '/saved'])('%s refreshes when the network returns', async (url) => {
  network.setOnline(false)
  services.tracking.failure = { kind: 'unanswered' }
  await openApp(url)
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen()
  Object.assign(services.tracking, { failure: undefined, records: { [NUMBER]: delivered } })
  act(() => network.setOnline(true))
  await settle()
  expect(screen.queryByText(/You are offline/)).toBeNull()
  expect((await readSavedItems())[0].lastStatus).toBe('Delivered')
})

test('a slow reply undoes neither a rename nor a delete', async () => {
  const other = savedItem(nthNumber(1), { label: 'Books' })
  await storeItems(other)
  Object.assign(services.tracking, {
    delayMs: 5000,
    records: {
      [NUMBER]: delivered,
      [other.articleNumber]: { ...delivered, articleNumber: other.articleNumber },
    },
  })
  await openApp('/saved')
  await press('Refresh')
  await rename('किराया')
  await gesture('swipeableOpen', 'Books')
  await settle(5000)
  expect(await readSavedItems()).toMatchObject([{ label: 'किराया', lastStatus: 'Delivered' }])
  expect(screen.queryByText('Books')).toBeNull()
})

test('Refresh asks only for unfinished items, three at a time, and stops when the service is down', async () => {
  await storeItems(
    savedItem(nthNumber(0), {}, delivered.events),
    ...Array.from({ length: 19 }, (_, index) => savedItem(nthNumber(index + 1))),
  )
  services.tracking.delayMs = 1000
  await openApp('/saved')
  await press('Refresh')
  expect(services.tracking.requests).toHaveLength(3)
  await settle(10_000)
  expect(services.tracking.requests).toHaveLength(20)
  expect(services.tracking.requests.map(({ number }) => number)).not.toContain(nthNumber(0))

  Object.assign(services.tracking, { requests: [], failure: { kind: 'unanswered' } })
  await press('Refresh')
  await settle(10_000)
  expect(services.tracking.requests.length).toBeLessThan(7)
  expect(screen.getByText('20 of 20 could not be updated')).toBeOnTheScreen()
})

test('a corrupt entry costs no other, and can be deleted', async () => {
  await AsyncStorage.setItem(`saved-item/${nthNumber(1)}`, '{"version":1,"item":{"eve')
  await openApp('/saved')
  expect(screen.getByText('Rent docs')).toBeOnTheScreen()
  await gesture('swipeableOpen', 'History could not be read')
  expect(await storedNumbers()).toEqual([NUMBER])
})

test('a store that cannot be read is not shown as empty', async () => {
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('locked'))
  await openApp('/saved')
  expect(screen.getByText('Saved items could not be read')).toBeOnTheScreen()
  await press('Retry')
  expect(screen.getByText('Rent docs')).toBeOnTheScreen()
})
