import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { GroupTitle } from '@/src/components/calculator/GroupTitle'
import { RowGroup } from '@/src/components/ui/Card'
import { Chips } from '@/src/components/ui/Choice'
import { Row } from '@/src/components/ui/Row'
import { Text } from '@/src/components/ui/Text'
import type { PostageQuote, PriceLine, Selection } from '@/src/lib/postage/quote'
import { endingText, gstText, noteText, refusalText, tariffText } from '@/src/lib/postage/wording'

export type OnPick = (choice: string, option: string) => void

// The chips are the costliest part of the list to draw, and do not change as a weight is typed.
const ChoiceChips = memo(function ChoiceChips({
  choice,
  option,
  onPick,
}: Selection & { onPick: OnPick }): ReactNode {
  return (
    <Chips
      label={choice.label}
      options={choice.options.map(({ code, label }) => ({ value: code, label }))}
      value={option.code}
      onChange={(code) => onPick(choice.code, code)}
    />
  )
})

function LineRow({ line }: { line: PriceLine }): ReactNode {
  const gst = gstText(line)
  // Two prices wrap under the label, and the tariff must still come before its total.
  const below = gst !== undefined && line.prices.length > 1
  return (
    <Row label={line.label ?? ''} detail={below ? undefined : gst} value={tariffText(line)}>
      {below && (
        <Text variant="caption" ink="muted">
          {gst}
        </Text>
      )}
    </Row>
  )
}

/** A product with a tariff for each distance or zone. */
export function TariffCard({ quote }: { quote: PostageQuote }): ReactNode {
  return (
    <View role="group" aria-label={quote.product.name}>
      <RowGroup>
        <GroupTitle level={3} title={quote.product.name} lines={[endingText(quote), noteText(quote)]} />
        {quote.lines.map((line, index) => (
          <LineRow key={index} line={line} />
        ))}
      </RowGroup>
    </View>
  )
}

interface RowProps {
  quote: PostageQuote
  /** With no other row on screen, it also offers the choice that prices its replacement. */
  alone: boolean
  onPick: OnPick
}

/** A product with one tariff, or with none at this weight. */
export function TariffRow({ quote, alone, onPick }: RowProps): ReactNode {
  const [line] = quote.lines
  const ofReplacement = quote.replacements.find(({ selection }) => selection)?.selection
  const selection = (line && quote.selection) ?? (alone ? ofReplacement : undefined)
  const ending = endingText(quote)
  const note = noteText(quote)
  return (
    <View role="group" aria-label={quote.product.name}>
      <Row
        label={quote.product.name}
        detail={line ? gstText(line) : refusalText(quote)}
        value={line && tariffText(line)}
      >
        {note || ending ? (
          <Text variant="caption" ink="muted">
            {[note, ending].filter(Boolean).join(' ')}
          </Text>
        ) : null}
        {selection && <ChoiceChips {...selection} onPick={onPick} />}
      </Row>
    </View>
  )
}
