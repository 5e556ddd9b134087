import type { ReactNode } from 'react'
import { Section } from '@/src/components/ui/Section'
import { Text } from '@/src/components/ui/Text'

interface Props {
  /** Says how old the rates are. */
  dated: string
  notes: string[]
}

/** What the figures rest on. It closes every calculator. */
export function Basis({ dated, notes }: Props): ReactNode {
  return (
    <Section title="About these figures">
      {[`This is an estimate. ${dated}`, ...notes].map((note, index) => (
        <Text key={index} variant="caption" ink={index === 0 ? 'text' : 'muted'}>
          {note}
        </Text>
      ))}
    </Section>
  )
}
