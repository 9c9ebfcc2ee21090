import type { ConnectionInfo } from '../../src/display/connectionInfo'

export const SAMPLE_NOW_MS = Date.parse('2027-01-11T10:42:20Z')
export const LONGEST_NAME = 'Performing Arts Centre Main Auditorium and Rehearsal Hall 12'
export const LONGEST_LOCATION =
  'North Campus · Science, Technology, Engineering and Mathematics Building · West Wing · Second Floor, beside the stairway'
export const LONG_HOST = 'displays.technology-services.district.example.edu'

export const SAMPLE_CONNECTION: ConnectionInfo = {
  address: 'present.example.edu',
  connectionName: 'Room 204',
  wifiName: 'Lincoln-Staff',
  presenterUrl: 'https://present.example.edu/?display=Room%20204',
  code: '4827',
}

export const LONGEST_CONNECTION: ConnectionInfo = {
  address: LONG_HOST,
  connectionName: `${LONGEST_NAME} K7M`,
  wifiName: 'District-Staff-And-Visitors-5GHz',
  presenterUrl: `https://${LONG_HOST}/?display=${encodeURIComponent(LONGEST_NAME)}`,
  code: '0888',
}

export function ignoreAction(): void {}
