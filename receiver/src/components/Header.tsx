import { spacing } from '@hallbeam/theme'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Logo } from './Logo'

/** The logo, with `children` at the right. */
export function Header({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      <Logo />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    height: spacing.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xl,
  },
})
