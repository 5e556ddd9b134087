import { openURL } from 'expo-linking'
import ExternalLink from 'lucide-react-native/icons/external-link'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { Banner } from '@/src/components/ui/Banner'
import { Button } from '@/src/components/ui/Button'
import { useCopy } from '@/src/hooks/useCopy'
import type { TrackedItemView } from '@/src/hooks/useTrackedItem'
import { indianDateTime } from '@/src/lib/text/indianTime'
import { isMoneyOrder } from '@/src/lib/tracking/articleNumber'
import type { TrackedItem } from '@/src/lib/tracking/trackedItem'
import { failureWords, NO_RECORD } from './failureWords'

const INDIA_POST_SITE = 'https://www.indiapost.gov.in/'

interface Props {
  item: TrackedItem
  problem: NonNullable<TrackedItemView['problem']>
  onRetry?: () => void
}

function wordsFor({ item, problem }: Props): { title: string; detail: string } {
  const lastChecked = item.lastCheckedAt && `Last checked ${indianDateTime(item.lastCheckedAt)}`
  if (problem.kind !== 'noRecord') {
    const { title, advice } = failureWords(problem)
    return lastChecked ? { title: lastChecked, detail: `${title}. ${advice}` } : { title, detail: advice }
  }
  if (lastChecked && item.events.length > 0) {
    return {
      title: lastChecked,
      detail: 'The service has no record of it now; records last about 60 days. Your saved history is kept.',
    }
  }
  const reach = isMoneyOrder(item.articleNumber)
    ? 'This service may not cover money orders at all.'
    : 'This service may not see every article.'
  return {
    title: NO_RECORD,
    detail: problem.sample ? `${reach} Right now it knows only the sample items.` : reach,
  }
}

/** Says why there is no fresh result, and offers India Post's own site instead. */
export function ProblemBanner(props: Props): ReactNode {
  const { item, problem, onRetry } = props
  const { copy } = useCopy()
  const offline = problem.kind === 'offline'
  const hasSomethingToShow = problem.kind === 'noRecord' || item.lastCheckedAt
  return (
    <Banner
      tone={hasSomethingToShow ? 'warning' : 'danger'}
      icon={offline ? WifiOff : undefined}
      {...wordsFor(props)}
    >
      {onRetry && <Button kind="plain" icon={RotateCw} label="Retry" onPress={onRetry} />}
      {!offline && (
        <Button
          kind="plain"
          icon={ExternalLink}
          label="Copy number and open India Post"
          onPress={() => copy(item.articleNumber).then(() => openURL(INDIA_POST_SITE))}
        />
      )}
    </Banner>
  )
}
