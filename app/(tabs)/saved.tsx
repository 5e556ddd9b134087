import { router } from 'expo-router'
import Bookmark from 'lucide-react-native/icons/bookmark'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { RefreshNotice } from '@/src/components/saved/RefreshNotice'
import { SavedList } from '@/src/components/saved/SavedList'
import { UndoBar } from '@/src/components/saved/UndoBar'
import { Button } from '@/src/components/ui/Button'
import { EmptyState } from '@/src/components/ui/EmptyState'
import { ScreenFrame } from '@/src/components/ui/Screen'
import { useRefreshSaved } from '@/src/hooks/useRefreshSaved'
import { useSavedItems } from '@/src/hooks/useSavedItems'
import { useUndoableDelete } from '@/src/hooks/useUndoableDelete'
import { column } from '@/src/theme/metrics'

export default function SavedItemsScreen(): ReactNode {
  const { data: items, isError, refetch } = useSavedItems()
  const { refresh, refreshing, outcome } = useRefreshSaved()
  const deletion = useUndoableDelete()
  const refreshButton = (
    <Button kind="plain" icon={RotateCw} label="Refresh" busy={refreshing} onPress={refresh} />
  )

  return (
    <ScreenFrame title="Saved Items" action={items?.length ? refreshButton : null}>
      {items?.length ? (
        <SavedList
          items={items}
          header={<RefreshNotice outcome={outcome} />}
          refreshing={refreshing}
          onRefresh={refresh}
          onDelete={deletion.remove}
        />
      ) : (
        <ScrollView contentContainerStyle={column}>
          {isError && (
            <EmptyState
              icon={TriangleAlert}
              tone="danger"
              title="Saved items could not be read"
              detail="Nothing has been deleted."
            >
              <Button label="Retry" onPress={() => refetch()} />
            </EmptyState>
          )}
          {!isError && items && (
            <EmptyState
              icon={Bookmark}
              title="No saved items yet"
              detail="Track an item and save it to see it here, even offline."
            >
              <Button label="Track an item" onPress={() => router.navigate('/tracking')} />
            </EmptyState>
          )}
        </ScrollView>
      )}
      <UndoBar deletion={deletion} />
    </ScreenFrame>
  )
}
