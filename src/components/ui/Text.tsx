import type { ReactNode } from 'react'
import { Platform, StyleSheet, Text as NativeText, type TextProps } from 'react-native'
import type { Tone } from '@/src/theme/colors'
import { themedStyles } from '@/src/theme/theme'
import { cappedFont, typography, type TextVariant } from '@/src/theme/typography'
import { PlainText, type PlainTextProps } from './Plain'

export type Ink = Tone | 'text' | 'inverse'

interface Props extends TextProps, Pick<PlainTextProps, 'aria-level'> {
  variant?: TextVariant
  ink?: Ink
  /** Limits how far large-text settings enlarge it, where it has no room or must not break across lines. */
  mostScale?: number
}

export function Text({
  variant = 'body',
  ink = 'text',
  mostScale,
  style,
  role,
  'aria-level': level,
  children,
  ...rest
}: Props): ReactNode {
  const Words = Object.keys(rest).length > 0 ? NativeText : PlainText
  const cap = mostScale ? cappedFont(variant, mostScale) : null
  return (
    <Words
      {...rest}
      role={role}
      aria-level={level}
      maxFontSizeMultiplier={mostScale}
      style={[fit.longWords, typography[variant], cap, useInks()[ink], style]}
    >
      {children}
    </Words>
  )
}

/** A heading for screen readers too. Level 1 is the screen's title. */
export function Heading({
  level = 2,
  variant = 'heading',
  ...rest
}: Props & { level?: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} variant={variant} {...rest} />
}

// A phone breaks a word that is too long for its line. A browser needs telling.
const fit = StyleSheet.create({ longWords: Platform.OS === 'web' ? { minWidth: 0, maxWidth: '100%' } : {} })

const useInks = themedStyles((colors) => ({
  text: { color: colors.text },
  inverse: { color: colors.inverse },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  success: { color: colors.success },
  danger: { color: colors.danger },
  warning: { color: colors.warning },
  violet: { color: colors.violet },
  teal: { color: colors.teal },
}))
