import { fontFamilies, severityColors, spacing } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { Icon, type IconName } from '../components/Icon'
import { useScreenMargins } from '../components/Screen'
import type { Alert } from './alertRules'

const BAND_HEIGHT = 120
const STRIPE_COUNT = 32
const SEVERITY_LABELS: Record<Alert['severity'], { title: string; icon: IconName }> = {
  extreme: { title: 'EXTREME ALERT', icon: 'alert-triangle' },
  severe: { title: 'SEVERE ALERT', icon: 'alert-octagon' },
  moderate: { title: 'MODERATE ALERT', icon: 'alert-circle' },
  minor: { title: 'MINOR ALERT', icon: 'info' },
  unknown: { title: 'ALERT', icon: 'bell' },
}
const DRILL_LABEL = { title: 'DRILL', icon: 'clipboard' } as const

interface AlertBandProps {
  alert: Alert
  alertIndex: number
  alertCount: number
}

/** The severity as a colour, an icon and a word. A drill has its own of each, and stripes. */
export function AlertBand({ alert, alertIndex, alertCount }: AlertBandProps): ReactElement {
  const { paddingHorizontal } = useScreenMargins()
  const { band, onBand: color } = severityColors[alert.isExercise ? 'exercise' : alert.severity]
  const { title, icon } = alert.isExercise ? DRILL_LABEL : SEVERITY_LABELS[alert.severity]

  return (
    <View style={[styles.band, { backgroundColor: band, paddingHorizontal }]}>
      <Icon name={icon} size={52} color={color} />
      <Text allowFontScaling={false} style={[styles.title, { color }]}>
        {title}
      </Text>
      <Text allowFontScaling={false} style={[styles.note, styles.drillNote, { color }]}>
        {alert.isExercise && 'This is practice, not a real emergency'}
      </Text>
      {alertCount > 1 && (
        <Text
          allowFontScaling={false}
          style={[styles.note, { color }]}
        >{`${alertIndex + 1} of ${alertCount}`}</Text>
      )}
      {alert.isExercise && (
        <View style={styles.stripes}>
          {Array.from({ length: STRIPE_COUNT }, (_value, index) => (
            <View key={index} style={[styles.stripe, { backgroundColor: color }]} />
          ))}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  band: {
    height: BAND_HEIGHT,
    paddingTop: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { fontFamily: fontFamilies.extrabold, fontSize: 38, letterSpacing: 1 },
  note: { fontFamily: fontFamilies.semibold, fontSize: 22, fontVariant: ['tabular-nums'] },
  drillNote: { flex: 1, marginLeft: spacing.xs },
  stripes: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: spacing.sm,
    flexDirection: 'row',
    justifyContent: 'space-around',
    overflow: 'hidden',
  },
  // Rotated, because Android does not draw a skew transform.
  stripe: { width: 10, height: 40, marginTop: -14, transform: [{ rotate: '45deg' }] },
})
