import { radii, spacing } from '@hallbeam/theme'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { usePalette } from '../theme/usePalette'

interface CardProps {
  /** For rows that bring their own padding. */
  isList?: boolean
  children: ReactNode
}

export function Card({ isList, children }: CardProps): ReactElement {
  const { surface, border } = usePalette()
  const colors = { backgroundColor: surface, borderColor: border }
  return <View style={[styles.card, !isList && styles.padded, colors]}>{children}</View>
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.cardLarge, overflow: 'hidden' },
  padded: { gap: spacing.md, padding: 20 },
})
