import { randomUUID } from 'node:crypto'
import { DAY_MS, HOUR_MS, toIsoTime } from '../src/platform/clock.js'
import type { PlaylistItemInput } from '../src/playlists/playlistItemSchemas.js'
import type { TemplateContent } from '../src/playlists/templateSchemas.js'
import type { ArtworkName } from './signageArtwork.js'

export const SAMPLE_VIDEO_NAME = 'Sunrise loop.webm'

type SampleFileName = ArtworkName | typeof SAMPLE_VIDEO_NAME

function createTemplateItem<Id extends TemplateContent['templateId']>(
  templateId: Id,
  templateFields: Extract<TemplateContent, { templateId: Id }>['templateFields'],
): PlaylistItemInput {
  const content = { templateId, templateFields } as TemplateContent
  return { id: randomUUID(), kind: 'template', durationSec: 12, ...content }
}

/** The items of each playlist, by name. None is a website, so the demo needs no internet. */
export function createSamplePlaylists(
  getMediaId: (fileName: SampleFileName) => string,
  nowMs: number,
): Record<string, PlaylistItemInput[]> {
  const createMediaItem = (fileName: SampleFileName): PlaylistItemInput => ({
    id: randomUUID(),
    kind: fileName === SAMPLE_VIDEO_NAME ? 'video' : 'image',
    durationSec: 8,
    mediaId: getMediaId(fileName),
  })
  const getHourAfter = (dayCount: number) =>
    toIsoTime(Math.ceil((nowMs + (dayCount + 0.3) * DAY_MS) / HOUR_MS) * HOUR_MS)

  return {
    'Daily bulletin': [
      createTemplateItem('announcement', {
        theme: 'light',
        eyebrow: 'Saturday morning',
        title: 'Join the ridge trail walk',
        body: 'Three easy miles with the outdoors club. The bus leaves the main lot at 8:30.',
        photoMediaId: getMediaId('Spring trail walk.jpg'),
      }),
      createTemplateItem('agenda', {
        theme: 'light',
        title: 'Today at Lincoln',
        entries: [
          { time: '8:15 AM', title: 'Student council', detail: 'Room 206' },
          { time: '11:45 AM', title: 'College visit', detail: 'Library' },
          { time: '3:15 PM', title: 'Jazz band auditions', detail: 'Music room' },
          { time: '7:30 PM', title: 'Astronomy night', detail: 'North field' },
        ],
      }),
      createMediaItem('Astronomy night.jpg'),
      createTemplateItem('countdown', {
        theme: 'dark',
        title: 'Winter concert',
        targetAt: getHourAfter(9),
        message: 'Choir, orchestra and jazz band, in the auditorium.',
        finishedMessage: 'Enjoy the concert',
      }),
      createMediaItem(SAMPLE_VIDEO_NAME),
      createTemplateItem('link', {
        theme: 'light',
        title: 'Order your yearbook',
        message: 'Early prices end this month.',
        url: 'https://example.edu/yearbook',
      }),
    ],
    Welcome: [
      createTemplateItem('welcome', {
        theme: 'dark',
        eyebrow: 'Visitors',
        title: 'Welcome to Lincoln',
        message: 'Please sign in at the front office and wear your badge.',
      }),
      createMediaItem('Main building.jpg'),
      createMediaItem(SAMPLE_VIDEO_NAME),
    ],
    'Lunch menu': [
      createTemplateItem('menu', {
        theme: 'light',
        title: 'On the menu',
        sections: [
          {
            name: 'Hot lunch',
            items: [
              { name: 'Lemon chicken', note: 'With brown rice' },
              { name: 'Lentil curry', note: 'Vegan' },
              { name: 'Cheese flatbread', note: 'Contains wheat and dairy' },
            ],
          },
          {
            name: 'Grab and go',
            items: [
              { name: 'Turkey wrap', note: 'With carrot sticks' },
              { name: 'Orange and fennel salad', note: 'Gluten free' },
              { name: 'Fruit cup', note: 'Free with any meal' },
            ],
          },
        ],
      }),
      createMediaItem('Citrus week.jpg'),
    ],
    'Reading month': [
      createTemplateItem('announcement', {
        theme: 'dark',
        eyebrow: 'Reading month',
        title: 'Forty new books this week',
        body: 'Find them by the window seats, and borrow up to five at a time.',
        photoMediaId: getMediaId('New on the shelves.jpg'),
      }),
      createTemplateItem('link', {
        theme: 'dark',
        title: 'Log your reading minutes',
        message: 'The homeroom with the most wins a pancake breakfast.',
        url: 'https://example.edu/reading',
      }),
    ],
    'Game week': [
      createTemplateItem('countdown', {
        theme: 'dark',
        title: 'Home opener',
        targetAt: getHourAfter(3),
        message: 'Varsity basketball in the main gym. Wear green.',
        finishedMessage: 'Game on',
      }),
      createMediaItem('Home game.jpg'),
    ],
  }
}
