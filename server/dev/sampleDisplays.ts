import type { DisplayStateEvent, Heartbeat } from '../src/devices/telemetrySchemas.js'

export interface SampleDisplay {
  name: string
  location: string
  playlistName?: string
  appVersion?: string
  state?: DisplayStateEvent
  warnings?: Heartbeat['warnings']
  isOffline?: boolean
  /** The average on a weekday. */
  dailySessionCount: number
}

const MAIN_BUILDING = 'Main Building'
const SCIENCE_BUILDING = 'Science Building · Floor 2'

export const SAMPLE_APP_VERSION = '1.0.0'

export const SAMPLE_DISPLAYS: SampleDisplay[] = [
  {
    name: 'Gym entrance',
    location: 'Athletics',
    playlistName: 'Game week',
    isOffline: true,
    dailySessionCount: 0,
  },
  {
    name: 'Room 202',
    location: SCIENCE_BUILDING,
    playlistName: 'Daily bulletin',
    appVersion: '0.9.0',
    state: { status: 'mirroring', nowPlaying: null, presenterName: 'Chemistry laptop' },
    warnings: [
      {
        code: 'low_storage',
        message: 'Storage is low. Remove videos from this display’s playlist.',
      },
    ],
    dailySessionCount: 5,
  },
  {
    name: 'Room 206',
    location: SCIENCE_BUILDING,
    playlistName: 'Daily bulletin',
    dailySessionCount: 4,
  },
  {
    name: 'Room 101',
    location: MAIN_BUILDING,
    playlistName: 'Daily bulletin',
    dailySessionCount: 3,
  },
  { name: 'Library', location: MAIN_BUILDING, playlistName: 'Reading month', dailySessionCount: 2 },
  {
    name: 'Board room',
    location: 'District Office',
    state: { status: 'mirroring', nowPlaying: null, presenterName: 'Chrome on Windows' },
    dailySessionCount: 1.5,
  },
  { name: 'Cafeteria', location: MAIN_BUILDING, playlistName: 'Lunch menu', dailySessionCount: 0 },
  {
    name: 'Front office',
    location: MAIN_BUILDING,
    playlistName: 'Welcome',
    dailySessionCount: 0.5,
  },
]

/** A fixed ID, by which a later start recognizes the sample display. */
export function getSampleDeviceId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`
}
