import { radii, spacing, tvColors } from '@hallbeam/theme'
import { useState, type ReactElement } from 'react'
import { Pressable, StyleSheet, Text, View, type StyleProp, type TextStyle } from 'react-native'
import { useIsInputActive } from './focus'
import { Icon, type IconName } from './Icon'
import { textStyles } from './textStyles'
import { useSinglePress } from './useSinglePress'

/** The width of the focus ring and its gap, which surround the visible pill. */
export const FOCUS_RING_INSET = 5
const FOCUS_RING_WIDTH = 2

interface ButtonProps {
  label: string
  onPress(): void
  icon?: IconName
  /** Keeps `label` for screen readers only. */
  isIconOnly?: boolean
  isDestructive?: boolean
  /** Set on the first control of each focus group. */
  hasPreferredFocus?: boolean
  /** A fixed pill size, for keypads. */
  size?: { width: number; height: number }
  labelStyle?: StyleProp<TextStyle>
}

export function Button({
  label,
  onPress,
  icon,
  isIconOnly = false,
  isDestructive = false,
  hasPreferredFocus = false,
  size,
  labelStyle,
}: ButtonProps): ReactElement {
  const isActive = useIsInputActive()
  const [hasFocus, setHasFocus] = useState(false)
  // A control that stops being focusable does not always get a blur event.
  if (hasFocus && !isActive) setHasFocus(false)
  const pressHandlers = useSinglePress(() => isActive && onPress())
  const restingColor = isDestructive ? tvColors.error : tvColors.text
  const color = hasFocus ? tvColors.onAccent : restingColor

  return (
    <Pressable
      role="button"
      aria-label={label}
      // Not `disabled`: Android applies props in no fixed order, and refuses a disabled view the focus.
      focusable={isActive}
      // react-native-web reads only `tabIndex`, and react-native-tvos only `focusable`.
      tabIndex={isActive ? 0 : -1}
      hasTVPreferredFocus={isActive && hasPreferredFocus}
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
      {...pressHandlers}
      style={[styles.ring, hasFocus && styles.ringFocused]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.pill,
            size ?? styles.pillSize,
            hasFocus && { backgroundColor: restingColor },
            pressed && styles.pillPressed,
          ]}
        >
          {icon && <Icon name={icon} size={isIconOnly ? 24 : 18} color={color} />}
          {!isIconOnly && <Text style={[textStyles.control, labelStyle, { color }]}>{label}</Text>}
        </View>
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  ring: {
    padding: FOCUS_RING_INSET - FOCUS_RING_WIDTH,
    borderWidth: FOCUS_RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  ringFocused: { borderColor: tvColors.accent },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: tvColors.control,
  },
  pillSize: { height: 42, paddingHorizontal: spacing.lg - 2 },
  pillPressed: { opacity: 0.8 },
})
