import { spacing } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, Text } from 'react-native'
import { useStore } from 'zustand'
import { Screen } from '../components/Screen'
import { textStyles } from '../components/textStyles'
import { useReceiver } from './receiverContext'

/** The alert's words alone, for when the overlay itself fails to render. */
export function PlainAlert(): ReactElement | null {
  const alert = useStore(useReceiver().features.alerts.store, (state) => state.currentAlert)
  if (!alert) return null
  return (
    <Screen hasOvals={false} style={styles.screen}>
      <Text style={textStyles.bodyStrong}>{alert.isExercise ? 'DRILL' : 'EMERGENCY ALERT'}</Text>
      <Text style={textStyles.headline}>{alert.headline}</Text>
      <Text style={textStyles.bodyStrong}>{alert.instruction || alert.description}</Text>
    </Screen>
  )
}

const styles = StyleSheet.create({ screen: { gap: spacing.md } })
