import AsyncStorage from '@react-native-async-storage/async-storage'
import { isNewer } from '@/src/lib/tables/versions'
import { disk } from '@/src/testing/fileSystem'
import { newerOffices, newerSavings } from '@/src/testing/newerTables'
import { readDownloaded, storeDownloaded } from './downloadedTables'

const TODAY = '2027-01-06'
const versionOn = async (kind, day = TODAY) => (await readDownloaded(kind, day)).table?.version
const fileNames = () => [...disk.files.keys()].map((uri) => uri.split('/').pop())

test.each([
  ['2027.10', '2027.9', true],
  ['10', '9', true],
  ['2027.1.1', '2027.1', true],
  ['2027.01', '2027.1.0', false],
  ['2026.12', '2027.1', false],
])('%s newer than %s: %s', (version, than, newer) => expect(isNewer(version, than)).toBe(newer))

test('the office table goes in a file, which the next version replaces', async () => {
  await storeDownloaded(newerOffices(), TODAY)
  await storeDownloaded(newerOffices({ version: '2099.2' }), TODAY)
  expect((await readDownloaded('offices', TODAY)).table).toEqual(newerOffices({ version: '2099.2' }))
  expect(fileNames()).toEqual(['offices-2099.2.json'])
  expect(await AsyncStorage.getAllKeys()).toEqual(['table-index/offices'])
})

test('a full disk keeps the current table and leaves no half file', async () => {
  await storeDownloaded(newerOffices(), TODAY)
  disk.freeCharacters = 100
  await expect(storeDownloaded(newerOffices({ version: '2099.2' }), TODAY)).rejects.toThrow('ENOSPC')
  expect(await versionOn('offices')).toBe('2099.1')
  expect(fileNames()).toEqual(['offices-2099.1.json'])
})

test('killed between the file and the switch, the current table stays, and the next update tidies up', async () => {
  await storeDownloaded(newerOffices(), TODAY)
  await new Promise((killed) => {
    AsyncStorage.setItem.mockImplementationOnce(() => new Promise(killed))
    storeDownloaded(newerOffices({ version: '2099.2' }), TODAY)
  })
  expect(fileNames()).toHaveLength(2)
  expect(await versionOn('offices')).toBe('2099.1')
  await storeDownloaded(newerOffices({ version: '2099.3' }), TODAY)
  expect(fileNames()).toEqual(['offices-2099.3.json'])
})

test.each([
  ['cut short', (uri, text) => disk.files.set(uri, text.slice(0, -9))],
  ['changed by one letter', (uri, text) => disk.files.set(uri, text.replace('Madeupville', 'Madeupvilla'))],
  ['missing', (uri) => disk.files.delete(uri)],
  ['listed in a corrupt index', () => AsyncStorage.setItem('table-index/offices', '{"vers')],
])('an office file that is %s gives way to the bundled table', async (_, damage) => {
  await storeDownloaded(newerOffices(), TODAY)
  await damage(...[...disk.files][0])
  expect(await versionOn('offices')).toBeUndefined()
})

test('a small table that is corrupt, or older than the bundled one, gives way to it', async () => {
  await storeDownloaded(newerSavings({ version: '2020.1' }), TODAY)
  expect(await versionOn('savings')).toBeUndefined()

  await storeDownloaded(newerSavings(), TODAY)
  const key = 'table-text/savings-2099.1.json'
  await AsyncStorage.setItem(key, (await AsyncStorage.getItem(key)).replace('annualRate', 'annualRat3'))
  expect(await versionOn('savings')).toBeUndefined()
})

test('each table waits for its day, and the one before it serves until then', async () => {
  await storeDownloaded(newerSavings(), TODAY)
  await storeDownloaded(newerSavings({ version: '2099.2', effectiveFrom: '2027-04-01' }), TODAY)
  await storeDownloaded(newerSavings({ version: '2099.3', effectiveFrom: '2027-07-01' }), TODAY)
  const versions = await Promise.all(
    ['2027-03-31', '2027-04-01', '2027-07-01'].map((day) => versionOn('savings', day)),
  )
  expect(versions).toEqual(['2099.1', '2099.2', '2099.3'])
})

test('format version 1 opens whole', async () => {
  const text = JSON.stringify(newerSavings())
  await AsyncStorage.multiSet([
    ['table-text/savings-2099.1.json', text],
    [
      'table-index/savings',
      `{"version":1,"bundles":[{"kind":"savings","version":"2099.1","effectiveFrom":"2024-01-01","fetchedAt":"2027-01-06T07:00:00.000Z","fingerprint":"${text.length}"}]}`,
    ],
  ])
  expect((await readDownloaded('savings', TODAY)).table).toEqual(newerSavings())
})
