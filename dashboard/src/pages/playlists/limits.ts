import type { Schemas } from '../../api'

/**
 * The server's limits by schema and property: characters of a text, or entries of a list. They
 * only stop typing early; the server validates. A test compares them with openapi.json.
 */
export const LIMITS = {
  PlaylistInput: { name: 80, items: 500 },
  WelcomeFields: { eyebrow: 40, title: 80, message: 200 },
  AnnouncementFields: { eyebrow: 40, title: 80, body: 400 },
  AgendaFields: { title: 80, entries: 6 },
  AgendaEntry: { time: 12, title: 60, detail: 60 },
  MenuFields: { title: 80, sections: 3 },
  MenuSection: { name: 24, items: 5 },
  MenuItem: { name: 40, note: 30 },
  CountdownFields: { title: 80, message: 200, finishedMessage: 80 },
  LinkFields: { title: 80, message: 200, url: 500 },
} satisfies { [Name in keyof Schemas]?: { [Property in keyof Schemas[Name]]?: number } }

export const DURATION_RANGE_SEC = { minimum: 5, maximum: 3600 }
