import type { ReactNode } from 'react'
import { useIsPainted } from '@/src/hooks/useIsPainted'

/** Appears just after the rest of an answer, so that a slow phone draws what is in view first. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useIsPainted() ? children : null
}
