import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { DEFAULT_BACKEND_PORT } from '@/src/lib/backendPort'

/** Undefined in a phone build that was made without a backend address. */
export function backendUrl(): string | undefined {
  const configured = process.env.EXPO_PUBLIC_BACKEND_URL?.trim().replace(/\/+$/, '')
  if (configured) return configured
  if (!__DEV__) return Platform.OS === 'web' ? location.origin : undefined
  const devMachine =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.replace(/:\d+$/, '')
  return (
    devMachine && `http://${devMachine}:${process.env.EXPO_PUBLIC_DEV_BACKEND_PORT ?? DEFAULT_BACKEND_PORT}`
  )
}

/** Runs a request and the reading of its body under one time limit. `extend` starts the clock again. */
export function withTimeLimit<T>(
  limitMs: number,
  request: (init: RequestInit, extend: () => void) => Promise<T>,
  timeoutError: Error,
): Promise<T> {
  const controller = new AbortController()
  let timer: ReturnType<typeof setTimeout> | undefined
  return new Promise<T>((resolve, reject) => {
    const extend = (): void => {
      clearTimeout(timer)
      timer = setTimeout(() => reject(timeoutError), limitMs)
    }
    extend()
    request({ signal: controller.signal, credentials: 'omit' }, extend).then(resolve, reject)
  })
    .catch((error: unknown) => {
      // Whatever is still arriving would only use up the user's data.
      controller.abort()
      throw error
    })
    .finally(() => clearTimeout(timer))
}
