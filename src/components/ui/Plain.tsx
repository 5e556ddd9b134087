import type { ComponentType } from 'react'
import { Text, View, type TextProps, type ViewProps } from 'react-native'
import { Touchable } from './Touchable'

export type PlainViewProps = Pick<ViewProps, 'id' | 'style' | 'role' | 'children'>
export interface PlainTextProps extends Pick<
  TextProps,
  'style' | 'role' | 'maxFontSizeMultiplier' | 'children'
> {
  'aria-level'?: number
}
export interface PlainButtonProps extends Pick<ViewProps, 'style' | 'testID' | 'aria-label' | 'children'> {
  onPress: () => void
}

// For what is drawn many times on a keystroke. They take few props, which lets their web twins be light.
export const PlainView: ComponentType<PlainViewProps> = View
export const PlainText: ComponentType<PlainTextProps> = Text
export const PlainButton: ComponentType<PlainButtonProps> = Touchable
