import { act, renderRouter, screen } from 'expo-router/testing-library'

/** Starts the real app at a route, as a launch or a deep link does. Timers are fake from here on. */
export async function openApp(url = '/') {
  const app = renderRouter('./app', { initialUrl: url })
  await screen.findAllByRole('heading')
  await settle()
  return app
}

/** Lets pending promises finish, and moves the fake clock on. */
export const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms))
