import * as v from 'valibot'

export const codeSchema = v.pipe(
  v.string(),
  v.regex(/^[a-z][A-Za-z0-9]{0,39}$/, 'Write a code as one word that starts in lower case, such as bookPost'),
)

export const wordsSchema = v.pipe(
  v.string(),
  v.regex(/\S/, 'Write some text, or leave the field out'),
  v.maxLength(300, 'Keep it to 300 characters'),
)

export function wholeNumber(least: number, most: number): v.GenericSchema<number> {
  const message = `Use a whole number from ${least} to ${most}`
  return v.pipe(v.number(message), v.integer(message), v.minValue(least, message), v.maxValue(most, message))
}

/** Rupees, rates and percentages. The sums count in hundredths, so a third decimal would be lost. */
export function twoDecimals(least: number, most: number): v.GenericSchema<number> {
  const message = `Use a number from ${least} to ${most}, with two decimals at most`
  return v.pipe(
    v.number(message),
    v.check((value) => value >= least && value <= most && Number(value.toFixed(2)) === value, message),
  )
}

export function listOf<T>(item: v.GenericSchema<T>, least: number, most: number): v.GenericSchema<T[]> {
  const message = `List from ${least} to ${most} entries`
  return v.pipe(v.array(item), v.minLength(least, message), v.maxLength(most, message))
}

/** A rule between fields: whether it holds, and what to tell the table's editor when it does not. */
export type Rule = [holds: boolean, message: string]

/** Checks rules between fields, once each field is sound by itself. */
export function obeys<T>(rulesOf: (value: T) => Rule[]): v.RawCheckAction<T> {
  return v.rawCheck<T>(({ dataset, addIssue }) => {
    if (!dataset.typed || dataset.issues) return
    for (const [holds, message] of rulesOf(dataset.value)) if (!holds) addIssue({ message })
  })
}

/** Says which entry the rules are about. */
export const about = (code: string, rules: Rule[]): Rule[] =>
  rules.map(([holds, message]) => [holds, `${code}: ${message}`])

export function distinct(name: string, values: unknown[]): Rule {
  const repeated = values.filter((value, index) => values.indexOf(value) !== index)
  return [repeated.length === 0, `${name}: ${repeated.join(', ')} is used twice`]
}

export const rising = (values: number[]): boolean =>
  values.every((value, index) => value > (values[index - 1] ?? -Infinity))

export const codesOf = (entries: { code: string }[]): string[] => entries.map(({ code }) => code)
