import type { Schemas } from '../api'

export type Role = Schemas['Role']

export const ROLE_LABELS: Record<Role, string> = {
  operator: 'Operator',
  administrator: 'Administrator',
  editor: 'Editor',
  alert_sender: 'Alert sender',
}
