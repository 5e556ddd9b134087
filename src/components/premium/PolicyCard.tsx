import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { GroupTitle } from '@/src/components/calculator/GroupTitle'
import { RowGroup } from '@/src/components/ui/Card'
import { Row } from '@/src/components/ui/Row'
import { Text } from '@/src/components/ui/Text'
import type { Offer } from '@/src/lib/premium/quote'
import { doubtText, payableText, planTitle, workingText } from '@/src/lib/premium/wording'
import { PERIODS, type Frequency } from '@/src/lib/rates/periods'
import { space } from '@/src/theme/metrics'

export function PolicyCard({ policy, plans, frequency }: Offer & { frequency: Frequency }): ReactNode {
  const doubt = doubtText(plans)
  const equivalentAge =
    policy.insures === 'couple' ? `Priced at your joint age of ${plans[0]?.age}.` : undefined
  return (
    <View role="group" aria-label={policy.name}>
      <RowGroup>
        <View>
          <GroupTitle
            level={2}
            title={policy.name}
            lines={[policy.description, policy.note, equivalentAge]}
          />
          <View style={styles.legend}>
            {doubt ? (
              <Text variant="caption" ink="warning">
                {doubt}
              </Text>
            ) : null}
            <Text variant="overline" ink="violet">
              Payable {PERIODS[frequency].label.toLowerCase()}
            </Text>
          </View>
        </View>
        {plans.map((plan) => (
          <Row
            key={plan.term}
            label={planTitle(policy, plan)}
            detail={workingText(plan)}
            value={payableText(plan)}
          />
        ))}
      </RowGroup>
    </View>
  )
}

const styles = StyleSheet.create({ legend: { gap: space.sm, paddingBottom: space.sm } })
