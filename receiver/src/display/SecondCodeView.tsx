import { radii, spacing, tvColors, tvLayout } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { textStyles } from '../components/textStyles'

/** Small and at the edge, because a presentation can be running beneath it. */
export function SecondCodeView({ code }: { code: string }): ReactElement {
  return (
    <View role="status" style={styles.card}>
      <Text style={textStyles.label}>New code</Text>
      <Text style={textStyles.code} testID="mirroring-code">
        {code}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    alignSelf: 'center',
    top: tvLayout.marginVertical,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: tvColors.footer,
  },
})
