import { spacing, tvColors } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { Bar } from 'react-native-progress'
import { Logo } from '../components/Logo'
import { Screen } from '../components/Screen'
import { textStyles } from '../components/textStyles'

export function StartupView({ isRetrying }: { isRetrying: boolean }): ReactElement {
  return (
    <Screen style={styles.screen} testID="startup">
      <Logo size={72} />
      <View role="progressbar" aria-label="Starting">
        <Bar
          indeterminate
          useNativeDriver
          width={220}
          height={4}
          borderWidth={0}
          color={tvColors.accent}
          unfilledColor={tvColors.control}
        />
      </View>
      <Text style={textStyles.body}>
        {isRetrying ? "Can't reach the service. Retrying…" : 'Starting…'}
      </Text>
      {isRetrying && (
        <Text style={textStyles.caption}>Administrators: hold Back for Diagnostics</Text>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
})
