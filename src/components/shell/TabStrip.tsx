import type { BottomTabBarProps } from 'expo-router/js-tabs'
import type { LucideIcon } from 'lucide-react-native'
import Bookmark from 'lucide-react-native/icons/bookmark'
import House from 'lucide-react-native/icons/house'
import MapPin from 'lucide-react-native/icons/map-pin'
import PackageSearch from 'lucide-react-native/icons/package-search'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Glyph } from '@/src/components/ui/Glyph'
import { Text } from '@/src/components/ui/Text'
import { Touchable } from '@/src/components/ui/Touchable'
import { column, radius } from '@/src/theme/metrics'
import { themedStyles } from '@/src/theme/theme'

const TABS: { route: string; label: string; icon: LucideIcon; raised?: boolean }[] = [
  { route: 'index', label: 'Home', icon: House },
  { route: 'saved', label: 'Saved', icon: Bookmark },
  { route: 'tracking', label: 'Track', icon: PackageSearch, raised: true },
  { route: 'offices', label: 'Offices', icon: MapPin },
  { route: 'settings', label: 'Settings', icon: Settings },
]

// Five labels share the width of a small phone.
const MOST_LABEL_SCALE = 1.2

export function TabStrip({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles()
  const current = state.routes[state.index]?.name
  return (
    <View role="navigation" style={[styles.strip, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, label, icon, raised }) => {
          const selected = route === current
          const ink = selected ? 'accent' : 'muted'
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <View style={[styles.well, raised ? styles.raised : selected && styles.selected]}>
                <Glyph icon={icon} ink={raised ? 'inverse' : ink} size={raised ? 26 : 21} />
              </View>
              <Text variant="tag" ink={ink} mostScale={MOST_LABEL_SCALE}>
                {label}
              </Text>
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  strip: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.ground },
  tabs: { ...column, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingVertical: 7 },
  well: { width: 52, height: 30, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  selected: { backgroundColor: colors.tint.accent },
  raised: { height: 52, marginTop: -22, backgroundColor: colors.accent },
}))
