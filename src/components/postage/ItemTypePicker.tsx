import type { ReactNode } from 'react'
import { Picker } from '@/src/components/ui/Picker'
import type { Product } from '@/src/lib/postage/schema'
import { SECTIONS } from './TariffList'

// No product's code is empty.
const ALL = ''

interface Props {
  products: Product[]
  /** All, when left out. */
  value?: string
  onChange: (code?: string) => void
}

export function ItemTypePicker({ products, value = ALL, onChange }: Props): ReactNode {
  const groups = SECTIONS.map(({ title, holds }) => ({
    title,
    options: products.filter(holds).map(({ code, name }) => ({ value: code, label: name })),
  }))
  return (
    <Picker
      label="Item type"
      groups={[
        { options: [{ value: ALL, label: 'All' }] },
        ...groups.filter(({ options }) => options.length > 0),
      ]}
      value={value}
      onChange={(code) => onChange(code === ALL ? undefined : code)}
    />
  )
}
