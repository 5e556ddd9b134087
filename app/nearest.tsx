import { useLocalSearchParams } from 'expo-router'
import Hash from 'lucide-react-native/icons/hash'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useMemo, useState, type ReactNode } from 'react'
import { DirectoryCredit } from '@/src/components/offices/DirectoryCredit'
import { DirectoryPending } from '@/src/components/offices/DirectoryPending'
import { LocationNotice } from '@/src/components/offices/LocationNotice'
import { NearMe } from '@/src/components/offices/NearMe'
import { NearPin } from '@/src/components/offices/NearPin'
import { Rehearsal } from '@/src/components/offices/Rehearsal'
import { Button, GlyphButton } from '@/src/components/ui/Button'
import { Waiting } from '@/src/components/ui/EmptyState'
import { Screen } from '@/src/components/ui/Screen'
import { useOfficeDirectory } from '@/src/hooks/useOfficeDirectory'
import { useOwnPosition } from '@/src/hooks/useOwnPosition'

export default function NearestOfficesScreen(): ReactNode {
  const { pin } = useLocalSearchParams<{ pin?: string }>()
  const load = useOfficeDirectory()
  const directory = load.data
  const { position, locateAgain } = useOwnPosition(!pin)
  // Set by typing too, so that a late fix cannot take the field away.
  const [prefersPin, setPrefersPin] = useState(Boolean(pin))

  const nearest = useMemo(
    () => (position.state === 'found' ? directory?.nearest(position.point) : undefined),
    [directory, position],
  )
  const problem = position.state === 'failed' ? position.problem : nearest?.length === 0 && 'abroad'
  const showsPin = prefersPin || Boolean(problem)

  function backToLocation(): void {
    setPrefersPin(false)
    locateAgain()
  }

  const refresh = !showsPin && nearest && (
    <GlyphButton label="Refresh location" icon={RefreshCw} onPress={locateAgain} />
  )
  return (
    <Screen title="Nearest Offices" backTo="/offices" action={refresh}>
      {problem ? (
        <LocationNotice problem={problem} onRetry={backToLocation} />
      ) : prefersPin ? (
        <Button kind="soft" icon={LocateFixed} label="Use my location" onPress={backToLocation} />
      ) : (
        <Button kind="soft" icon={Hash} label="Use a PIN instead" onPress={() => setPrefersPin(true)} />
      )}
      {directory && (
        <NearPin
          directory={directory}
          isShown={showsPin}
          firstText={String(pin ?? '')}
          onType={() => setPrefersPin(true)}
        />
      )}
      {!directory ? (
        <DirectoryPending load={load} />
      ) : showsPin ? null : position.state === 'found' && nearest ? (
        <NearMe offices={nearest} errorKm={position.errorKm} />
      ) : (
        <Waiting message="Finding your location. It stays on this device." />
      )}
      <DirectoryCredit />
      {directory && <Rehearsal directory={directory} />}
    </Screen>
  )
}
