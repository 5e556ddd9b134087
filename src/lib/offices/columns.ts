// A column is one long ASCII string. A phone loads that at once, where an array of 165,000 values takes
// seconds, and reads single values from it in place.

/** Whole numbers, each as `width` base-57 digits. */
export interface NumberColumn {
  width: number
  digits: string
}

/** Strings that each end in a bar, with the offset of every 16th. */
export interface TextColumn {
  text: string
  starts: NumberColumn
}

// The digits run from # to [, the longest stretch of ASCII that JSON does not escape.
const ZERO = 35
const BASE = 57
export const DIGITS_PATTERN = /^[#-[]*$/

const END = '|'
const STRIDE = 16

export function packNumbers(values: number[]): NumberColumn {
  const largest = values.reduce((most, value) => Math.max(most, value), 0)
  let width = 1
  while (BASE ** width <= largest) width++
  const packed = values.map((value) => {
    let digits = ''
    for (let rest = value; digits.length < width; rest = Math.floor(rest / BASE))
      digits = String.fromCharCode(ZERO + (rest % BASE)) + digits
    return digits
  })
  return { width, digits: packed.join('') }
}

export const countOf = ({ width, digits }: NumberColumn): number => digits.length / width

export function numberAt({ width, digits }: NumberColumn, index: number): number {
  let value = 0
  for (let at = index * width, end = at + width; at < end; at++)
    value = value * BASE + digits.charCodeAt(at) - ZERO
  return value
}

export function packTexts(values: string[]): TextColumn {
  const starts: number[] = []
  let offset = 0
  values.forEach((value, index) => {
    if (value.includes(END)) throw new Error(`A table's text cannot hold "${END}": ${value}`)
    if (index % STRIDE === 0) starts.push(offset)
    offset += value.length + 1
  })
  return { text: values.map((value) => value + END).join(''), starts: packNumbers(starts) }
}

function offsetOf({ text, starts }: TextColumn, index: number): number {
  let start = numberAt(starts, Math.floor(index / STRIDE))
  for (let skip = index % STRIDE; skip > 0; skip--) start = text.indexOf(END, start) + 1
  return start
}

export function textAt(column: TextColumn, index: number): string {
  const start = offsetOf(column, index)
  return column.text.slice(start, column.text.indexOf(END, start))
}

/** The strings from `first` up to, but not including, `end`. */
export function textsBetween(column: TextColumn, first: number, end: number): string[] {
  if (first >= end) return []
  const stop = column.text.indexOf(END, offsetOf(column, end - 1))
  return column.text.slice(offsetOf(column, first), stop).split(END)
}

/** The index of the string that covers an offset of the column's text. */
export function indexAtOffset({ text, starts }: TextColumn, offset: number): number {
  const block = firstWhere(countOf(starts), (at) => numberAt(starts, at) > offset) - 1
  let index = block * STRIDE
  let end = text.indexOf(END, numberAt(starts, block))
  for (; end < offset; index++) end = text.indexOf(END, end + 1)
  return index
}

/** Every string of a column, or undefined if its offsets do not fit its text. */
export function unpackTexts(column: TextColumn): string[] | undefined {
  const values = column.text.split(END)
  if (values.pop() !== '' || countOf(column.starts) !== Math.ceil(values.length / STRIDE)) return undefined
  let offset = 0
  const fits = values.every((value, index) => {
    const start = offset
    offset += value.length + 1
    return index % STRIDE !== 0 || numberAt(column.starts, index / STRIDE) === start
  })
  return fits ? values : undefined
}

/** Binary search: the first index that passes a test which, once passed, stays passed. `count` if none. */
export function firstWhere(count: number, passes: (index: number) => boolean): number {
  let low = 0
  let high = count
  while (low < high) {
    const middle = (low + high) >> 1
    if (passes(middle)) high = middle
    else low = middle + 1
  }
  return low
}
