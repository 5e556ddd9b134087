import { useId, useState, type ReactNode, type Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { radius, space } from '@/src/theme/metrics'
import { themedStyles, useColors, useScheme } from '@/src/theme/theme'
import { typography } from '@/src/theme/typography'
import { Announcement } from './Announcement'
import { PlainView } from './Plain'
import { Text } from './Text'

interface Props extends Omit<TextInputProps, 'style'> {
  /** Shown above the input, and its accessible name. */
  label: string
  /** A quiet line below. */
  hint?: string
  error?: string
  /** Inside the box, before and after the text. */
  leading?: ReactNode
  trailing?: ReactNode
  ref?: Ref<TextInput>
}

export function Field({ label, hint, error, leading, trailing, onFocus, onBlur, ...rest }: Props): ReactNode {
  const styles = useStyles()
  const colors = useColors()
  const notesId = useId()
  const [focused, setFocused] = useState(false)
  return (
    <PlainView style={styles.field}>
      <Text variant="overline" ink="muted" aria-hidden>
        {label}
      </Text>
      <PlainView style={[styles.box, focused && styles.focused, error ? styles.invalid : null]}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? notesId : undefined}
          autoComplete="off"
          autoCorrect={false}
          keyboardAppearance={useScheme()}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          {...rest}
          onFocus={(event) => {
            setFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setFocused(false)
            onBlur?.(event)
          }}
          style={[typography.input, styles.input]}
        />
        {trailing}
      </PlainView>
      {error || hint ? (
        <PlainView id={notesId}>
          {error ? (
            <Announcement urgent message={error}>
              <Text ink="danger">{error}</Text>
            </Announcement>
          ) : null}
          {hint ? (
            <Text variant="caption" ink="muted">
              {hint}
            </Text>
          ) : null}
        </PlainView>
      ) : null}
    </PlainView>
  )
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // The box shows the focus, so the browser's own ring is off.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}))
