import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { failureWords } from '@/src/components/tracking/failureWords'
import { Banner } from '@/src/components/ui/Banner'
import { useOnline } from '@/src/hooks/useOnline'
import type { RefreshOutcome } from '@/src/hooks/useRefreshSaved'

const KEPT = 'Items show what was last checked.'

export function RefreshNotice({ outcome }: { outcome: RefreshOutcome | undefined }): ReactNode {
  if (!useOnline()) return <Banner tone="warning" icon={WifiOff} title="You are offline" detail={KEPT} />
  if (!outcome) return null

  const { unfinished, updated, failure } = outcome
  if (unfinished === 0) return <Banner tone="muted" title="No saved item is still on its way" />
  if (updated === unfinished)
    return <Banner tone="success" title={`Updated ${updated} ${updated === 1 ? 'item' : 'items'}`} />
  const why = failure ? `${failureWords(failure).title}. ${KEPT}` : 'Open an item to see why.'
  return (
    <Banner
      tone="warning"
      title={`${unfinished - updated} of ${unfinished} could not be updated`}
      detail={why}
    />
  )
}
