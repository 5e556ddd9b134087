import { expect, test } from '@playwright/test'
import { nthNumber, savedItem } from '@/src/testing/items'
import { withLiveBackend } from './support/backend'
import { button, saveAs, track } from './support/tracking'

test.use({ permissions: ['clipboard-read', 'clipboard-write'] })

const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText())

async function openSavedWithOneItem(page) {
  await page.goto('/tracking/EE123456789IN')
  await expect(page.getByTestId('status')).toHaveText('Delivered')
  await saveAs(page, 'Rent docs')
  await button(page, 'Back').click()
  await expect(page).toHaveURL('/saved')
}

async function dragLeft(page, distance) {
  const row = await page.getByTestId('saved-item').boundingBox()
  const [x, y] = [row.x + row.width - 70, row.y + row.height / 2]
  await page.mouse.move(x, y)
  await page.mouse.down()
  await page.mouse.move(x - distance, y, { steps: 12 })
  await page.mouse.up()
}

test('check 5: "ee12345" is an invalid article number and no request is sent', async ({ page }) => {
  const sent = []
  page.on('request', (request) => request.url().includes('/track?') && sent.push(request.url()))
  await page.goto('/tracking')
  await track(page, 'ee12345')
  await expect(page.getByRole('alert')).toHaveText('Invalid article number')
  expect(sent).toEqual([])
})

test('check 6: EE123456789IN shows as Delivered, newest event first', async ({ page }) => {
  await page.goto('/tracking')
  await track(page, 'EE123456789IN')
  await expect(page.getByTestId('status')).toHaveText('Delivered')
  await expect(page.getByTestId('event')).toHaveText([
    /^Item delivered10:15 am/,
    /^Taken out for delivery8:31 am/,
    /^Item Received9:26 pm/,
    /^Item Dispatched6:40 pm/,
    /^Item Booked11:02 am/,
  ])
})

test('check 7: an item saved as "Rent docs" reopens offline under the "Last checked" banner', async ({
  page,
  context,
}) => {
  await openSavedWithOneItem(page)
  await context.setOffline(true)
  await page.getByTestId('saved-item').click()
  await expect(page.getByTestId('status')).toHaveText('Delivered')
  const banner = page.getByRole('status').filter({ hasText: /^Last checked .* IST/ })
  await expect(banner).toBeVisible()
  await context.setOffline(false)
  await expect(banner).toBeHidden()
})

test('check 8: an item swiped away is gone after a restart', async ({ page }) => {
  await openSavedWithOneItem(page)
  await dragLeft(page, 200)
  await expect(button(page, 'Undo')).toBeVisible()
  await page.reload()
  await expect(page.getByText('No saved items yet')).toBeVisible()
})

test('holding a row renames it, and the keyboard can delete and undo', async ({ page }) => {
  await openSavedWithOneItem(page)
  await page.getByTestId('saved-item').click({ delay: 800 })
  await page.getByLabel('Label', { exact: true }).fill('<b>किराया</b>')
  await page.keyboard.press('Enter')
  await button(page, 'Rename or delete <b>किराया</b>').press('Enter')
  await button(page, 'Delete').press('Enter')
  await button(page, 'Undo').press('Enter')
  await expect(page.getByTestId('saved-item')).toContainText('<b>किराया</b>')
})

test('the 101st item replaces a chosen one, and the end of a full list can be reached', async ({ page }) => {
  const items = Array.from({ length: 100 }, (_, index) =>
    savedItem(nthNumber(index), { savedAt: new Date(index).toISOString() }),
  )
  await page.goto('/')
  await page.evaluate((all) => {
    for (const item of all)
      localStorage.setItem(`saved-item/${item.articleNumber}`, JSON.stringify({ version: 1, item }))
  }, items)
  await page.goto('/tracking/EE123456789IN')
  await button(page, 'Save').click()
  await page.getByLabel('Label', { exact: true }).press('Enter')
  await page.getByRole('checkbox', { name: nthNumber(0) }).click()
  await button(page, 'Delete 1 and save').click()
  await button(page, 'Back').click()

  await expect(page.getByTestId('saved-item').first()).toContainText('EE123456789IN')
  await page.mouse.move(180, 400)
  await expect(async () => {
    await page.mouse.wheel(0, 2000)
    await expect(page.getByText(nthNumber(1))).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [50] })
  await expect(page.getByText(nthNumber(0))).toHaveCount(0)
})

test('a service that never answers ends in an error after 15 s', async ({ page }) => {
  await page.clock.install()
  await page.route('**/track?*', () => {})
  await page.goto('/tracking')
  const asked = page.waitForRequest('**/track?*')
  await track(page, 'EE123456789IN')
  await asked
  await page.clock.fastForward(15_000)
  await expect(page.getByText('You are offline, or the tracking service is not answering')).toBeVisible()
})

test('the whole job through the live adapter: paste an SMS, track, save, share, reopen offline', async ({
  page,
  context,
}) => {
  await withLiveBackend(async (backend, imitation) => {
    await page.goto(`${backend.url}/tracking`)
    await page.evaluate(() =>
      navigator.clipboard.writeText(
        'Item: EE123456785IN is out for delivery by A POSTMAN (BEAT_04) - IndiaPost',
      ),
    )
    await button(page, 'Paste').click()
    await expect(page.getByLabel('Article number')).toHaveValue('EE123456785IN')
    await button(page, 'Track').click()
    await saveAs(page, 'Books')
    await button(page, 'Share').click()
    await expect(page.getByText('Status copied')).toBeVisible()
    expect(await clipboard(page)).toBe(
      'Item EE123456785IN (Speed Post): Out for delivery at Jaipur GPO, 2 Jan 2027, 9:34 am IST',
    )

    await page.goto(`${backend.url}/saved`)
    await expect(page.getByTestId('saved-item')).toBeVisible()
    await context.setOffline(true)
    await page.getByTestId('saved-item').click()
    await expect(page.getByTestId('status')).toHaveText('Out for delivery')
    expect(imitation.calls).toEqual({ login: 1, track: 1 })
  })
})

test.describe('by touch', () => {
  test.use({ hasTouch: true })

  test('the sheet that a long press opens outlasts the finger, and a tap outside closes it', async ({
    page,
    context,
  }) => {
    await openSavedWithOneItem(page)
    const { x, y } = await page.getByTestId('saved-item').boundingBox()
    const devtools = await context.newCDPSession(page)
    await devtools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: x + 100, y: y + 40 }],
    })
    await expect(page.getByRole('dialog')).toBeVisible()
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
    await page.waitForTimeout(500)
    await expect(page.getByRole('dialog')).toBeVisible()
    await page.touchscreen.tap(x + 100, y + 40)
    await expect(page.getByRole('dialog')).toBeHidden()
  })
})
