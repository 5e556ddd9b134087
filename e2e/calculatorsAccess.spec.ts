import { AxeBuilder } from '@axe-core/playwright'
import { chromium, expect, test } from '@playwright/test'
import { pick } from './support/calculators'
import { launchOptions } from './support/chromium'

/** Takes each calculator through its fullest result and an error, and calls `inspect` at each. */
async function tour(page, inspect) {
  const after = async (text) => {
    await expect(page.getByText(text).first()).toBeVisible()
    await inspect()
  }
  await page.clock.setFixedTime('2027-01-06T06:30:00Z')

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

/** Text that runs off the screen, and amounts that are broken across lines. */
const misplacedText = (page) =>
  page.getByRole('main').evaluate((main) => {
    const faults = []
    const texts = document.createTreeWalker(main, NodeFilter.SHOW_TEXT)
    while (texts.nextNode()) {
      const node = texts.currentNode
      const range = document.createRange()
      range.selectNode(node)
      if (range.getBoundingClientRect().right > innerWidth) faults.push(node.data)
      for (const amount of node.data.matchAll(/₹[\d,.]*\d/g)) {
        range.setStart(node, amount.index)
        range.setEnd(node, amount.index + amount[0].length)
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) faults.push(amount[0])
      }
    }
    return faults
  })

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the calculators have no axe violation in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme })
    await tour(page, async () => expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]))
  })
}

for (const [width, fontSize] of [
  [320, 16],
  [430, 16],
  [820, 16],
  [320, 32],
  [360, 32],
]) {
  test(`the calculators fit ${width} px with ${fontSize} px text`, async ({ baseURL }) => {
    const args = [...launchOptions.args, `--blink-settings=defaultFontSize=${fontSize}`]
    const browser = await chromium.launch({ ...launchOptions, args })
    try {
      const page = await browser.newPage({ baseURL, viewport: { width, height: 740 } })
      await tour(page, async () => expect(await misplacedText(page)).toEqual([]))
    } finally {
      await browser.close()
    }
  })
}
