import { openURL } from 'expo-linking'
import { useState, type ComponentProps, type ReactNode } from 'react'
import { Banner } from '@/src/components/ui/Banner'
import { Button } from '@/src/components/ui/Button'

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  url: string
  /** What the link opens, such as "the dialer". */
  opens: string
}

/** Hands a link to another app, and says so if the phone has none for it. */
export function LinkButton({ url, opens, ...button }: Props): ReactNode {
  const [hasFailed, setFailed] = useState(false)

  function open(): void {
    setFailed(false)
    openURL(url).catch(() => setFailed(true))
  }

  return (
    <>
      <Button {...button} onPress={open} />
      {hasFailed && (
        <Banner
          tone="danger"
          title={`Could not open ${opens}`}
          detail="This device may have no app for it."
        />
      )}
    </>
  )
}
