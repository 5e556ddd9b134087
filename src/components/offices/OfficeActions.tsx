import Copy from 'lucide-react-native/icons/copy'
import MapIcon from 'lucide-react-native/icons/map'
import Phone from 'lucide-react-native/icons/phone'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Announcement } from '@/src/components/ui/Announcement'
import { Banner } from '@/src/components/ui/Banner'
import { Button } from '@/src/components/ui/Button'
import { Text } from '@/src/components/ui/Text'
import { useCopy } from '@/src/hooks/useCopy'
import type { Basis, Office } from '@/src/lib/offices/office'
import { dialUrl, fullAddress, mapUrl } from '@/src/lib/offices/wording'
import { space } from '@/src/theme/metrics'
import { LinkButton } from './LinkButton'

const MAP_NOTES: Partial<Record<Basis, string>> = {
  rough: 'Approximate: the map shows the locality, not the building.',
  pin: 'Approximate: the map shows the centre of this PIN, not the office.',
  vague: 'Approximate: the map shows the centre of this PIN. The office may be far from it.',
}

export function OfficeActions({ office }: { office: Office }): ReactNode {
  const { outcome, copy } = useCopy()
  const [phone] = office.phones
  const mapNote = MAP_NOTES[office.basis]
  const isCopied = outcome === 'copied'
  return (
    <View style={{ gap: space.sm }}>
      {phone && <LinkButton label="Call" icon={Phone} url={dialUrl(phone)} opens="the dialer" />}
      {office.position && (
        <LinkButton
          kind={phone ? 'soft' : 'main'}
          label="Show on Map"
          icon={MapIcon}
          url={mapUrl(office.position)}
          opens="the map"
        />
      )}
      {mapNote && (
        <Text variant="caption" ink="warning" style={{ textAlign: 'center' }}>
          {mapNote}
        </Text>
      )}
      <Announcement message={isCopied ? 'Address copied' : ''}>
        <Button
          kind="soft"
          label={isCopied ? 'Address copied' : 'Copy Address'}
          icon={Copy}
          done={isCopied}
          onPress={() => void copy(fullAddress(office))}
        />
      </Announcement>
      {outcome === 'failed' && (
        <Banner
          tone="danger"
          title="Could not copy the address"
          detail="Press and hold it above to select it."
        />
      )}
    </View>
  )
}
