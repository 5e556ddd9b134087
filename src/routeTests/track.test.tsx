import AsyncStorage from '@react-native-async-storage/async-storage'
import { getStringAsync, setStringAsync } from 'expo-clipboard'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { Linking, Share } from 'react-native'
import { services } from '@/src/api/services'
import { readSavedItems } from '@/src/storage/savedItems'
import { historyOf, nthNumber, recordOf, savedItem } from '@/src/testing/items'
import { network } from '@/src/testing/network'
import { openApp, press, restartApp, settle, typeInto } from '@/src/testing/openApp'
import { storedNumbers, storeItems } from '@/src/testing/savedStore'

const NUMBER = 'EE123456789IN'
const NO_RECORD = 'No record yet — items can take up to 24 h to appear'

async function track(text) {
  await typeInto('Article number', text)
  await press('Track')
}

async function confirmLabel(label) {
  await typeInto('Label', label)
  fireEvent.press(screen.getByTestId('confirm-label'))
  await settle()
}

test('check 5: "ee12345" is an invalid article number and no request is sent', async () => {
  await openApp('/tracking')
  await track('ee12345')
  expect(screen.getByText('Invalid article number')).toBeOnTheScreen()
  expect(screen.getByText(/2 letters, 9 digits and 2 letters/)).toBeOnTheScreen()
  expect(services.tracking.requests).toEqual([])
})

test('check 6: EE123456789IN shows as Delivered, newest event first', async () => {
  services.tracking.records[NUMBER] = {
    ...services.tracking.records[NUMBER],
    events: [
      ...services.tracking.records[NUMBER].events,
      { at: '2024-04-29T23:24:16+05:30', office: 'Delhi GPO', eventText: 'Item Booked' },
    ].reverse(),
  }
  const app = await openApp('/tracking')
  await track(NUMBER)
  expect(app.getPathname()).toBe(`/tracking/${NUMBER}`)
  expect(screen.getByTestId('status')).toHaveTextContent('Delivered')
  const [newest, oldest] = screen.getAllByTestId('event')
  expect(newest).toHaveTextContent('Item delivered10:15 am · Bengaluru GPO')
  expect(oldest).toHaveTextContent('Item Booked11:24 pm · Delhi GPO')
  expect(services.tracking.requests).toEqual([{ number: NUMBER, type: 'speed' }])
})

test('check 7: an item saved as "Rent docs" reopens offline under the "Last checked" banner', async () => {
  await openApp('/tracking')
  await track(NUMBER)
  await press('Save')
  await confirmLabel('Rent docs')
  expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen()

  services.tracking.failure = { kind: 'unanswered' }
  act(() => network.setOnline(false))
  await restartApp('/saved')
  fireEvent.press(screen.getByText('Rent docs'))
  await settle()
  expect(screen.getByTestId('status')).toHaveTextContent('Delivered')
  expect(screen.getByText(/^Last checked .* IST$/)).toBeOnTheScreen()
  expect(screen.getByText(/^You are offline\./)).toBeOnTheScreen()
})

test('the clipboard is read only on Paste, and only the number is kept', async () => {
  getStringAsync.mockResolvedValueOnce('Item: EE123456785IN is out for delivery by A POSTMAN')
  await openApp('/tracking')
  expect(getStringAsync).not.toHaveBeenCalled()
  await press('Paste')
  expect(screen.getByLabelText('Article number')).toHaveDisplayValue('EE123456785IN')
  await press('Paste')
  expect(screen.getByText(/No article number could be read/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Article number')).toHaveDisplayValue('EE123456785IN')
})

test('a message with two numbers asks which', async () => {
  await openApp('/tracking')
  await typeInto('Article number', 'Booked EE123456785IN and RR473124829IN today')
  await press('RR473124829IN')
  expect(screen.getByLabelText('Article number')).toHaveDisplayValue('RR473124829IN')
  expect(screen.getByLabelText('Item type: Registered letter, Detected')).toBeOnTheScreen()
})

test('a chosen type outlasts typing and beats the source, but does not pass to the next item', async () => {
  await openApp('/tracking')
  await press('Item type: Other')
  await press('Insured parcel', 'radio')
  await typeInto('Article number', NUMBER)
  expect(screen.getByText(/may be mistyped/)).toBeOnTheScreen()
  await press('Track')
  expect(services.tracking.requests).toEqual([{ number: NUMBER, type: 'insured_parcel' }])
  expect(screen.getByText('Insured parcel')).toBeOnTheScreen()
  await press('Back')
  expect(screen.getByLabelText('Item type: Insured parcel')).toBeOnTheScreen()
  await typeInto('Article number', 'EE123456785IN')
  expect(screen.getByLabelText('Item type: Speed Post, Detected')).toBeOnTheScreen()
})

test('an unknown prefix tracks, and with no record it can be handed off or saved', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  await openApp('/tracking')
  await track('xx123456785in')
  expect(services.tracking.requests).toEqual([{ number: 'XX123456785IN', type: 'other' }])
  expect(screen.getByText(NO_RECORD)).toBeOnTheScreen()
  expect(screen.getByText('This service may not see every article.')).toBeOnTheScreen()

  await press('Copy number and open India Post')
  expect(setStringAsync).toHaveBeenCalledWith('XX123456785IN')
  expect(openURL).toHaveBeenCalledWith('https://www.indiapost.gov.in/')

  await press('Save for later')
  await confirmLabel('')
  await restartApp('/saved')
  expect(screen.getByTestId('saved-item')).toHaveTextContent(/^XX123456785INNo record yetLast checked/)
})

test('no record of a money order adds that they may not be covered', async () => {
  await openApp('/tracking')
  await track('000123456789012345')
  expect(screen.getByText(/may not cover money orders at all/)).toBeOnTheScreen()
})

test.each([
  [false, { kind: 'unanswered' }, 'You are offline'],
  [true, { kind: 'unanswered' }, 'You are offline, or the tracking service is not answering'],
  [true, { kind: 'tooMany', retryAfterSeconds: 30 }, 'Try again in 30 s.'],
])('online %s, %j says "%s", and Retry mends it', async (online, failure, words) => {
  network.setOnline(online)
  services.tracking.failure = failure
  await openApp('/tracking')
  await track(NUMBER)
  expect(screen.getByText(words)).toBeOnTheScreen()
  services.tracking.failure = undefined
  await press('Retry')
  expect(screen.getByTestId('status')).toHaveTextContent('Delivered')
})

test('a slow answer opens nothing once the number has changed or the user has left', async () => {
  services.tracking.delayMs = 5000
  const app = await openApp('/tracking')
  await track(NUMBER)
  await typeInto('Article number', 'EE1')
  await settle(5000)
  expect(app.getPathname()).toBe('/tracking')
  await track(NUMBER)
  await press('Home', 'tab')
  await settle(5000)
  expect(app.getPathname()).toBe('/')
})

test('Share sends the fixed format, and copies where there is no share sheet', async () => {
  const message = 'Item EE123456789IN (Speed Post): Delivered at Bengaluru GPO, 2 May 2024, 10:15 am IST'
  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({}).mockRejectedValueOnce(new Error('none'))
  await openApp(`/tracking/${NUMBER}`)
  await press('Share')
  expect(share).toHaveBeenCalledWith({ message })
  expect(setStringAsync).not.toHaveBeenCalled()
  await press('Share')
  expect(setStringAsync).toHaveBeenCalledWith(message)
  expect(screen.getByText('Status copied')).toBeOnTheScreen()
})

test('samples are offered on Track and marked in the result and the list', async () => {
  services.tracking.sample = true
  await openApp('/tracking')
  expect(screen.getByText('Sample data')).toBeOnTheScreen()
  await press(/EE123456789IN/)
  expect(screen.getByText('This item is made up.')).toBeOnTheScreen()
  await press('Save')
  await confirmLabel('')
  await restartApp('/saved')
  expect(screen.getByText('Sample')).toBeOnTheScreen()
})

test('a failed write is reported, keeps the label, and is not shown as saved', async () => {
  await openApp(`/tracking/${NUMBER}`)
  await press('Save')
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'))
  await confirmLabel('Rent docs')
  expect(screen.getByText(/It could not be saved/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Rent docs')
  expect(screen.queryByText('Saved')).toBeNull()
  expect(await storedNumbers()).toEqual([])
})

test('the 101st item asks for room, then is saved with its label', async () => {
  await storeItems(
    ...Array.from({ length: 100 }, (_, index) =>
      savedItem(nthNumber(index), { savedAt: new Date(index).toISOString() }),
    ),
  )
  await openApp(`/tracking/${NUMBER}`)
  await press('Save')
  await confirmLabel('Rent docs')
  expect(screen.getByText('Saved Items is full')).toBeOnTheScreen()
  fireEvent.press(screen.getAllByRole('checkbox')[0])
  await press('Delete 1 and save')
  const items = await readSavedItems()
  expect(items).toHaveLength(100)
  expect(items.find(({ articleNumber }) => articleNumber === NUMBER).label).toBe('Rent docs')
  expect(await storedNumbers()).not.toContain(nthNumber(0))
})

test('Refresh shows new events', async () => {
  services.tracking.records.EE123456785IN = recordOf(historyOf('Item Booked'))
  await openApp('/tracking/ee123456785in')
  services.tracking.records.EE123456785IN = recordOf(historyOf('Item Booked', 'A new text', 'Item Onhold'))
  await press('Refresh')
  expect(screen.getByTestId('status')).toHaveTextContent('On hold')
  expect(screen.getByText('A new text')).toBeOnTheScreen()
})

test('a link with a bad number sends nothing', async () => {
  await openApp('/tracking/nonsense')
  expect(screen.getByText('Invalid article number')).toBeOnTheScreen()
  expect(services.tracking.requests).toEqual([])
})
