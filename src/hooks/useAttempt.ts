import { useMutation } from '@tanstack/react-query'

/** The state of one action that can fail. A second press while it runs does nothing. */
export function useAttempt(action: () => Promise<unknown>): {
  run: () => void
  busy: boolean
  failed: boolean
} {
  const { mutate, isPending, isError } = useMutation({ mutationFn: action })
  return { run: () => void (isPending || mutate()), busy: isPending, failed: isError }
}
