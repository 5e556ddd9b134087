import { countOf } from '@/src/lib/dates/day'
import { money } from '@/src/lib/numbers/money'
import type { Plan } from './eligibility'
import type { Doubt } from './instalment'
import type { PricedPlan } from './quote'
import type { Policy } from './schema'

export function planTitle({ insures, termKind }: Policy, { years, endAge }: Plan): string {
  const term = countOf(years, 'year')
  if (insures === 'child') return `${term}, to the child’s age ${endAge}`
  if (termKind === 'years') return `Term of ${term}`
  return termKind === 'maturityAge' ? `Matures at ${endAge} (${term})` : `Pay until ${endAge} (${term})`
}

/** How the table's premium becomes the amount payable. */
export function workingText({ premium, rebate, gst }: PricedPlan): string {
  const rebated = rebate > 0 ? `${money(premium)} less ${money(rebate)} rebate` : 'No rebate'
  return gst > 0 ? `${rebated}, plus ${money(gst)} GST` : rebated
}

export const payableText = ({ payable, doubt }: PricedPlan): string =>
  doubt ? `about ${money(payable)}` : money(payable)

const DOUBTS: Record<Doubt, string> = {
  derived: 'is worked out from the monthly rate',
  doubtful: 'rests on a rate that sources disagree on',
}

/** Explains the word "about" on a card, if it is there. */
export function doubtText(plans: PricedPlan[]): string | undefined {
  const causes = [...new Set(plans.flatMap(({ doubt }) => (doubt ? [DOUBTS[doubt]] : [])))]
  return causes.length > 0 ? `Approximate: a figure marked “about” ${causes.join(', or ')}.` : undefined
}
