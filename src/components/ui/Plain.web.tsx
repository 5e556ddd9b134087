import { useState, type CSSProperties, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { PlainButtonProps, PlainTextProps, PlainViewProps } from './Plain'

// React Native Web runs a dozen hooks and sifts some 150 props for each element. These keep only its
// step from styles to classes, which is the StyleSheet function itself. Their base rules are in index.html.
const toCss = StyleSheet as unknown as (styles: unknown[]) => [classes: string, inline: CSSProperties | null]

function look(base: string, style: unknown): { className: string; style?: CSSProperties } {
  const [classes, inline] = toCss([style])
  return { className: `${base} ${classes}`, style: inline ?? undefined }
}

export function PlainView({ id, style, role, children }: PlainViewProps): ReactNode {
  return (
    <div id={id} role={role} {...look('plain-view', style)}>
      {children}
    </div>
  )
}

export function PlainText({ style, role, 'aria-level': level, children }: PlainTextProps): ReactNode {
  return (
    <div role={role} aria-level={level} {...look('plain-text', style)}>
      {children}
    </div>
  )
}

export function PlainButton(props: PlainButtonProps): ReactNode {
  // Browsers differ on whether a finger makes a button :active.
  const [isPressed, setPressed] = useState(false)
  const release = (): void => setPressed(false)
  return (
    <button
      type="button"
      aria-label={props['aria-label']}
      data-testid={props.testID}
      data-pressed={isPressed || undefined}
      onPointerDown={() => setPressed(true)}
      onPointerUp={release}
      onPointerLeave={release}
      onClick={props.onPress}
      {...look('plain-view plain-button', props.style)}
    >
      {props.children}
    </button>
  )
}
