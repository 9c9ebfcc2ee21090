import { radii, spacing } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { usePalette } from '../theme/usePalette'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

interface ButtonProps {
  label: string
  icon?: IconName
  variant?: 'primary' | 'secondary' | 'quiet'
  onPress(): void
}

export function Button({ label, icon, variant = 'primary', onPress }: ButtonProps): ReactElement {
  const palette = usePalette()
  const { color, fill, pressedFill, borderColor } = (
    {
      primary: {
        color: 'onAccent',
        fill: palette.accent,
        pressedFill: palette.accentPressed,
        borderColor: 'transparent',
      },
      secondary: {
        color: 'text',
        fill: palette.surface,
        pressedFill: palette.accentSurface,
        borderColor: palette.borderControl,
      },
      quiet: {
        color: 'accent',
        fill: 'transparent',
        pressedFill: palette.accentSurface,
        borderColor: 'transparent',
      },
    } as const
  )[variant]
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { borderColor, backgroundColor: pressed ? pressedFill : fill },
      ]}
    >
      {icon && <Icon name={icon} color={color} />}
      <AppText variant="strong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  )
}

export function IconButton(props: Required<Omit<ButtonProps, 'variant'>>): ReactElement {
  const palette = usePalette()
  return (
    <Pressable
      role="button"
      aria-label={props.label}
      onPress={() => props.onPress()}
      style={({ pressed }) => [
        styles.iconButton,
        pressed && { backgroundColor: palette.accentSurface },
      ]}
    >
      <Icon name={props.icon} color="text" size={22} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderRadius: radii.pill,
  },
})
