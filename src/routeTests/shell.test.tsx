import { fireEvent, screen } from 'expo-router/testing-library'
import { openApp } from '@/src/testing/openApp'

test('an unknown link leads back to Home', async () => {
  const app = await openApp('/no/such/page')
  expect(screen.getByText('There is no such page')).toBeOnTheScreen()
  fireEvent.press(screen.getByRole('button', { name: 'Back' }))
  expect(await screen.findByText('Track an item')).toBeOnTheScreen()
  expect(app.getPathname()).toBe('/')
})
