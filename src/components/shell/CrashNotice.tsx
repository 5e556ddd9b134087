import type { ErrorBoundaryProps } from 'expo-router'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button } from '@/src/components/ui/Button'
import { EmptyState } from '@/src/components/ui/EmptyState'
import { column } from '@/src/theme/metrics'
import { AppearanceProvider, useColors } from '@/src/theme/theme'

function Notice({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View role="main" style={{ flex: 1, justifyContent: 'center', backgroundColor: useColors().ground }}>
      <View style={column}>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title="Something went wrong"
          detail="Your saved items are safe."
        >
          <Button label="Try again" onPress={retry} />
        </EmptyState>
      </View>
    </View>
  )
}

/** Replaces the whole app after a crash, so it brings its own theme. */
export function CrashNotice(props: ErrorBoundaryProps): ReactNode {
  return (
    <AppearanceProvider>
      <Notice {...props} />
    </AppearanceProvider>
  )
}
