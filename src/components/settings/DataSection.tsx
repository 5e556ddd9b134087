import Download from 'lucide-react-native/icons/download'
import type { ReactNode } from 'react'
import { Banner } from '@/src/components/ui/Banner'
import { Button } from '@/src/components/ui/Button'
import { RowGroup } from '@/src/components/ui/Card'
import { Row } from '@/src/components/ui/Row'
import { Section } from '@/src/components/ui/Section'
import { Text } from '@/src/components/ui/Text'
import { useDataUpdate, useTableEditions, type DataUpdate } from '@/src/hooks/useDataUpdates'
import { dayInWords } from '@/src/lib/dates/day'
import type { TableKind } from '@/src/lib/tables/header'
import { indianDateTime } from '@/src/lib/text/indianTime'

const TABLE_NAMES: Record<TableKind, string> = {
  offices: 'Post offices',
  tariffs: 'Postage tariffs',
  premiums: 'Insurance premiums',
  savings: 'Savings rates',
}

function Outcome({ checking, progress, updated, log }: DataUpdate): ReactNode {
  if (checking) {
    const title = progress ? `Downloading ${TABLE_NAMES[progress.kind].toLowerCase()}…` : 'Checking…'
    return (
      <Banner
        tone="accent"
        title={title}
        detail={progress && `${(progress.bytes / 1e6).toFixed(1)} MB, once unpacked`}
      />
    )
  }
  const errors = log?.errors ?? []
  return (
    <>
      {updated && updated.length > 0 && (
        <Banner tone="success" title={`Updated: ${updated.map((kind) => TABLE_NAMES[kind]).join(', ')}`} />
      )}
      {updated?.length === 0 && errors.length === 0 && (
        <Banner tone="success" title="The server has nothing newer" />
      )}
      {errors.map(({ part, at, message }) => (
        <Banner
          key={part}
          tone="danger"
          title={part === 'manifest' ? 'The last check failed' : `${TABLE_NAMES[part]} could not be updated`}
          detail={`${message}. Your current data is unchanged. ${indianDateTime(at)}.`}
        />
      ))}
    </>
  )
}

export function DataSection(): ReactNode {
  const update = useDataUpdate()
  return (
    <Section title="Data">
      <RowGroup>
        {useTableEditions().map(({ current, upcoming }) => (
          <Row
            key={current.kind}
            label={TABLE_NAMES[current.kind]}
            value={current.version}
            detail={[
              `Effective ${dayInWords(current.effectiveFrom)}`,
              upcoming && `${upcoming.version} starts ${dayInWords(upcoming.effectiveFrom)}`,
            ]
              .filter(Boolean)
              .join('\n')}
          />
        ))}
      </RowGroup>
      <Button icon={Download} label="Check for data update" busy={update.checking} onPress={update.check} />
      <Outcome {...update} />
      <Text variant="caption" ink="muted">
        Rates are checked quietly once a day. A new office directory, about 3 MB, downloads only from this
        button.
      </Text>
    </Section>
  )
}
