import { expect } from '@playwright/test'
import { pick } from './calculators'
import { button, saveAs, track } from './tracking'

const TOUR_LABEL = 'Passport papers for the whole family'
const TOUR_POSITION = { latitude: 28.6129, longitude: 77.2295 }

async function trackingScreens(page, after) {
  await page.goto('/saved')
  await after('No saved items yet')
  await page.getByRole('tab', { name: 'Track' }).click()
  await track(page, 'ee12345')
  await after('Invalid article number')
  await button(page, /^Item type/).click()
  await after('Registered periodical')
  await button(page, 'Close').click()
  await page.getByLabel('Article number').fill('Sent EE123456785IN and 000123456789012345')
  await after('Which number?')
  await button(page, '000123456789012345').click()
  await button(page, 'Track').click()
  await after('No record yet')

  await track(page, 'EE123456785IN')
  await after('This item is made up')
  await saveAs(page, TOUR_LABEL)
  await button(page, 'Saved').click()
  await after('Rename item')
  await button(page, 'Close').click()
  await page.goto('/tracking/123456789012345678')
  await after('This item is made up')
  await saveAs(page, '')
  await page.goto('/')
  await after('2 saved')
  await page.getByRole('tab', { name: 'Saved' }).click()
  await after('Last checked')
  await button(page, 'Rename or delete 123456789012345678').click()
  await after(/^Rename$/)
  await button(page, 'Delete').click()
  await page.context().setOffline(true)
  await after('You are offline')
  await page.getByTestId('saved-item').click()
  await after('Check your connection')
  await page.context().setOffline(false)
}

async function officeScreens(page, after) {
  await page.goto('/offices')
  await after('Find any post office')
  for (const [typed, shown] of [
    ['1100011', 'This has 7'],
    ['110098', 'Show offices nearby'],
    ['thiruvananthapuram', 'Thiruvananthapuram GPO'],
  ]) {
    await page.getByLabel('Office name or PIN').fill(typed)
    await after(shown)
  }
  await page.getByTestId('office-row').filter({ hasText: 'Thiruvananthapuram GPO' }).click()
  await after('Copy Address')
  await page.goto('/offices/504293-ada-bo')
  await after('Copy Address')
  await page.goto('/nearest')
  await after('Location is not allowed')
  await page.getByLabel('PIN code').fill('110098')
  await after(/\d km/)
  await page.context().grantPermissions(['geolocation'])
  await page.context().setGeolocation(TOUR_POSITION)
  await page.reload()
  await after(/\d km/)
}

async function calculatorScreens(page, after) {
  await page.goto('/postage')
  await page.getByLabel('Weight in grams').fill('250')
  await after('Tariffs for 250 g')
  await page.getByLabel('Weight in grams').fill('36 kg')
  await after('Enter a weight from 1 to 35,000 g')

  await page.goto('/premium')
  await page.getByLabel('Date of birth').fill('15/08/1998')
  await page.getByLabel('Spouse’s age').fill('28')
  await page.getByLabel('Sum assured').fill('50 lakh')
  await pick(page, 'Frequency', 'Yearly')
  await after('5 policies')
  await page.getByLabel('Sum assured').fill('60 lakh')
  await after('The maximum is')

  await page.goto('/interest')
  await pick(page, 'Scheme', 'Time deposit')
  await page.getByRole('button', { name: 'Calculate' }).click()
  await after('Enter an amount')
  await page.getByLabel('Amount').fill('100 crore')
  await page.getByRole('button', { name: 'Calculate' }).click()
  await after('Maturity value')
}

async function otherScreens(page, after) {
  await page.goto('/settings')
  await button(page, 'Check for data update').click()
  await after('The server has nothing newer')
  await page.context().setOffline(true)
  await button(page, 'Check for data update').click()
  await after('The last check failed')
  await page.context().setOffline(false)
  await page.goto('/no/such/page')
  await after('There is no such page')
}

/** Takes every screen through its empty, error and full states, and calls `inspect` at each. */
export async function tour(page, inspect) {
  const after = async (text) => {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()
    await inspect(String(text))
  }
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await page.clock.setFixedTime('2027-01-06T06:30:00Z')
  for (const screens of [trackingScreens, officeScreens, calculatorScreens, otherScreens])
    await screens(page, after)
}
