import { expect, test } from '@playwright/test'
import { pick } from './support/calculators'

const group = (page, name) => page.getByRole('group', { name, exact: true })
const tariffsOf = (page, name) => group(page, name).getByText(/^₹[\d,]+\.\d\d/)

test.beforeEach(({ page }) => page.clock.setFixedTime('2027-01-06T06:30:00Z'))

test('check 9: at 250 g, Speed Post has five slab rows and every other type one tariff', async ({
  page,
  context,
}) => {
  await page.goto('/postage')
  await expect(page.getByRole('button', { name: 'Item type: All' })).toBeVisible()
  await context.setOffline(true)
  await page.getByLabel('Weight in grams').pressSequentially('250')

  await expect(group(page, 'Speed Post').getByText(/^Local$|\d km$/)).toHaveCount(5)
  await expect(tariffsOf(page, 'Speed Post')).toHaveText([
    '₹24.00',
    '₹59.00',
    '₹63.00 to 500 km, ₹68.00 beyond',
    '₹72.00',
    '₹77.00',
  ])
  await expect(page.getByRole('group')).toHaveCount(14)
  // Every tariff on the page, after Speed Post's five, in the table's order.
  const others = await page.getByText(/^₹[\d,]+\.\d\d/).allTextContents()
  expect(others.slice(5).join(' ')).toBe(
    '₹65.00 ₹72.00 ₹90.00 ₹16.00 ₹20.00 ₹8.00 ₹0.90 ₹82.00 ₹19.00 ₹36.00 ₹33.00 ₹3.00 ₹20.00',
  )
})

test('check 10: a 5-year time deposit of 10000 matures by quarterly compounding', async ({ page }) => {
  await page.goto('/interest')
  await pick(page, 'Scheme', 'Time deposit')
  await page.getByRole('radio', { name: '5 years' }).click()
  await page.getByLabel('Amount').fill('10000')
  await page.getByRole('button', { name: 'Calculate' }).click()

  await expect(group(page, 'Maturity value').getByText('₹14,499.48')).toBeInViewport()
  await expect(group(page, 'Paid out yearly').getByText('₹771.36')).toBeInViewport()
  await expect(page.getByText('6 January 2032')).toBeVisible()
})

test('check 11: at age 70 no postal policy matches', async ({ page }) => {
  await page.goto('/premium')
  await expect(page.getByRole('radio', { name: 'Postal' })).toBeChecked()
  await page.getByLabel('Date of birth').pressSequentially('15/08/1957')
  await expect(page.getByText('Age at next birthday: 70')).toBeVisible()
  await expect(page.getByText('No policy matches these inputs')).toBeInViewport()
  await page.getByLabel('Sum assured').fill('1,00,000')
  await expect(page.getByText('No policy matches these inputs')).toBeVisible()
  await expect(page.getByText('Age at next birthday must be 19 to 55.')).toBeVisible()
})

test.describe('far from India', () => {
  test.use({ timezoneId: 'America/Los_Angeles' })

  test('dates are those at the counter, and Enter calculates', async ({ page }) => {
    await page.goto('/interest')
    await page.getByLabel('Amount').fill('₹ १००')
    await page.keyboard.press('Enter')
    await expect(page.getByText('₹7,136.58')).toBeVisible()
    await expect(page.getByText('6 January 2032')).toBeVisible()
  })
})

test('the form is still filled after a visit to the data update', async ({ page }) => {
  await page.goto('/interest')
  await page.getByLabel('Amount').fill('500')
  await page.getByRole('link', { name: 'Go to the data update' }).click()
  await expect(page).toHaveURL('/settings')
  await page.goBack()
  await expect(page.getByLabel('Amount')).toHaveValue('500')
})

for (const path of ['/postage', '/premium', '/interest']) {
  test(`Back leads from a link to ${path} to Home`, async ({ page }) => {
    await page.goto(path)
    await page.getByRole('button', { name: 'Back' }).click()
    await expect(page).toHaveURL('/')
  })
}
