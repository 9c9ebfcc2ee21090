import type { ReactElement } from 'react'
import { TextField, type TextFieldProps } from '../components/TextField'

export function ServerField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  return (
    <TextField
      label="Server"
      help="The address under “Present at” on your displays."
      placeholder="present.example.edu"
      inputMode="url"
      autoCapitalize="none"
      returnKeyType="done"
      {...props}
    />
  )
}
