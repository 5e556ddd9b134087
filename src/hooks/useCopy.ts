import { setStringAsync } from 'expo-clipboard'
import { useEffect, useState } from 'react'

export type CopyOutcome = 'copied' | 'failed'

const OUTCOME_SHOWN_MS = 2500

/** Copies text, and holds the outcome for long enough to show it. */
export function useCopy(): { outcome: CopyOutcome | undefined; copy: (text: string) => Promise<void> } {
  const [attempt, setAttempt] = useState<{ outcome: CopyOutcome }>()

  useEffect(() => {
    if (!attempt) return
    const timer = setTimeout(() => setAttempt(undefined), OUTCOME_SHOWN_MS)
    return () => clearTimeout(timer)
  }, [attempt])

  async function copy(text: string): Promise<void> {
    const copied = await setStringAsync(text).catch(() => false)
    setAttempt({ outcome: copied ? 'copied' : 'failed' })
  }

  return { outcome: attempt?.outcome, copy }
}
