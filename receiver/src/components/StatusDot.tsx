import { radii, tvColors } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

export type Tone = 'success' | 'warning' | 'error'

export function StatusDot({ tone }: { tone: Tone }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: tvColors[tone] }]} />
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: radii.pill } })
