import { router, useLocalSearchParams } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'
import { DirectoryCredit } from '@/src/components/offices/DirectoryCredit'
import { DirectoryPending } from '@/src/components/offices/DirectoryPending'
import { OfficeActions } from '@/src/components/offices/OfficeActions'
import { OfficeFacts, OfficeHeadline } from '@/src/components/offices/OfficeFacts'
import { Button } from '@/src/components/ui/Button'
import { EmptyState } from '@/src/components/ui/EmptyState'
import { Screen } from '@/src/components/ui/Screen'
import { useOfficeDirectory } from '@/src/hooks/useOfficeDirectory'

export default function OfficeDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const load = useOfficeDirectory()
  const directory = load.data
  const office = directory?.byId(String(id).toLowerCase())
  return (
    <Screen title="Office Detail" backTo="/offices">
      {!directory && <DirectoryPending load={load} />}
      {directory && !office && (
        <EmptyState
          icon={SearchX}
          title="This office is not in the directory"
          detail="It may have closed or been renamed, or the link may be cut short."
        >
          <Button label="Search offices" onPress={() => router.dismissTo('/offices')} />
        </EmptyState>
      )}
      {directory && office && (
        <>
          <OfficeHeadline office={office} />
          <OfficeActions office={office} />
          <OfficeFacts office={office} phonesYear={directory.phonesYear} />
          <DirectoryCredit />
        </>
      )}
    </Screen>
  )
}
