import { spacing } from '@hallbeam/theme'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { FOCUS_RING_INSET } from './Button'

/** Lays buttons out so that their pills, not their focus rings, align with the content around. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, margin: -FOCUS_RING_INSET },
})
