import { spacing, tvColors } from '@hallbeam/theme'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import type { IconName } from './Icon'
import { IconBadge } from './IconBadge'
import { textStyles } from './textStyles'

interface ProblemViewProps {
  icon: IconName
  headline: string
  /** What to do next. */
  advice: string
  children?: ReactNode
}

/** The middle of a problem screen. */
export function ProblemView({ icon, headline, advice, children }: ProblemViewProps): ReactElement {
  return (
    <View role="status" style={styles.problem}>
      <IconBadge name={icon} size={64} color={tvColors.warning} />
      <Text role="heading" style={textStyles.headline}>
        {headline}
      </Text>
      <Text style={[textStyles.body, styles.advice]}>{advice}</Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  problem: { flex: 1, justifyContent: 'center', gap: spacing.md },
  advice: { maxWidth: 680, marginBottom: spacing.xs },
})
