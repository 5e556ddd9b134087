import type { Page } from '@playwright/test'

export async function pick(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click()
  await page.getByRole('dialog').getByRole('radio', { name: option, exact: true }).click()
  await page.getByRole('dialog').waitFor({ state: 'detached' })
}
