import { z } from 'zod'
import { createWebAddressSchema } from './webAddress.js'

// A longer address makes a QR code too dense to scan from across a room.
const MAX_QR_CODE_URL_LENGTH = 500

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`)
}

const theme = z.enum(['light', 'dark']).meta({ id: 'TemplateTheme' })
const eyebrow = createTextSchema(40)
const title = createTextSchema(80)
const message = createTextSchema(200)

const welcomeFields = z.object({ theme, eyebrow, title, message }).meta({ id: 'WelcomeFields' })

const announcementFields = z
  .object({ theme, eyebrow, title, body: createTextSchema(400), photoMediaId: z.uuid().nullable() })
  .meta({ id: 'AnnouncementFields' })

const agendaEntry = z
  .object({ time: createTextSchema(12), title: createTextSchema(60), detail: createTextSchema(60) })
  .meta({ id: 'AgendaEntry' })

const agendaFields = z
  .object({ theme, title, entries: z.array(agendaEntry).max(6) })
  .meta({ id: 'AgendaFields' })

const menuItem = z
  .object({ name: createTextSchema(40), note: createTextSchema(30) })
  .meta({ id: 'MenuItem' })

const menuSection = z
  .object({ name: createTextSchema(24), items: z.array(menuItem).max(5) })
  .meta({ id: 'MenuSection' })

const menuFields = z
  .object({ theme, title, sections: z.array(menuSection).max(3) })
  .meta({ id: 'MenuFields' })

const countdownFields = z
  .object({
    theme,
    title,
    targetAt: z.iso.datetime({ offset: true, error: 'Choose the date and time to count down to.' }),
    message,
    finishedMessage: createTextSchema(80),
  })
  .meta({ id: 'CountdownFields' })

const linkFields = z
  .object({ theme, title, message, url: createWebAddressSchema(MAX_QR_CODE_URL_LENGTH) })
  .meta({ id: 'LinkFields' })

export const templateContentSchema = z
  .discriminatedUnion('templateId', [
    z.object({ templateId: z.literal('welcome'), templateFields: welcomeFields }),
    z.object({ templateId: z.literal('announcement'), templateFields: announcementFields }),
    z.object({ templateId: z.literal('agenda'), templateFields: agendaFields }),
    z.object({ templateId: z.literal('menu'), templateFields: menuFields }),
    z.object({ templateId: z.literal('countdown'), templateFields: countdownFields }),
    z.object({ templateId: z.literal('link'), templateFields: linkFields }),
  ])
  .meta({ id: 'TemplateContent' })

export type TemplateContent = z.infer<typeof templateContentSchema>
