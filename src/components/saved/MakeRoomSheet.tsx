import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { WRITE_FAILED_ADVICE } from '@/src/components/tracking/failureWords'
import { Banner } from '@/src/components/ui/Banner'
import { Button } from '@/src/components/ui/Button'
import { Glyph } from '@/src/components/ui/Glyph'
import { Sheet } from '@/src/components/ui/Sheet'
import { Text } from '@/src/components/ui/Text'
import { Touchable } from '@/src/components/ui/Touchable'
import { useAttempt } from '@/src/hooks/useAttempt'
import { useSavedItems } from '@/src/hooks/useSavedItems'
import { MOST_SAVED_ITEMS } from '@/src/lib/tracking/trackedItem'
import { space } from '@/src/theme/metrics'
import { statusWords } from './SavedSummary'

interface Props {
  onConfirm: (numbersToDelete: string[]) => Promise<void>
  onClose: () => void
}

export function MakeRoomSheet({ onConfirm, onClose }: Props): ReactNode {
  const oldestFirst = [...(useSavedItems().data ?? [])].reverse()
  const [picked, setPicked] = useState<string[]>([])
  const { run, busy, failed } = useAttempt(() => onConfirm(picked))
  const enough = picked.length > Math.max(0, oldestFirst.length - MOST_SAVED_ITEMS)

  const footer = (
    <>
      {failed && <Banner tone="danger" title="It could not be saved" detail={WRITE_FAILED_ADVICE} />}
      <Button
        label={enough ? `Delete ${picked.length} and save` : 'Pick items to delete'}
        disabled={!enough}
        busy={busy}
        onPress={run}
      />
    </>
  )
  return (
    <Sheet title="Saved Items is full" holdsInput onClose={onClose} footer={footer}>
      <Text ink="muted">You can keep {MOST_SAVED_ITEMS} items. Delete older items to save this one.</Text>
      <View>
        {oldestFirst.map((item) => {
          const number = item.articleNumber
          const checked = picked.includes(number)
          return (
            <Touchable
              key={number}
              role="checkbox"
              aria-checked={checked}
              onPress={() =>
                setPicked(checked ? picked.filter((other) => other !== number) : [...picked, number])
              }
              style={styles.row}
            >
              <Glyph icon={checked ? SquareCheck : Square} ink={checked ? 'danger' : 'muted'} size={22} />
              <View style={styles.words}>
                <Text variant="strong">{item.label ?? number}</Text>
                <Text variant="caption" ink="muted">
                  {item.label ? `${number} · ${statusWords(item)}` : statusWords(item)}
                </Text>
              </View>
            </Touchable>
          )
        })}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
})
