import { useDeferredValue, type ReactNode } from 'react'

/** Appears just after the rest of an answer, so that a slow phone draws what is in view first. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null
}
