import { spacing } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

export function Hint({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.hint}>
      <Icon name={icon} color="textSecondary" size={15} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
})
