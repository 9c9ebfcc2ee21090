import { radii, spacing, tvColors } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Drift } from '../components/Drift'
import { IconCaption } from '../components/IconCaption'
import { useScreenMargins } from '../components/Screen'

/** Replaces the footer's notice while the footer is hidden. */
export function OfflineNotice(): ReactElement {
  const { paddingVertical } = useScreenMargins()
  return (
    <Drift style={[styles.position, { top: paddingVertical }]}>
      <View role="status" style={styles.pill}>
        <IconCaption icon="bell-off" color={tvColors.warning} text="Offline · Alerts unavailable" />
      </View>
    </Drift>
  )
}

const styles = StyleSheet.create({
  position: { position: 'absolute', alignSelf: 'center' },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: tvColors.footer,
  },
})
