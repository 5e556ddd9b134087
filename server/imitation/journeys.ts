import { SAMPLE_NUMBERS } from '@/src/lib/tracking/sampleNumbers'

/** Indian clock time as `2026-12-28 11:02:41`, office, event, and any further wire fields. */
export type Step = [string, string, string, { remarks?: string; rts?: boolean }?]

export interface Journey {
  type: string
  from: string
  to: string
  /** Oldest first. */
  steps: Step[]
}

/** Made-up journeys between real offices. */
export const SAMPLE_JOURNEYS: Record<string, Journey> = {
  [SAMPLE_NUMBERS.Delivered]: {
    type: 'SP_INLAND_DOC',
    from: 'Delhi GPO',
    to: 'Bengaluru GPO',
    steps: [
      ['2024-04-29 11:02:41', 'Delhi GPO', 'Item Booked'],
      ['2024-04-29 18:40:05', 'Delhi GPO', 'Item Dispatched'],
      ['2024-05-01 21:26:12', 'Bengaluru GPO', 'Item Received'],
      ['2024-05-02 08:31:47', 'Bengaluru GPO', 'Taken out for delivery'],
      ['2024-05-02 10:15:00', 'Bengaluru GPO', 'Item delivered'],
    ],
  },
  [SAMPLE_NUMBERS['In transit']]: {
    type: '',
    from: 'Kolkata GPO',
    to: 'Chennai GPO',
    steps: [
      ['2026-12-30 12:14:09', 'Kolkata GPO', 'Item Booked'],
      ['2026-12-30 17:45:30', 'Kolkata GPO', 'Item Bagged'],
      ['2026-12-31 06:20:18', 'Kolkata GPO', 'Bag Dispatch'],
      ['2027-01-01 15:03:52', 'Bhubaneswar GPO', 'Bag Received for Forwarding'],
    ],
  },
  [SAMPLE_NUMBERS['Out for delivery']]: {
    type: 'SP_INLAND_PARCEL',
    from: 'Mumbai GPO',
    to: 'Jaipur GPO',
    steps: [
      ['2026-12-31 10:48:22', 'Mumbai GPO', 'Item Booked'],
      ['2026-12-31 19:12:40', 'Mumbai GPO', 'Item Dispatched'],
      ['2027-01-02 07:05:11', 'Jaipur GPO', 'Bag Opened'],
      ['2027-01-02 07:05:11', 'Jaipur GPO', 'Item Received'],
      ['2027-01-02 09:34:56', 'Jaipur GPO', 'Taken out for delivery'],
    ],
  },
  [SAMPLE_NUMBERS['On hold']]: {
    type: 'SP_INLAND',
    from: 'Lucknow GPO',
    to: 'Patna GPO',
    steps: [
      ['2026-12-28 14:20:03', 'Lucknow GPO', 'Item Booked'],
      ['2026-12-30 08:11:37', 'Patna GPO', 'Item Received'],
      ['2026-12-30 09:50:14', 'Patna GPO', 'Item Invoiced', { remarks: '-' }],
      [
        '2026-12-30 16:24:16',
        'Patna GPO',
        'Item Kept on Hold',
        { remarks: 'Intimation Delivered', rts: false },
      ],
    ],
  },
  [SAMPLE_NUMBERS.Returned]: {
    type: '',
    from: 'Hyderabad GPO',
    to: 'Nagpur GPO',
    steps: [
      ['2026-12-10 11:30:45', 'Hyderabad GPO', 'Item Booked'],
      ['2026-12-12 08:02:19', 'Nagpur GPO', 'Item Received'],
      ['2026-12-12 15:41:08', 'Nagpur GPO', 'Item not Delivered', { remarks: 'Door locked' }],
      ['2026-12-19 10:05:33', 'Nagpur GPO', 'Item Returned to Sender'],
      ['2026-12-21 07:55:02', 'Hyderabad GPO', 'Item Received', { rts: true }],
      ['2026-12-21 13:18:27', 'Hyderabad GPO', 'Item Delivered(Sender)'],
    ],
  },
  [SAMPLE_NUMBERS['Money order']]: {
    type: '',
    from: 'Ahmedabad GPO',
    to: 'Guwahati GPO',
    steps: [
      ['2026-12-22 10:10:54', 'Ahmedabad GPO', 'Item Booked'],
      ['2026-12-23 09:02:31', 'Guwahati GPO', 'Taken out for delivery'],
      ['2026-12-23 13:47:20', 'Guwahati GPO', 'Item Delivered(Addressee)'],
    ],
  },
}
