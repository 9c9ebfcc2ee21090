import type { Alert } from '../../src/alerts/alertRules'

export const SAMPLE_ALERT: Alert = {
  id: 'alert-1',
  providerRef: 'reference-1',
  chainId: 'chain-1',
  severity: 'extreme',
  headline: 'Tornado warning for East County. Take shelter now.',
  instruction:
    'Move to an interior hallway on the lowest floor. Stay away from windows. Remain there until staff give the all clear.',
  description: '',
  areas: ['North Campus, East County'],
  sentAt: '2027-01-11T10:41:00Z',
  expiresAt: '2027-01-11T11:15:00Z',
  isExercise: false,
  isSilent: false,
}
