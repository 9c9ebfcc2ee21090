import { fontFamilies, radii, spacing } from '@hallbeam/theme'
import { useState, type ReactElement } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { usePalette } from '../theme/usePalette'
import { Field, getBorderColor, type FieldProps } from './Field'

export type TextFieldProps = FieldProps & TextInputProps

export function TextField({ label, help, error, ...inputProps }: TextFieldProps): ReactElement {
  const palette = usePalette()
  const [isFocused, setIsFocused] = useState(false)
  const borderColor = palette[getBorderColor(Boolean(error), isFocused)]
  return (
    <Field label={label} help={help} error={error}>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        placeholderTextColor={palette.textSecondary}
        style={[styles.input, { color: palette.text, borderColor }]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
    </Field>
  )
}

const styles = StyleSheet.create({
  input: {
    minHeight: 50,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
    fontFamily: fontFamilies.regular,
    fontSize: 17,
  },
})
