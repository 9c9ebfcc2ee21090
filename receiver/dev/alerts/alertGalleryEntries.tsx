import type { Alert } from '../../src/alerts/alertRules'
import { AlertScreen } from '../../src/alerts/AlertScreen'
import type { GalleryEntry } from '../gallery/galleryEntry'
import { SAMPLE_ALERT } from './sampleAlert'

const NOW_MS = Date.parse('2027-01-11T10:42:00Z')
const LONG_DESCRIPTION = [
  'At 10:38 AM a line of storms was moving east at 45 mph across the western half of the county.',
  'Hazard: wind gusts of 70 mph and hail the size of golf balls.',
  'Impact: people and animals outdoors will be injured. Expect damage to roofs, windows and vehicles, and fallen trees and power lines along exposed roads.',
  'Buses are held at their schools until the warning ends. Outdoor activities are cancelled for the rest of the day.',
].join('\n')
const LONGEST_ALERT: Partial<Alert> = {
  severity: 'severe',
  headline: ''.padEnd(
    160,
    'Severe Thunderstorm Warning issued January 11 at 10:41 AM by the County Weather Office. ',
  ),
  instruction:
    'For your protection move to an interior room on the lowest floor of a building. '.repeat(4),
  description: LONG_DESCRIPTION,
  areas: Array.from({ length: 14 }, (_value, index) => `District ${index + 1}`),
  sentAt: '2027-01-10T22:41:00Z',
  expiresAt: '2027-01-12T23:15:00Z',
}
const PAGED_ALERT: Partial<Alert> = {
  severity: 'severe',
  headline: 'Severe thunderstorm warning',
  instruction: 'Move indoors and stay away from windows.',
  description: LONG_DESCRIPTION,
}

function createEntry(
  name: string,
  overrides: Partial<Alert>,
  turnIndex = 0,
  alertCount = 1,
): GalleryEntry {
  return {
    id: `alert-${name.replaceAll(' ', '-')}`,
    title: `Alert: ${name}`,
    render: () => (
      <AlertScreen
        alert={{ ...SAMPLE_ALERT, ...overrides }}
        alertIndex={0}
        alertCount={alertCount}
        turnIndex={turnIndex}
        nowMs={NOW_MS}
        timeZone="UTC"
      />
    ),
  }
}

export const alertGalleryEntries: GalleryEntry[] = [
  createEntry('extreme', {}, 0, 2),
  createEntry('moderate', {
    severity: 'moderate',
    headline: 'Poor air quality',
    instruction: 'Keep windows closed and stay indoors at recess.',
    description: 'Smoke from a distant wildfire is expected to clear by the afternoon.',
  }),
  createEntry('minor', {
    severity: 'minor',
    headline: 'Early dismissal at 1:30 PM',
    instruction: '',
    description: 'Snow is forecast for this evening. Buses leave from the usual stops.',
  }),
  createEntry('headline only', {
    severity: 'unknown',
    headline: 'Please stay in your classrooms',
    instruction: '',
    areas: [],
    expiresAt: null,
  }),
  createEntry('drill', { isExercise: true }, 0, 2),
  ...[0, 1].map((turnIndex) => createEntry(`paged ${turnIndex + 1}`, PAGED_ALERT, turnIndex)),
  ...[0, 1, 2].map((turnIndex) =>
    createEntry(`longest ${turnIndex + 1}`, LONGEST_ALERT, turnIndex),
  ),
  createEntry('arabic and english', {
    headline: 'تحذير من فيضانات مفاجئة. انتقلوا إلى مكان مرتفع الآن.',
    instruction:
      'لا تعبروا المياه الجارية سيرًا أو بالسيارة.\nDo not walk or drive through flood water.',
    description: 'من المتوقع هطول أمطار غزيرة حتى الساعة 11:15 صباحًا.',
    areas: ['المنطقة الشرقية'],
  }),
  createEntry('chinese longest', {
    headline: ''.padEnd(160, '台风红色预警，请所有人员立即停止户外活动并前往安全地点避险。'),
    instruction: '请远离门窗，听从工作人员的指挥。'.repeat(6),
    areas: ['东区'],
  }),
  createEntry('hindi and thai', {
    headline: 'भूकंप की चेतावनी। तुरंत सुरक्षित स्थान पर जाएँ।',
    instruction: 'झुकें, सिर ढकें और मज़बूती से पकड़े रहें।\nหมอบ ป้องศีรษะ และยึดเกาะให้มั่นจนกว่าแรงสั่นสะเทือนจะหยุด',
  }),
]
