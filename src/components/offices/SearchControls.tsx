import { router } from 'expo-router'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { memo, useRef, type ReactNode } from 'react'
import { StyleSheet, View, type TextInput } from 'react-native'
import { Button, GlyphButton } from '@/src/components/ui/Button'
import { SegmentedControl } from '@/src/components/ui/Choice'
import { Field } from '@/src/components/ui/Field'
import { Glyph } from '@/src/components/ui/Glyph'
import type { OfficeSearch } from '@/src/hooks/useOfficeSearch'
import { column, space } from '@/src/theme/metrics'

const MODES = [
  { value: 'name', label: 'Name' },
  { value: 'pin', label: 'PIN' },
] as const

const SEARCH_GLYPH = <Glyph icon={Search} ink="muted" />

interface FieldProps extends Pick<OfficeSearch, 'mode' | 'wantsNumberPad' | 'type'> {
  isEmpty: boolean
  error?: string
}

/** The input holds its own text, so most keystrokes do not redraw it. */
export const SearchField = memo(function SearchField(props: FieldProps): ReactNode {
  const input = useRef<TextInput>(null)

  function clear(): void {
    input.current?.clear()
    input.current?.focus()
    props.type('')
  }

  return (
    <View style={styles.field}>
      <Field
        ref={input}
        label="Office name or PIN"
        placeholder={props.mode === 'pin' ? '6-digit PIN' : 'Town or area'}
        onChangeText={props.type}
        inputMode={props.wantsNumberPad ? 'numeric' : 'search'}
        enterKeyHint="search"
        autoCapitalize="none"
        error={props.error}
        leading={SEARCH_GLYPH}
        trailing={props.isEmpty ? null : <GlyphButton label="Clear" icon={X} ink="muted" onPress={clear} />}
      />
    </View>
  )
})

export const SearchOptions = memo(function SearchOptions({
  mode,
  chooseMode,
}: Pick<OfficeSearch, 'mode' | 'chooseMode'>): ReactNode {
  return (
    <View style={styles.options}>
      <View style={styles.modes}>
        <SegmentedControl hideLabel label="Search by" options={MODES} value={mode} onChange={chooseMode} />
      </View>
      <Button kind="soft" icon={LocateFixed} label="Nearest" onPress={() => router.navigate('/nearest')} />
    </View>
  )
})

const styles = StyleSheet.create({
  field: { ...column, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  modes: { flexGrow: 1 },
})
