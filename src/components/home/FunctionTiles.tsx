import { router, type Href } from 'expo-router'
import type { LucideIcon } from 'lucide-react-native'
import MapPin from 'lucide-react-native/icons/map-pin'
import PackageSearch from 'lucide-react-native/icons/package-search'
import PiggyBank from 'lucide-react-native/icons/piggy-bank'
import Scale from 'lucide-react-native/icons/scale'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { TouchableCard } from '@/src/components/ui/Card'
import { GlyphSquare } from '@/src/components/ui/Glyph'
import { Text } from '@/src/components/ui/Text'
import type { Tone } from '@/src/theme/colors'
import { useLargeText } from '@/src/theme/largeText'

const TILES: { href: Href; label: string; line: string; icon: LucideIcon; tone: Tone }[] = [
  {
    href: '/tracking',
    label: 'Track an item',
    line: 'Speed Post, parcels, money orders',
    icon: PackageSearch,
    tone: 'accent',
  },
  {
    href: '/offices',
    label: 'Find an office',
    line: 'By name or PIN, even offline',
    icon: MapPin,
    tone: 'teal',
  },
  {
    href: '/postage',
    label: 'Postage',
    line: 'What it costs to send, by weight',
    icon: Scale,
    tone: 'warning',
  },
  {
    href: '/premium',
    label: 'Premium',
    line: 'Postal and rural life insurance',
    icon: ShieldCheck,
    tone: 'violet',
  },
  {
    href: '/interest',
    label: 'Interest',
    line: 'What your savings will earn',
    icon: PiggyBank,
    tone: 'success',
  },
]

export function FunctionTiles(): ReactNode {
  const largeText = useLargeText()
  return (
    <View style={styles.grid}>
      {TILES.map(({ href, label, line, icon, tone }, index) => {
        const wide = index === 0 || largeText
        return (
          <TouchableCard
            key={label}
            onPress={() => router.navigate(href)}
            style={wide ? styles.wide : styles.half}
          >
            <GlyphSquare icon={icon} tone={tone} size={index === 0 ? 52 : 40} />
            <View style={wide && styles.words}>
              <Text variant={index === 0 ? 'heading' : 'strong'}>{label}</Text>
              <Text variant="caption" ink="muted">
                {line}
              </Text>
            </View>
          </TouchableCard>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  wide: { width: '100%', flexDirection: 'row', alignItems: 'center' },
  half: { flexGrow: 1, flexBasis: '40%', gap: 8 },
  words: { flex: 1 },
})
