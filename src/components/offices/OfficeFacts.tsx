import Phone from 'lucide-react-native/icons/phone'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Badge } from '@/src/components/ui/Badge'
import { Card, RowGroup } from '@/src/components/ui/Card'
import { Row } from '@/src/components/ui/Row'
import { Section } from '@/src/components/ui/Section'
import { Heading, Text } from '@/src/components/ui/Text'
import type { Office } from '@/src/lib/offices/office'
import { dialUrl, locationLine, TYPE_NAMES } from '@/src/lib/offices/wording'
import { useLargeText } from '@/src/theme/largeText'
import { LinkButton } from './LinkButton'
import { TYPE_TONES } from './OfficeRow'

export function OfficeHeadline({ office }: { office: Office }): ReactNode {
  return (
    <Card>
      <View style={{ alignItems: 'flex-start' }}>
        <Badge tone={TYPE_TONES[office.type]} label={TYPE_NAMES[office.type]} />
      </View>
      <Heading variant={useLargeText() ? 'heading' : 'display'} selectable>
        {office.name}
      </Heading>
      <Text ink="muted" selectable>
        {locationLine(office)}
      </Text>
    </Card>
  )
}

/** One row for each fact that the directory has. */
export function OfficeFacts({ office, phonesYear }: { office: Office; phonesYear: number }): ReactNode {
  const { division, phones } = office
  const head = division.headOffice
  const places = {
    PIN: office.pin,
    Street: office.address,
    Taluk: office.taluk,
    District: office.district,
    State: office.state,
  }

  // The Call button dials the office's first number. Every other number has a button of its own.
  const phoneRow = (label: string, phone: string): ReactNode => (
    <Row key={label + phone} label={phone} detail={`${label}, as listed in ${phonesYear}`}>
      {phone !== phones[0] && (
        <LinkButton
          kind="soft"
          label={`Dial ${phone}`}
          icon={Phone}
          url={dialUrl(phone)}
          opens="the dialer"
        />
      )}
    </Row>
  )

  return (
    <>
      <Section title="Office">
        <RowGroup>
          {phones.map((phone) => phoneRow('Phone', phone))}
          {Object.entries(places).map(([label, value]) =>
            value ? <Row key={label} label={value} detail={label} /> : null,
          )}
        </RowGroup>
      </Section>
      {division.name ? (
        <Section title="Division">
          <RowGroup>
            <Row label={division.name} />
            {division.phones.map((phone) => phoneRow('Divisional office', phone))}
            {head && <Row label={head.name} detail="Head office in this division" />}
            {head?.phones.map((phone) => phoneRow('Head office phone', phone))}
          </RowGroup>
        </Section>
      ) : null}
    </>
  )
}
