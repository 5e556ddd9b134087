import type { OfficeType } from '@/src/lib/offices/office'
import { searchKey, stemKey } from '@/src/lib/offices/officeName'

const INITIALISMS = new Set(
  `AGCR AIIMS APMC APSP BARC BHEL BSF CISF CRP CRPF DLF DRDO GIDC GPO HAL IAF IFFCO IIIT IIM IIT INS ISRO ITBP ITI
   LIC MDG MIDC NGO NIT NTPC NTR ONGC PAC PWD SIDCO SIPCOT SRPF II III IV VII VIII`.split(/\s+/),
)
const SMALL_WORDS = new Set(['and', 'of'])

function caseWord(word: string, isFirst: boolean, inShoutedText: boolean): string {
  const upper = word.toUpperCase()
  const lower = word.toLowerCase()
  if (INITIALISMS.has(upper)) return upper
  if (!isFirst && SMALL_WORDS.has(lower)) return lower
  // Short capitals among lower-case words were meant as initials, and so is anything with no vowel.
  const isInitials = word === upper && (!/[AEIOUY]/.test(word) || (!inShoutedText && word.length <= 4))
  return isInitials ? word : upper[0] + lower.slice(1)
}

/** Plain ASCII with single spaces, closed brackets and no shouting. */
function tidyWords(raw: string): string {
  const text = raw
    .replace(/[^ -~]|[`*\\|]/g, '')
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .replace(/\(\s*/g, ' (')
    .replace(/\s*\)/g, ') ')
    .replace(/[ .]*\./g, '.')
    .replace(/\s+/g, ' ')
    .replace(/^[ .,-]+|[ ,(-]+$/g, '')
    .replace(/\([^)]*$/, '$&)')
    .replace(/^([^(]*)\)/, '$1')
    .replaceAll('()', '')
  const isShouted = !/[a-z]/.test(text)
  return text.replace(/\b[A-Za-z]+/g, (word, at: number) => caseWord(word, at === 0, isShouted)).trim()
}

// Town, extra-departmental and non-delivery offices have suffixes of their own: TSO, EDBO, NDSO and so on.
const SPELT_OUT = String.raw`G\.? ?P\.? ?O|H\.?P\.?O|(?:(?:ND ?)?[TD]?|ED?|GDS)[BS]\.? ?[O0]|H\.? ?O`
const SUFFIXES = [
  new RegExp(String.raw`(?<=[ .,)-])(?:${SPELT_OUT})\b\.?`, 'g'),
  /(?<=[ .,)-])(?:(?:ND)?[BSH]\.? ?O|P\.?O)\.?$/gi,
  /(?<=[a-z]|RS|CGH)[BSH]\.?O\.?$/g,
]

function findSuffix(name: string): RegExpExecArray | undefined {
  // "Nagra (Porsa S.O) B.O" names its parent office in brackets.
  const isBracketed = ({ index }: RegExpExecArray): boolean => /\([^)]*$/.test(name.slice(0, index))
  const found = SUFFIXES.flatMap((pattern) => [...name.matchAll(pattern)])
  return found.find((match) => !isBracketed(match)) ?? found.find(() => !name.includes(')'))
}

const plainSuffixes = (text: string): string =>
  text.replace(/\b([BSH])\.? ?O\b\.?/gi, (_, rank) => `${rank}O`)

function tidyQualifier(raw: string): string {
  // Some were cut short to make room for a second suffix: "Pawai SO BanBO".
  if (/[a-z]B\.?O$/.test(raw) || !/[a-z]/i.test(raw)) return ''
  return plainSuffixes(tidyWords(raw.replace(/[()]/g, ' '))).replace(/(^| )[BS]O$/, '')
}

/** "BENGALURU G.P.O." becomes "Bengaluru GPO", and "Lalpur S.O Ranchi" becomes "Lalpur SO (Ranchi)". */
export function cleanOfficeName(raw: string, type: OfficeType): string {
  const name = raw.replace(/\s+/g, ' ').trim()
  if (/^\dCBPO$/.test(name)) return name
  const suffix = findSuffix(name)
  const stem = plainSuffixes(tidyWords(name.slice(0, suffix?.index))).replace(/( [BSH]O)+$/, '')
  const qualifier = suffix ? tidyQualifier(name.slice(suffix.index + suffix[0].length)) : ''
  const ending = type === 'HO' && suffix && searchKey(suffix[0]) === 'gpo' ? 'GPO' : type
  return `${stem} ${ending}${qualifier && ` (${qualifier})`}`
}

/** What the sources are joined on: the PIN and the name, less its brackets and suffix. */
export const joinKey = (pin: string, name: string): string =>
  pin + stemKey(cleanOfficeName(name, 'BO').replace(/ \(.*?\)/g, ''))

/** Sorting and delivery depots, which have no counter for the public. */
export const isDeliveryCentre = (name: string): boolean =>
  /\b(P?NDC|IDC|(nod[ae]l|centralized) delivery|delivery hub)\b/i.test(name)

export function cleanPlace(raw: string): string {
  return /^(NA|Nil)$/i.test(raw.trim()) ? '' : tidyWords(raw).replace(/^The (?=Dadra)/, '')
}

export function cleanDivision(raw: string): string {
  const army = /^(\dCBPO) DV$/.exec(raw)
  const name = army?.[1] ?? plainSuffixes(tidyWords(raw.replace(/division(al)?( office)?/i, '')))
  return `${name.replace('A - N Islands', 'Andaman and Nicobar Islands')} Division`
}

export function cleanTaluk(raw: string): string {
  const taluk = cleanPlace(raw.replace(/\((t|m|s|mdl)\)/i, ''))
  return /^[A-Z][A-Za-z .()-]{2,}$/.test(taluk) && !/\b[BSH]\.?O\b/i.test(taluk) ? taluk : ''
}
