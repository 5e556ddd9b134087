import Constants from 'expo-constants'
import type { ReactNode } from 'react'
import { RowGroup } from '@/src/components/ui/Card'
import { Row } from '@/src/components/ui/Row'
import { Section } from '@/src/components/ui/Section'

export function AboutSections(): ReactNode {
  return (
    <>
      <Section title="Privacy">
        <RowGroup>
          <Row
            label="No account, no analytics, no ads"
            detail="Saved items, labels, searches and all that you type into a calculator stay on this device."
          />
          <Row
            label="Tracking and updates"
            detail="Tracking sends the article number and type to this app’s server, which asks India Post about the number. The server holds the answer for a minute. Like any server it sees your network address, for updates too; it uses that only to limit requests, and logs neither."
          />
          <Row
            label="Your location"
            detail="It is asked for only on Nearest Offices, and is never stored or sent. Show on Map sends the office’s position to Google Maps."
          />
        </RowGroup>
      </Section>
      <Section title="About">
        <RowGroup>
          <Row label="Version" value={Constants.expoConfig?.version} />
          <Row
            label="This is not an official India Post app"
            detail="The Department of Posts neither makes nor endorses it. Confirm figures at the counter."
          />
          <Row
            label="Data credits"
            detail="Offices: the Department of Posts’ All India Pincode Directory (Government Open Data License – India), cleaned and checked against GeoNames (CC BY 4.0). Rates: notices of the Department of Posts and the Ministry of Finance, partly from secondary sources."
          />
        </RowGroup>
      </Section>
    </>
  )
}
