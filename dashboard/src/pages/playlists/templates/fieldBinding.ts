import type { ChangeEvent } from 'react'

export interface FieldsProps<Fields> {
  fields: Fields
  /** Returns the server's message for a dotted path within `fields`. */
  getError: (path: string) => string | undefined
  onChange: (fields: Fields) => void
}

type TextName<Fields> = {
  [Name in keyof Fields & string]: string extends Fields[Name] ? Name : never
}[keyof Fields & string]

interface TextBinding {
  value: string
  maxLength: number
  dir: 'auto'
  onChange: (event: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>) => void
}

/** Returns a function that gives the props of the control for one text property of `fields`. */
export function createTextBinder<Fields, Limits extends Record<string, number>>(
  { fields, onChange }: Omit<FieldsProps<Fields>, 'getError'>,
  limits: Limits,
): (name: TextName<Fields> & keyof Limits) => TextBinding {
  return (name) => ({
    value: String(fields[name]),
    maxLength: Number(limits[name]),
    dir: 'auto',
    onChange: (event) => onChange({ ...fields, [name]: event.target.value }),
  })
}
