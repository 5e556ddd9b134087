import { AxeBuilder } from '@axe-core/playwright'
import { chromium, expect, test } from '@playwright/test'
import { launchOptions } from './support/chromium'
import { tour } from './support/tour'

test.describe.configure({ timeout: 300_000 })

/** Text that runs off the screen, and amounts that are broken across lines. */
const misplacedText = (page) =>
  page.evaluate(() => {
    const faults = []
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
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
  test(`no screen has an axe violation in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme })
    await tour(page, async (state) => {
      const { violations } = await new AxeBuilder({ page }).analyze()
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          state,
        )
        .toEqual([])
    })
  })
}

for (const [width, fontSize] of [
  [320, 16],
  [430, 16],
  [820, 16],
  [320, 32],
  [360, 32],
]) {
  test(`every screen fits ${width} px with ${fontSize} px text`, async ({ baseURL }) => {
    const args = [...launchOptions.args, `--blink-settings=defaultFontSize=${fontSize}`]
    const browser = await chromium.launch({ ...launchOptions, args })
    try {
      const page = await browser.newPage({ baseURL, viewport: { width, height: 740 } })
      await tour(page, async (state) => expect.soft(await misplacedText(page), state).toEqual([]))
    } finally {
      await browser.close()
    }
  })
}

const OWN_FILE = /^\/(?:_expo\/static\/|assets\/|favicon\.ico$)[^?]*$/
const OWN_API = /^\/(?:health|data\/[a-z]+|track\?number=[A-Z\d]+&type=[A-Z_]+)$/
// What a browser adds by itself. Anything else would be the app's own doing.
const BROWSER_HEADER =
  /^(?:accept.*|cache-control|connection|host|if-(?:none-match|modified-since)|origin|pragma|referer|sec-.*|upgrade-insecure-requests|user-agent)$/
const STORED_KEY = /^(?:saved-item\/\w+|update-log\/v1)$/

test('no screen sends or keeps anything but what the privacy statement says', async ({
  page,
  context,
  baseURL,
}) => {
  const requests = []
  const blocked = []
  context.on('request', (request) => requests.push(request))
  page.on('websocket', (socket) => blocked.push(socket.url()))
  page.on('console', (line) => line.text().includes('Content Security Policy') && blocked.push(line.text()))
  await tour(page, () => {})

  const sent = requests.map((request) => {
    const path = request.url().replace(baseURL, '')
    const known = request.isNavigationRequest()
      ? /^\/[\w/-]*$/.test(path)
      : OWN_FILE.test(path) || OWN_API.test(path)
    const added = Object.keys(request.headers()).filter((name) => !BROWSER_HEADER.test(name))
    return { path, allowed: known && request.method() === 'GET' && added.length === 0, added }
  })
  expect(sent.map(({ path }) => path)).toContain('/track?number=EE123456785IN&type=SPEED')
  expect(sent.filter(({ allowed }) => !allowed)).toEqual([])
  expect(blocked).toEqual([])

  const { cookies, origins } = await context.storageState({ indexedDB: true })
  expect(cookies).toEqual([])
  expect(
    origins.flatMap(({ localStorage }) => localStorage).filter(({ name }) => !STORED_KEY.test(name)),
  ).toEqual([])
  expect(JSON.stringify(origins)).not.toContain('28.61')
  expect(await page.evaluate(() => sessionStorage.length)).toBe(0)
})
