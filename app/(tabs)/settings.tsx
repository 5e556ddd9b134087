import type { ReactNode } from 'react'
import { AboutSections } from '@/src/components/settings/AboutSections'
import { AppearanceSection } from '@/src/components/settings/AppearanceSection'
import { DataSection } from '@/src/components/settings/DataSection'
import { BelowTheFold } from '@/src/components/ui/BelowTheFold'
import { Screen } from '@/src/components/ui/Screen'

export default function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <DataSection />
      <AppearanceSection />
      <BelowTheFold>
        <AboutSections />
      </BelowTheFold>
    </Screen>
  )
}
