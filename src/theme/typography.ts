import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold'
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold'
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold'
import { StyleSheet, type TextStyle } from 'react-native'
import { browserTextScale } from './browserTextScale'

export const fontAssets = { Fredoka_600SemiBold, Nunito_600SemiBold, Nunito_800ExtraBold }

function face(fontFamily: keyof typeof fontAssets, size: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize: size * browserTextScale, lineHeight: lineHeight * browserTextScale }
}

// Fredoka has no ₹ sign, so amounts take `figure`, `strong` or another Nunito face.
export const typography = StyleSheet.create({
  display: face('Fredoka_600SemiBold', 28, 34),
  title: face('Fredoka_600SemiBold', 22, 28),
  heading: face('Fredoka_600SemiBold', 18, 24),
  figure: face('Nunito_800ExtraBold', 26, 34),
  lead: face('Nunito_800ExtraBold', 19, 26),
  input: face('Nunito_600SemiBold', 17, 24),
  strong: face('Nunito_800ExtraBold', 15, 21),
  body: face('Nunito_600SemiBold', 15, 21),
  caption: face('Nunito_600SemiBold', 13, 18),
  tag: face('Nunito_800ExtraBold', 12, 16),
  overline: { ...face('Nunito_800ExtraBold', 12, 16), letterSpacing: 0.6, textTransform: 'uppercase' },
})

export type TextVariant = keyof typeof typography

/** The browser's twin of `maxFontSizeMultiplier`. */
export function cappedFont(variant: TextVariant, most: number): TextStyle {
  const shrink = Math.min(1, most / browserTextScale)
  const { fontSize = 0, lineHeight = 0 } = typography[variant]
  return { fontSize: fontSize * shrink, lineHeight: lineHeight * shrink }
}
