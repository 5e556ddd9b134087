import type { LucideIcon } from 'lucide-react-native'
import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import type { Tone } from '@/src/theme/colors'
import { useColors } from '@/src/theme/theme'
import type { Ink } from './Text'

interface Props {
  icon: LucideIcon
  size?: number
}

/** A decorative icon. The words beside it, or its button's label, carry the meaning. */
export const Glyph = memo(function Glyph({
  icon: Drawing,
  ink = 'text',
  size = 20,
}: Props & { ink?: Ink }): ReactNode {
  return (
    <View aria-hidden>
      <Drawing color={useColors()[ink]} size={size} />
    </View>
  )
})

export function GlyphSquare({ icon, tone, size = 40 }: Props & { tone: Tone }): ReactNode {
  const square = {
    width: size,
    height: size,
    borderRadius: size * 0.32,
    backgroundColor: useColors().tint[tone],
  }
  return (
    <View style={[square, { alignItems: 'center', justifyContent: 'center' }]}>
      <Glyph icon={icon} ink={tone} size={size / 2} />
    </View>
  )
}
