import { wholeRupees } from '@/src/lib/numbers/money'
import { hasRate, type Cell } from './instalment'
import type { Policy, Range } from './schema'

/** A wanted number of years of premiums, or the age at which they end. */
export interface Span {
  kind: 'years' | 'endAge'
  value: number
}

/** Every age is the age at the next birthday. */
export interface Applicant {
  age: number
  spouseAge?: number
  childAge?: number
  /** Left out while it is not yet typed, which still lets an age be refused. */
  sum?: number
  /** Any, when left out. */
  span?: Span
}

export interface Plan extends Cell {
  years: number
  /** The insured's age when the premiums end. A couple has none. */
  endAge?: number
}

/** The plans on offer, or why there are none. */
export type Eligibility = { plans: Plan[]; reason?: undefined } | { plans?: undefined; reason: string }

const within = (value: number, { min, max }: Range): boolean => value >= min && value <= max
const between = ({ min, max }: Range): string => `${min} to ${max}`

function plansAt(policy: Policy, age: number): Plan[] {
  return policy.terms
    .filter((term) => hasRate(policy, { age, term }))
    .map((term) => {
      const years = policy.termKind === 'years' ? term : term - age
      return { age, term, years, endAge: policy.insures === 'couple' ? undefined : age + years }
    })
}

function plansForLives(policy: Policy, { age, spouseAge, childAge }: Applicant): Eligibility {
  const { entryAge } = policy
  switch (policy.insures) {
    case 'self':
      if (!within(age, entryAge)) return { reason: `Age at next birthday must be ${between(entryAge)}.` }
      return { plans: plansAt(policy, age) }
    case 'couple': {
      if (!within(age, entryAge) || !within(spouseAge ?? age, entryAge)) {
        return { reason: `Both spouses must be ${between(entryAge)} at their next birthday.` }
      }
      if (spouseAge === undefined) return { reason: 'Enter your spouse’s age to see it.' }
      const addition = policy.ageGapAdditions[Math.abs(age - spouseAge)] ?? 0
      return { plans: plansAt(policy, Math.min(age, spouseAge) + addition) }
    }
    case 'child':
      if (!within(age, entryAge))
        return { reason: `The parent must be ${between(entryAge)} at their next birthday.` }
      if (childAge === undefined) return { reason: 'Enter your child’s age to see it.' }
      if (!within(childAge, policy.childAge)) {
        return { reason: `The child must be ${between(policy.childAge)} at their next birthday.` }
      }
      if (childAge >= age) return { reason: 'The child must be younger than the parent.' }
      return {
        plans: plansAt(policy, childAge).filter(({ years }) =>
          within(childAge + years, policy.childMaturityAge),
        ),
      }
  }
}

function spanReason(plans: Plan[], { kind }: Span): string {
  const values = plans.flatMap((plan) => plan[kind] ?? [])
  if (values.length === 0) return 'It goes by a term, not by an age.'
  const unbroken = values.length > 2 && Math.max(...values) - Math.min(...values) === values.length - 1
  const list = unbroken
    ? `${values[0]} to ${values[values.length - 1]}`
    : values.join(', ').replace(/, (\d+)$/, ' or $1')
  return kind === 'years' ? `At this age it runs for ${list} years.` : `At this age it runs to age ${list}.`
}

export function eligibilityFor(policy: Policy, applicant: Applicant): Eligibility {
  const { sum, span } = applicant
  const { plans, reason } = plansForLives(policy, applicant)
  if (!plans) return { reason }
  if (plans.length === 0) return { reason: 'No term is on offer at this age.' }

  if (sum !== undefined && !within(sum, policy.sumAssured)) {
    const { min, max } = policy.sumAssured
    return { reason: `The sum assured must be ${wholeRupees(min)} to ${wholeRupees(max)}.` }
  }
  if (!span) return { plans }
  const wanted = plans.filter((plan) => plan[span.kind] === span.value)
  return wanted.length > 0 ? { plans: wanted } : { reason: spanReason(plans, span) }
}
