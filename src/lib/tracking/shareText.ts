import { indianDateTime } from '@/src/lib/text/indianTime'
import { eventBehind } from './history'
import { ITEM_TYPE_NAMES } from './itemTypes'
import type { TrackedItem } from './trackedItem'

/** Undefined while the item has no status to share. */
export function shareText({ articleNumber, itemType, lastStatus, events }: TrackedItem): string | undefined {
  const event = lastStatus && eventBehind(lastStatus, events)
  if (!event) return undefined
  const place = event.office ? ` at ${event.office}` : ''
  return `Item ${articleNumber} (${ITEM_TYPE_NAMES[itemType]}): ${lastStatus}${place}, ${indianDateTime(event.at)}`
}
