/** What a field's text means: a value, or why it cannot be used. An empty field has neither. */
export type Reading<T> = { value: T; error?: undefined } | { value?: undefined; error?: string }

/** Keeps a value only if `objection` has nothing against it. */
export function checked<T>(reading: Reading<T>, objection: (value: T) => string | undefined): Reading<T> {
  const error = reading.value === undefined ? undefined : objection(reading.value)
  return error ? { error } : reading
}

/** Longer text is refused rather than cut, since a cut number is another number. */
export const LONGEST_ENTRY = 60
export const TOO_LONG = `Keep it to ${LONGEST_ENTRY} characters`
