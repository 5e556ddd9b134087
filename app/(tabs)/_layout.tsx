import { Tabs } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { TabStrip } from '@/src/components/shell/TabStrip'

export default function TabLayout(): ReactNode {
  return (
    <Tabs
      backBehavior="history"
      tabBar={(props) => <TabStrip {...props} />}
      screenOptions={{ headerShown: false }}
    />
  )
}
