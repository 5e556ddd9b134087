import { plainText } from '@/src/lib/text/plainText'

export const INVALID_NUMBER = 'Invalid article number'

/** Many times the longest SMS. */
const MOST_PASTED_CHARACTERS = 10_000

const ARTICLE_NUMBER = /^(?:[A-Z]{2}\d{9}[A-Z]{2}|\d{18})$/
const SEPARATORS = /[\s-]/g
const IN_A_MESSAGE = /(?<![A-Z\d])(?:[A-Z]{2}(?:[\s-]?\d){9}[\s-]?[A-Z]{2}|\d{18})(?![A-Z\d])/g
const CHECK_WEIGHTS = [8, 6, 4, 2, 3, 5, 9, 7]

export const isArticleNumber = (text: string): boolean => ARTICLE_NUMBER.test(text)
export const isMoneyOrder = (number: string): boolean => /^\d{18}$/.test(number)

/** The text as a clean article number, if it is one and nothing else. */
export function readArticleNumber(text: string): string | undefined {
  if (isArticleNumber(text)) return text
  if (text.length > MOST_PASTED_CHARACTERS) return undefined
  const number = plainText(text).toUpperCase().replace(SEPARATORS, '')
  return isArticleNumber(number) ? number : undefined
}

/** Every different article number in typed text or a pasted message, in order. */
export function findArticleNumbers(text: string): string[] {
  if (text.length > MOST_PASTED_CHARACTERS) return []
  const whole = readArticleNumber(text)
  if (whole) return [whole]
  const numbers = (plainText(text).toUpperCase().match(IN_A_MESSAGE) ?? []).flatMap((token) => {
    const number = token.replace(SEPARATORS, '')
    // Prose such as "is 123456789 in transit" has the same shape, so a spaced number must also add up.
    return number === token || !hasWrongCheckDigit(number) ? [number] : []
  })
  return [...new Set(numbers)]
}

/** By the UPU S10 standard. Money orders have no known check. */
export function hasWrongCheckDigit(number: string): boolean {
  if (isMoneyOrder(number)) return false
  const sum = CHECK_WEIGHTS.reduce((total, weight, index) => total + weight * Number(number[index + 2]), 0)
  const remainder = 11 - (sum % 11)
  const checkDigit = remainder === 11 ? 5 : remainder % 10
  return checkDigit !== Number(number[10])
}
