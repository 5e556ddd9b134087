import { plainText } from '@/src/lib/text/plainText'
import { LEAST_NAME_LENGTH } from './nameReadings'
import { searchWords } from './officeName'

export type SearchMode = 'name' | 'pin'

/** What was typed: something to look up, or a hint that says why not yet. */
export type Query =
  | { kind: 'name'; words: string[] }
  | { kind: 'pin'; pin: string }
  | { kind: 'hint'; hint: string; isMistake: boolean }

const MOST_QUERY_LENGTH = 200

const PIN_LENGTH = 6
const LETTER = /\p{L}/u
const ACCENTS = /[\u0300-\u036f]/g
// An address ends in its PIN: "PIN: 110 001", "New Delhi - 110001."
const PIN_AT_END = /[^a-z\d](\d{3})[ -]?(\d{3})\W*$/i

const hint = (text: string): Query => ({ kind: 'hint', hint: text, isMistake: false })
const mistake = (text: string): Query => ({ kind: 'hint', hint: text, isMistake: true })
const TOO_LONG = mistake(`That is over ${MOST_QUERY_LENGTH} characters. Type only the name or the PIN.`)

/** The mode that typed text calls for, or undefined while it has neither letters nor digits. */
export function modeOfText(typed: string): SearchMode | undefined {
  const text = plainText(typed.slice(0, MOST_QUERY_LENGTH))
  if (LETTER.test(text)) return PIN_AT_END.test(text) ? 'pin' : 'name'
  return /\d/.test(text) ? 'pin' : undefined
}

function readPin(text: string): Query {
  const digits = LETTER.test(text) ? PIN_AT_END.exec(text)?.slice(1).join('') : text.replace(/\D/g, '')
  if (digits === undefined) return mistake('A PIN has 6 digits and no letters.')
  if (digits.startsWith('0')) return mistake('A PIN never starts with 0.')
  if (digits.length > PIN_LENGTH) return mistake(`A PIN has 6 digits. This has ${digits.length}.`)
  if (digits.length === PIN_LENGTH) return { kind: 'pin', pin: digits }
  return hint(`Enter all 6 digits of the PIN${digits && ` (${PIN_LENGTH - digits.length} more)`}.`)
}

function readName(text: string): Query {
  const unaccented = text.normalize('NFD').replace(ACCENTS, '')
  if (LETTER.test(unaccented.replace(/[a-z]/gi, ''))) return mistake('Type the name in English letters.')
  const words = searchWords(unaccented)
  return words.join('').length < LEAST_NAME_LENGTH
    ? hint('Type at least 3 characters of the name.')
    : { kind: 'name', words }
}

export function readOfficeQuery(typed: string, mode: SearchMode): Query {
  if (typed.length > MOST_QUERY_LENGTH) return TOO_LONG
  return (mode === 'pin' ? readPin : readName)(plainText(typed))
}
