import { setStringAsync } from 'expo-clipboard'
import * as Location from 'expo-location'
import { fireEvent, screen } from 'expo-router/testing-library'
import { Linking } from 'react-native'
import * as bundled from '@/src/storage/bundledOffices'
import { network } from '@/src/testing/network'
import { openApp, press, settle, typeInto } from '@/src/testing/openApp'

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}))

const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)

const SEARCH = 'Office name or PIN'
const LEH = { coords: { latitude: 34.1642, longitude: 77.5848, accuracy: 20 } }

const rows = () => screen.queryAllByTestId('office-row').map((row) => row.props.accessibilityLabel)
const button = (name) => screen.queryByRole('button', { name })

function phoneWith({ status = 'granted', canAskAgain = true, switchedOn = true, fix = async () => LEH }) {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain })
  Location.hasServicesEnabledAsync.mockResolvedValue(switchedOn)
  Location.getCurrentPositionAsync.mockImplementation(fix)
}

describe('Office Search', () => {
  test('check 1: with no network, "ban" lists matching offices', async () => {
    network.setOnline(false)
    await openApp('/')
    await press(/Find an office/)
    await typeInto(SEARCH, 'ban')
    expect(rows()[0]).toBe('Ban BO, Branch office, PIN 136132, Kurukshetra, Haryana')
    expect(rows().filter((row) => !row.startsWith('Ban'))).toEqual([])
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled()
  })

  test('check 2: "11000" gets a hint, and "110001" lists that PIN', async () => {
    await openApp('/offices')
    await typeInto(SEARCH, '11000')
    expect(screen.getByText('Enter all 6 digits of the PIN (1 more).')).toBeOnTheScreen()
    expect(rows()).toEqual([])
    await typeInto(SEARCH, '110001')
    expect(screen.getByText('23 offices')).toBeOnTheScreen()
    expect(rows()[0]).toMatch(/^New Delhi GPO, Head office/)
    expect(rows().filter((row) => !row.includes('PIN 110001'))).toEqual([])
  })

  test('the mode follows the text, and only a chosen PIN mode takes the letters away', async () => {
    await openApp('/offices')
    await typeInto(SEARCH, '३५')
    expect(screen.getByRole('radio', { name: 'PIN' })).toBeChecked()
    expect(screen.getByLabelText(SEARCH)).toHaveProp('inputMode', 'search')
    await typeInto(SEARCH, '35 bb')
    expect(screen.getByRole('radio', { name: 'Name' })).toBeChecked()
    expect(rows()[0]).toMatch(/^35 Bb BO/)
    await press('PIN', 'radio')
    expect(screen.getByText('A PIN has 6 digits and no letters.')).toBeOnTheScreen()
    expect(screen.getByLabelText(SEARCH)).toHaveProp('inputMode', 'numeric')
  })

  test('a district narrows a common name', async () => {
    await openApp('/offices')
    await typeInto(SEARCH, 'rampur')
    expect(screen.getByText('Many offices match. Scroll, or add the district.')).toBeOnTheScreen()
    await typeInto(SEARCH, 'Rampur, Jaunpur')
    expect(screen.getByText('4 offices')).toBeOnTheScreen()
    expect(rows().filter((row) => !row.endsWith('Jaunpur, Uttar Pradesh'))).toEqual([])
  })

  test('only the rows above the keyboard are drawn until it closes', async () => {
    const resizeList = (height) =>
      fireEvent(screen.getByTestId('office-list'), 'layout', {
        nativeEvent: { layout: { width: 360, height } },
      })
    await openApp('/offices')
    resizeList(260)
    await typeInto(SEARCH, 'rampur')
    expect(rows()).toHaveLength(3)
    resizeList(520)
    expect(rows()).toHaveLength(7)
  })

  test('a name with no match says what to try', async () => {
    await openApp('/offices')
    await typeInto(SEARCH, 'qqqzz')
    expect(screen.getByText('No office has that name')).toBeOnTheScreen()
    await typeInto(SEARCH, 'kothrud kerala')
    expect(screen.getByText('No office matches all those words')).toBeOnTheScreen()
  })

  test('a PIN with no office leads to its sorting district, without asking for location', async () => {
    await openApp('/offices')
    await typeInto(SEARCH, '110098')
    await press('Show offices nearby')
    expect(
      screen.getByText('These are in its sorting district, where PINs start with 110.'),
    ).toBeOnTheScreen()
    expect(rows()).toHaveLength(20)
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled()
  })

  test('a failed load can be retried, and keeps what was typed', async () => {
    const load = jest.spyOn(bundled, 'loadBundledOffices').mockRejectedValue(new Error('No connection'))
    await openApp('/offices')
    await typeInto(SEARCH, 'charminar')
    expect(screen.getByText('The office directory did not load')).toBeOnTheScreen()
    load.mockRestore()
    await press('Try again')
    expect(rows()[0]).toMatch(/^Charminar HO/)
  })
})

describe('Office Detail', () => {
  test('check 3: an office with no phone hides Call, and Show on Map opens its coordinates', async () => {
    await openApp('/offices')
    await typeInto(SEARCH, 'kothimir')
    fireEvent.press(screen.getAllByTestId('office-row')[0])
    await settle()
    expect(button('Call')).toBeNull()
    await press('Show on Map')
    expect(openURL).toHaveBeenCalledWith('https://www.google.com/maps/search/?api=1&query=19.3639,79.5377')
    expect(screen.queryByText(/Approximate/)).toBeNull()
  })

  test('Call opens the dialer, the phone has its year, and Copy Address confirms', async () => {
    await openApp('/offices/560001-bengaluru-ho')
    await press('Call')
    expect(openURL).toHaveBeenCalledWith('tel:08022868652')
    expect(screen.getByText('Phone, as listed in 2015')).toBeOnTheScreen()
    await press('Copy Address')
    expect(setStringAsync).toHaveBeenCalledWith(
      'Bengaluru GPO, Bangalore North, Bengaluru Urban, Karnataka 560001',
    )
    expect(button('Address copied')).toBeOnTheScreen()
  })

  test("a centroid is marked as approximate, and the division's head office can be dialled", async () => {
    await openApp('/offices/504293-ada-bo')
    expect(screen.getByText(/^Approximate: the map shows the centre of this PIN/)).toBeOnTheScreen()
    expect(screen.getByText('Adilabad HO')).toBeOnTheScreen()
    openURL.mockRejectedValueOnce(new Error('No dialer'))
    await press('Dial 08732-226738')
    expect(screen.getByText('Could not open the dialer')).toBeOnTheScreen()
  })

  test('an office with no position has no map button and no blank rows', async () => {
    await openApp('/offices/900056-1cbpo-so')
    expect(screen.getByRole('heading', { name: '1CBPO' })).toBeOnTheScreen()
    expect(button('Show on Map')).toBeNull()
    expect(screen.queryByText(/^(District|State|Taluk|Street|Phone,.*)$/)).toBeNull()
  })

  test('an unknown link says so, and Back leads to the search', async () => {
    const app = await openApp('/offices/110001-gone-so')
    expect(screen.getByText('This office is not in the directory')).toBeOnTheScreen()
    await press('Back')
    expect(app.getPathname()).toBe('/offices')
  })
})

describe('Nearest Offices', () => {
  test('check 4: with location denied, a PIN lists offices with distances', async () => {
    phoneWith({ status: 'denied' })
    await openApp('/offices')
    await press('Nearest')
    expect(screen.getByText('Location is not allowed')).toBeOnTheScreen()
    await typeInto('PIN code', '400069')
    expect(rows()).toHaveLength(22)
    expect(rows()[1]).toMatch(/^Nagardas Road SO, Sub office, about 0.6 km, PIN 400069/)
    expect(rows().filter((row) => !/about [\d.]+ km/.test(row))).toEqual([])
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled()
  })

  test('the PIN field hints, names a mistake, and lists a PIN pasted over another', async () => {
    await openApp('/nearest?pin=110001')
    expect(screen.getByLabelText('PIN code')).toHaveDisplayValue('110001')
    expect(rows()).toHaveLength(43)
    await typeInto('PIN code', '400 069')
    expect(rows()).toHaveLength(22)
    expect(rows()[0]).toMatch(/^Andheri East SO/)
    await typeInto('PIN code', '4000')
    expect(screen.getByText('Enter all 6 digits of the PIN (2 more).')).toBeOnTheScreen()
    await typeInto('PIN code', '4000699')
    expect(screen.getByText('A PIN has 6 digits. This has 7.')).toBeOnTheScreen()
    expect(screen.queryAllByTestId('office-row', { includeHiddenElements: true })).toEqual([])
  })

  test('a fix lists the 20 nearest, marks centroids, and still offers the PIN', async () => {
    phoneWith({})
    await openApp('/nearest')
    expect(rows()).toHaveLength(20)
    expect(rows()[0]).toMatch(/^Leh HO, Head office, 1.5 km/)
    expect(rows()[1]).toMatch(/^Leh City SO, Sub office, about 1.5 km/)
    await press('Use a PIN instead')
    expect(screen.getByLabelText('PIN code')).toBeOnTheScreen()
  })

  test('a coarse fix makes every distance approximate', async () => {
    phoneWith({ fix: async () => ({ coords: { ...LEH.coords, accuracy: 2000 } }) })
    await openApp('/nearest')
    expect(screen.getByText('Your location may be off by 2.0 km')).toBeOnTheScreen()
    expect(rows()[0]).toMatch(/about 1.5 km/)
  })

  test.each([
    ['Location is switched off', { switchedOn: false }],
    ['Open settings', { status: 'denied', canAskAgain: false }],
    ['Your location was not found', { fix: () => Promise.reject(new Error('Unavailable')) }],
    ['You seem to be outside India', { fix: async () => ({ coords: { latitude: 51.5, longitude: -0.1 } }) }],
  ])('"%s" comes with the PIN field, and can be retried', async (words, phone) => {
    phoneWith(phone)
    await openApp('/nearest')
    expect(screen.getByText(words)).toBeOnTheScreen()
    expect(screen.getByLabelText('PIN code')).toBeOnTheScreen()
    phoneWith({})
    await press('Try again')
    expect(rows()[0]).toMatch(/^Leh HO/)
  })

  test('after 10 s the PIN field appears, and a late fix does not take it from someone typing', async () => {
    let deliver
    phoneWith({ fix: () => new Promise((resolve) => (deliver = resolve)) })
    await openApp('/nearest')
    await settle(8000)
    expect(screen.queryByLabelText('PIN code')).toBeNull()
    await settle(2000)
    await typeInto('PIN code', '400')
    deliver(LEH)
    await settle()
    expect(screen.getByLabelText('PIN code')).toHaveDisplayValue('400')
    await press('Use my location')
    deliver(LEH)
    await settle()
    expect(rows()[0]).toMatch(/^Leh HO/)
    await press('Use a PIN instead')
    expect(screen.getByLabelText('PIN code')).toHaveDisplayValue('400')
  })
})
