import { spacing, tvColors } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { Icon, type IconName } from './Icon'
import { textStyles } from './textStyles'

interface IconCaptionProps {
  icon: IconName
  text: string
  color?: string
}

export function IconCaption({
  icon,
  text,
  color = tvColors.textSecondary,
}: IconCaptionProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} />
      <Text style={[textStyles.caption, styles.text, { color }]} numberOfLines={2}>
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  text: { flexShrink: 1 },
})
