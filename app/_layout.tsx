import { QueryClientProvider } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import { Stack } from 'expo-router'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState, type ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useReducedMotion } from 'react-native-reanimated'
import { createQueryClient } from '@/src/hooks/queryClient'
import { useQuietUpdates } from '@/src/hooks/useDataUpdates'
import { usePreloadOffices } from '@/src/hooks/useOfficeDirectory'
import { useConnectionWatch } from '@/src/hooks/useOnline'
import { useRateTablesReady } from '@/src/hooks/useRateTable'
import { LargeTextProvider } from '@/src/theme/largeText'
import { AppearanceProvider, useColors, useScheme } from '@/src/theme/theme'
import { fontAssets } from '@/src/theme/typography'

export { CrashNotice as ErrorBoundary } from '@/src/components/shell/CrashNotice'

void preventAutoHideAsync()

function Screens(): ReactNode {
  const contentStyle = { backgroundColor: useColors().ground }
  const animation = useReducedMotion() ? 'none' : 'default'
  useEffect(() => hide(), [])
  usePreloadOffices()
  useQuietUpdates()
  return (
    <LargeTextProvider>
      <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false, contentStyle, animation }} />
    </LargeTextProvider>
  )
}

function ScreensWhenReady(): ReactNode {
  const [fontsReady, fontError] = useFonts(fontAssets)
  const ratesReady = useRateTablesReady()
  useConnectionWatch()
  return <AppearanceProvider>{(fontsReady || fontError) && ratesReady && <Screens />}</AppearanceProvider>
}

export default function AppLayout(): ReactNode {
  const [queryClient] = useState(createQueryClient)
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ScreensWhenReady />
      </QueryClientProvider>
    </GestureHandlerRootView>
  )
}
