import { useEffect, useState, type ComponentProps, type ReactNode } from 'react'
import { Field } from '@/src/components/ui/Field'
import { Text } from '@/src/components/ui/Text'

const PAUSE_MS = 600

interface Props extends ComponentProps<typeof Field> {
  value: string
  /** Shows the error without waiting, as after a press of the form's button. */
  insist?: boolean
}

/** A field whose error waits for a pause, since "5" on the way to "50000" is no mistake. */
export function TypedField({ value, error, insist, ...rest }: Props): ReactNode {
  const [restedOn, setRestedOn] = useState<string>()
  useEffect(() => {
    const timer = setTimeout(() => setRestedOn(value), PAUSE_MS)
    return () => clearTimeout(timer)
  }, [value])
  return <Field {...rest} value={value} error={insist || restedOn === value ? error : undefined} />
}

export function RupeeField(props: Props): ReactNode {
  const sign = (
    <Text variant="input" ink="muted" aria-hidden>
      ₹
    </Text>
  )
  return <TypedField inputMode="decimal" leading={sign} {...props} />
}
