import { openSettings } from 'expo-linking'
import LocateOff from 'lucide-react-native/icons/locate-off'
import type { ReactNode } from 'react'
import { Banner } from '@/src/components/ui/Banner'
import { Button } from '@/src/components/ui/Button'
import type { PositionProblem } from '@/src/hooks/useOwnPosition'

export type LocationProblem = PositionProblem | 'abroad'

const WORDS: Record<LocationProblem, { title: string; detail: string }> = {
  denied: { title: 'Location is not allowed', detail: 'Enter a PIN instead, or allow it and try again.' },
  blocked: {
    title: 'Location is not allowed',
    detail: 'Enter a PIN instead, or allow it in your phone’s settings.',
  },
  off: { title: 'Location is switched off', detail: 'Enter a PIN instead, or switch it on and try again.' },
  noFix: { title: 'Your location was not found', detail: 'Enter a PIN instead, or try again outdoors.' },
  abroad: {
    title: 'You seem to be outside India',
    detail: 'No Indian post office is near you. Enter a PIN instead.',
  },
}

export function LocationNotice({
  problem,
  onRetry,
}: {
  problem: LocationProblem
  onRetry: () => void
}): ReactNode {
  return (
    <Banner tone="warning" icon={LocateOff} {...WORDS[problem]}>
      {problem === 'blocked' && (
        <Button kind="plain" label="Open settings" onPress={() => void openSettings()} />
      )}
      <Button kind="plain" label="Try again" onPress={onRetry} />
    </Banner>
  )
}
