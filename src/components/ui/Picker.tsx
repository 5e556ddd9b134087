import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { radius, space } from '@/src/theme/metrics'
import { themedStyles } from '@/src/theme/theme'
import { Badge } from './Badge'
import type { Option } from './Choice'
import { Glyph } from './Glyph'
import { Sheet } from './Sheet'
import { Heading, Text } from './Text'
import { Touchable } from './Touchable'

export interface OptionGroup<T> {
  title?: string
  options: readonly Option<T>[]
}

interface Props<T> {
  label: string
  groups: readonly OptionGroup<T>[]
  value: T
  onChange: (value: T) => void
  /** A word beside the value, such as "Detected". */
  badge?: string
}

/** One choice among many: a field that opens a sheet of grouped options. */
export function Picker<T extends string | number>({
  label,
  groups,
  value,
  onChange,
  badge,
}: Props<T>): ReactNode {
  const styles = useStyles()
  const [open, setOpen] = useState(false)
  const chosen = groups.flatMap((group) => group.options).find((option) => option.value === value)?.label
  return (
    <View style={styles.picker}>
      <Text variant="overline" ink="muted" aria-hidden>
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${[chosen, badge].filter(Boolean).join(', ')}`}
        onPress={() => setOpen(true)}
        style={[styles.line, styles.box]}
      >
        <View style={styles.value}>
          <Text variant="input" style={styles.shrink}>
            {chosen}
          </Text>
          {badge ? <Badge tone="accent" label={badge} /> : null}
        </View>
        <Glyph icon={ChevronDown} ink="muted" />
      </Touchable>
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {groups.map(({ title, options }, index) => (
            <View key={index}>
              {title ? (
                <Heading level={3} variant="overline" ink="muted">
                  {title}
                </Heading>
              ) : null}
              <View role="radiogroup" aria-label={title ?? label}>
                {options.map((option) => (
                  <Touchable
                    key={option.value}
                    role="radio"
                    aria-checked={option.value === value}
                    onPress={() => {
                      setOpen(false)
                      onChange(option.value)
                    }}
                    style={styles.line}
                  >
                    <Text ink={option.value === value ? 'accent' : 'text'} style={styles.grow}>
                      {option.label}
                    </Text>
                    {option.value === value && <Glyph icon={Check} ink="accent" />}
                  </Touchable>
                ))}
              </View>
            </View>
          ))}
        </Sheet>
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  picker: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  box: {
    minHeight: 54,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  value: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  shrink: { flexShrink: 1 },
  grow: { flex: 1 },
}))
