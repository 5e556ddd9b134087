import { expect, test } from '@playwright/test'

test('an unknown link leads back to Home', async ({ page }) => {
  await page.goto('/no/such/page')
  await page.getByRole('button', { name: 'Go to Home' }).click()
  await expect(page.getByRole('heading', { name: 'Postal Tracking' })).toBeVisible()
})

test("words inside a button do not take the browser's centring", async ({ page }) => {
  await page.goto('/')
  await expect(page.getByText('Find an office')).toHaveCSS('text-align', 'start')
})
