import type { LucideIcon } from 'lucide-react-native'
import Ban from 'lucide-react-native/icons/ban'
import Bike from 'lucide-react-native/icons/bike'
import CirclePause from 'lucide-react-native/icons/circle-pause'
import Clock from 'lucide-react-native/icons/clock'
import DoorClosed from 'lucide-react-native/icons/door-closed'
import Package from 'lucide-react-native/icons/package'
import PackageCheck from 'lucide-react-native/icons/package-check'
import Truck from 'lucide-react-native/icons/truck'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { Status } from '@/src/lib/tracking/record'
import type { Tone } from '@/src/theme/colors'

interface StatusLook {
  tone: Tone
  icon: LucideIcon
  meaning: string
  /** The journey's steps, and how many of them have been reached. */
  steps: string[]
  reached: number
}

const OUTWARD = ['Booked', 'In transit', 'Out for delivery', 'Delivered']
const RETURN = ['Booked', 'In transit', 'Returning', 'Returned']
const stoppedAt = (step: string): string[] => ['Booked', 'In transit', step, 'Delivered']

export const STATUS_LOOKS: Record<Status, StatusLook> = {
  'Awaiting pickup': {
    tone: 'muted',
    icon: Clock,
    steps: OUTWARD,
    reached: 0,
    meaning: 'India Post has yet to collect it from the sender.',
  },
  Cancelled: {
    tone: 'danger',
    icon: Ban,
    steps: OUTWARD,
    reached: 0,
    meaning: 'The pickup was cancelled. Ask the sender about it.',
  },
  Booked: {
    tone: 'accent',
    icon: Package,
    steps: OUTWARD,
    reached: 1,
    meaning: 'India Post has accepted it.',
  },
  'In transit': {
    tone: 'accent',
    icon: Truck,
    steps: OUTWARD,
    reached: 2,
    meaning: 'It is moving through the postal network.',
  },
  'Out for delivery': {
    tone: 'teal',
    icon: Bike,
    steps: OUTWARD,
    reached: 3,
    meaning: 'It has been given to the postman to deliver.',
  },
  'On hold': {
    tone: 'warning',
    icon: CirclePause,
    steps: stoppedAt('On hold'),
    reached: 3,
    meaning: 'It is waiting at the post office. Ask there soon: held items wait 7 days.',
  },
  'Delivery attempted': {
    tone: 'warning',
    icon: DoorClosed,
    steps: stoppedAt('Attempted'),
    reached: 3,
    meaning: 'It could not be handed over. Ask at the delivery office.',
  },
  Delivered: {
    tone: 'success',
    icon: PackageCheck,
    steps: OUTWARD,
    reached: 4,
    meaning: 'India Post has recorded it as delivered.',
  },
  Returning: {
    tone: 'violet',
    icon: Undo2,
    steps: RETURN,
    reached: 3,
    meaning: 'It is on its way back to the sender.',
  },
  Returned: {
    tone: 'violet',
    icon: Undo2,
    steps: RETURN,
    reached: 4,
    meaning: 'It is back with the sender.',
  },
}
