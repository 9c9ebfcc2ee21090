import {
  formatElapsedTime,
  getQualityLabel,
  type Presentation,
} from '@hallbeam/mirror-protocol/sender'
import { spacing, type Palette } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../components/AppText'
import { Card } from '../components/Card'
import { useNow } from './useNow'

export function SessionFacts({ presentation }: { presentation: Presentation }): ReactElement {
  const { startedAtMs, quality, isReconnecting, code } = presentation
  const qualityLabel = getQualityLabel(quality, isReconnecting)
  const nowMs = useNow()
  return (
    <Card>
      <View style={styles.facts}>
        <Fact label="Time" value={formatElapsedTime(nowMs - startedAtMs)} />
        <Fact label="Connection" value={qualityLabel.text} color={qualityLabel.tone} />
        <Fact label="Next person’s code" value={code} spokenValue={[...code].join(' ')} />
      </View>
    </Card>
  )
}

interface FactProps {
  label: string
  value: string
  spokenValue?: string
  color?: keyof Palette
}

function Fact({ label, value, spokenValue = value, color }: FactProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${spokenValue}`}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="figure" color={color}>
        {value}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
})
