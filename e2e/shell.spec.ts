import { expect, test } from '@playwright/test'

test('an unknown link leads back to Home', async ({ page }) => {
  await page.goto('/no/such/page')
  await page.getByRole('button', { name: 'Go to Home' }).click()
  await expect(page.getByRole('heading', { name: 'Postal Tracking' })).toBeVisible()
})
