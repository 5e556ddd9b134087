import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location'
import { useEffect, useState } from 'react'
import type { Point } from '@/src/lib/offices/geo'

/** `blocked` is a refusal that only the phone's settings can undo. */
export type PositionProblem = 'denied' | 'blocked' | 'off' | 'noFix'

export type OwnPosition =
  | { state: 'locating' }
  | { state: 'failed'; problem: PositionProblem }
  | { state: 'found'; point: Point; errorKm: number }

const PATIENCE_MS = 10_000

const FIX_OPTIONS = {
  // The lower settings lean on the network, and this has to work without one.
  accuracy: Accuracy.High,
  mayShowUserSettingsDialog: false,
  // Read on web only, where expo-location otherwise accepts a cached fix of any age.
  maximumAge: 0,
}

const failed = (problem: PositionProblem): OwnPosition => ({ state: 'failed', problem })

async function locate(): Promise<OwnPosition> {
  const { status, canAskAgain } = await requestForegroundPermissionsAsync()
  if (status !== 'granted') return failed(canAskAgain ? 'denied' : 'blocked')
  if (!(await hasServicesEnabledAsync())) return failed('off')
  const { latitude, longitude, accuracy } = (await getCurrentPositionAsync(FIX_OPTIONS)).coords
  return { state: 'found', point: { lat: latitude, lon: longitude }, errorKm: (accuracy ?? 0) / 1000 }
}

/**
 * Asks for the phone's position, which lives only in this state and goes with the screen. After 10 s
 * it reports no fix, but still takes one that comes later.
 */
export function useOwnPosition(askAtOnce: boolean): { position: OwnPosition; locateAgain: () => void } {
  const [attempt, setAttempt] = useState(askAtOnce ? 1 : 0)
  const [position, setPosition] = useState<OwnPosition>({ state: 'locating' })

  useEffect(() => {
    if (attempt === 0) return
    let isCurrent = true
    const timer = setTimeout(() => setPosition(failed('noFix')), PATIENCE_MS)
    void locate()
      .catch(() => failed('noFix'))
      .then((outcome) => {
        clearTimeout(timer)
        if (isCurrent) setPosition(outcome)
      })
    return () => {
      isCurrent = false
      clearTimeout(timer)
    }
  }, [attempt])

  function locateAgain(): void {
    setPosition({ state: 'locating' })
    setAttempt(attempt + 1)
  }

  return { position, locateAgain }
}
