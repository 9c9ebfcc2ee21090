import {
  formatElapsedTime,
  getQualityLabel,
  type Presentation,
} from '@hallbeam/mirror-protocol/sender'
import { useNow } from '@hallbeam/mirror-protocol/sender/react'
import { spacing, type Palette } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../components/AppText'
import { Card } from '../components/Card'
import { usePalette } from '../theme/usePalette'

export function SessionFacts({ presentation }: { presentation: Presentation }): ReactElement {
  const { startedAtMs, quality, isReconnecting, code } = presentation
  const qualityLabel = getQualityLabel(quality, isReconnecting)
  const { border } = usePalette()
  const nowMs = useNow()
  return (
    <Card>
      <View style={styles.facts}>
        <Fact label="Time" value={formatElapsedTime(nowMs - startedAtMs)} />
        <Fact label="Connection" value={qualityLabel.text} color={qualityLabel.tone} />
      </View>
      <View
        accessible
        aria-label={`Next person’s code: ${[...code].join(' ')}`}
        style={[styles.codeRow, { borderColor: border }]}
      >
        <AppText color="textSecondary">Next person’s code</AppText>
        <AppText variant="figure" color="accent" style={styles.code}>
          {code}
        </AppText>
      </View>
    </Card>
  )
}

interface FactProps {
  label: string
  value: string
  color?: keyof Palette
}

function Fact({ label, value, color }: FactProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.fact}>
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
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fact: { flexGrow: 1, alignItems: 'center' },
  codeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  code: { letterSpacing: 4 },
})
