import type { Frequency } from '@/src/lib/rates/periods'
import { eligibilityFor, type Applicant, type Plan } from './eligibility'
import { instalmentFor, type Instalment } from './instalment'
import type { Policy, PremiumTable } from './schema'

export interface PremiumRequest extends Applicant {
  scheme: string
  frequency: Frequency
}

export type PricedPlan = Plan & Instalment

export interface Offer {
  policy: Policy
  /** Empty until a sum is given. */
  plans: PricedPlan[]
}

/** The policies that are ruled out for one reason. */
export interface Refusal {
  names: string[]
  reason: string
}

export interface PremiumQuote {
  offers: Offer[]
  refusals: Refusal[]
}

export const policiesOf = (table: PremiumTable, scheme: string): Policy[] =>
  table.policies.filter((policy) => policy.scheme === scheme)

export function quotePremiums(table: PremiumTable, request: PremiumRequest): PremiumQuote {
  const { sum, frequency } = request
  const offers: Offer[] = []
  const refused = new Map<string, string[]>()
  for (const policy of policiesOf(table, request.scheme)) {
    const { plans, reason } = eligibilityFor(policy, request)
    if (plans) {
      const priced =
        sum === undefined
          ? []
          : plans.map((plan) => ({ ...plan, ...instalmentFor(table, policy, plan, sum, frequency) }))
      offers.push({ policy, plans: priced })
    } else {
      refused.set(reason, [...(refused.get(reason) ?? []), policy.name])
    }
  }
  return { offers, refusals: [...refused].map(([reason, names]) => ({ names, reason })) }
}
