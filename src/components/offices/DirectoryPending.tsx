import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { Button } from '@/src/components/ui/Button'
import { EmptyState, Waiting } from '@/src/components/ui/EmptyState'

interface Props {
  load: { isFetching: boolean; isError: boolean; refetch: () => unknown }
}

/** Stands in for results until the directory is there. Only the web app, which downloads it, can fail. */
export function DirectoryPending({ load }: Props): ReactNode {
  if (!load.isError || load.isFetching) return <Waiting message="Loading the office directory…" />
  return (
    <EmptyState
      icon={CloudOff}
      tone="danger"
      title="The office directory did not load"
      detail="Check your connection and try again. Once it has loaded, it works offline."
    >
      <Button label="Try again" onPress={() => load.refetch()} />
    </EmptyState>
  )
}
