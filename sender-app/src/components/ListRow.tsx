import type { NoticeTone } from '@hallbeam/mirror-protocol/sender'
import { spacing } from '@hallbeam/theme'
import type { ReactElement, ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { usePalette } from '../theme/usePalette'
import { AppText } from './AppText'
import { Icon, IconBadge, type IconName } from './Icon'

interface ListRowProps {
  icon: IconName
  tone?: NoticeTone
  title: string
  detail: string
  hasDivider?: boolean
  accessory?: ReactNode
  onPress?: () => void
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, detail, onPress } = props
  const palette = usePalette()
  const rowStyle = [
    styles.row,
    props.hasDivider && { borderTopWidth: 1, borderColor: palette.border },
  ]
  const content = (
    <>
      <IconBadge name={props.icon} tone={props.tone} />
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
      {onPress ? <Icon name="chevron-right" color="textSecondary" /> : props.accessory}
    </>
  )
  if (!onPress) {
    return (
      <View accessible style={rowStyle}>
        {content}
      </View>
    )
  }
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${detail}`}
      onPress={() => onPress()}
      style={({ pressed }) => [rowStyle, pressed && { backgroundColor: palette.accentSurface }]}
    >
      {content}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 14,
  },
  text: { flex: 1, gap: 2 },
})
