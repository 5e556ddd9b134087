import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { PlainView } from '@/src/components/ui/Plain'
import { afterNextPaint } from '@/src/hooks/useIsPainted'
import type { OfficeDirectory } from '@/src/lib/offices/directory'
import type { NearbyOffice } from '@/src/lib/offices/nearest'
import { NearbyRow } from './NearbyRows'

const ANY_NAME = ['delhi']
const ANY_PIN = '110001'
const MATCHES = 50
const ROWS = 7

function searchEachWay(directory: OfficeDirectory): NearbyOffice[] {
  directory.named(ANY_NAME)(MATCHES)
  return directory.aroundPin(ANY_PIN).inside.slice(0, ROWS)
}

/** Searches, and draws rows out of sight for one frame, so that the first real search finds its code loaded. */
export function Rehearsal({ directory }: { directory: OfficeDirectory }): ReactNode {
  const [step, setStep] = useState<'waiting' | NearbyOffice[] | 'done'>('waiting')

  useEffect(() => {
    if (step === 'done') return
    return afterNextPaint(() => setStep(step === 'waiting' ? searchEachWay(directory) : 'done'))
  }, [directory, step])

  if (typeof step === 'string') return null
  return (
    <PlainView style={styles.hidden}>
      {step.map((nearby) => (
        <NearbyRow key={nearby.office.id} {...nearby} />
      ))}
    </PlainView>
  )
}

const styles = StyleSheet.create({ hidden: { display: 'none' } })
