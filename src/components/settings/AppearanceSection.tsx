import { useState, type ReactNode } from 'react'
import { Banner } from '@/src/components/ui/Banner'
import { SegmentedControl, type Option } from '@/src/components/ui/Choice'
import { Section } from '@/src/components/ui/Section'
import { useAppearance, type Appearance } from '@/src/theme/theme'

const OPTIONS: Option<Appearance>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'auto', label: 'Auto' },
]

export function AppearanceSection(): ReactNode {
  const { appearance, choose } = useAppearance()
  const [notStored, setNotStored] = useState(false)

  function change(next: Appearance): void {
    setNotStored(false)
    choose(next).catch(() => setNotStored(true))
  }

  return (
    <Section title="Appearance">
      <SegmentedControl hideLabel label="Appearance" options={OPTIONS} value={appearance} onChange={change} />
      {notStored && (
        <Banner
          tone="danger"
          title="This choice could not be saved"
          detail="It lasts until the app closes."
        />
      )}
    </Section>
  )
}
