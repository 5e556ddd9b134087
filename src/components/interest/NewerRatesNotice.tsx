import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Banner } from '@/src/components/ui/Banner'
import { Button } from '@/src/components/ui/Button'
import { dayInWords, type Day } from '@/src/lib/dates/day'

export function NewerRatesNotice({ notifiedUntil }: { notifiedUntil: Day }): ReactNode {
  return (
    <Banner
      tone="warning"
      title="Newer rates may apply"
      detail={`The period for these rates ended on ${dayInWords(notifiedUntil)}.`}
    >
      <Button
        kind="plain"
        role="link"
        label="Go to the data update"
        onPress={() => router.navigate('/settings')}
      />
    </Banner>
  )
}
