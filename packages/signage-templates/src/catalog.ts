import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'
import type { TemplateContent, TemplateId } from './types'

const INITIAL_COUNTDOWN_MS = 12 * millisecondsInDay + 5 * millisecondsInHour

export const TEMPLATE_NAMES: Record<TemplateId, string> = {
  welcome: 'Welcome',
  announcement: 'Announcement',
  agenda: 'Agenda',
  menu: 'Menu',
  countdown: 'Countdown',
  link: 'Link with QR code',
}

export const TEMPLATE_IDS = Object.keys(TEMPLATE_NAMES) as TemplateId[]

function getInitialTargetAt(nowMs: number): string {
  const hourCount = Math.ceil((nowMs + INITIAL_COUNTDOWN_MS) / millisecondsInHour)
  return new Date(hourCount * millisecondsInHour).toISOString()
}

export function createEmptyContent(templateId: TemplateId, nowMs: number): TemplateContent {
  const base = { theme: 'light', title: '' } as const
  switch (templateId) {
    case 'welcome':
      return { templateId, templateFields: { ...base, eyebrow: '', message: '' } }
    case 'announcement':
      return { templateId, templateFields: { ...base, eyebrow: '', body: '', photoMediaId: null } }
    case 'agenda':
      return { templateId, templateFields: { ...base, entries: [] } }
    case 'menu':
      return { templateId, templateFields: { ...base, sections: [] } }
    case 'countdown': {
      const targetAt = getInitialTargetAt(nowMs)
      return { templateId, templateFields: { ...base, targetAt, message: '', finishedMessage: '' } }
    }
    case 'link':
      return { templateId, templateFields: { ...base, message: '', url: '' } }
  }
}

/** Example text that shows what a template is for, as in the dashboard's template picker. */
export function createSampleContent(templateId: TemplateId, nowMs: number): TemplateContent {
  switch (templateId) {
    case 'welcome':
      return {
        templateId,
        templateFields: {
          theme: 'dark',
          eyebrow: 'Open house',
          title: 'Welcome, families',
          message: 'Tours leave from the main office every half hour.',
        },
      }
    case 'announcement':
      return {
        templateId,
        templateFields: {
          theme: 'light',
          eyebrow: 'This Friday',
          title: 'The spring trail walk is back',
          body: 'Meet at the east gate at 9:00 AM. Bring water and comfortable shoes.',
          photoMediaId: null,
        },
      }
    case 'agenda':
      return {
        templateId,
        templateFields: {
          theme: 'light',
          title: 'Today on campus',
          entries: [
            { time: '9:00 AM', title: 'Science fair set-up', detail: 'Main gym' },
            { time: '12:15 PM', title: 'Robotics club', detail: 'Room 118' },
            { time: '3:30 PM', title: 'Winter concert rehearsal', detail: 'Auditorium' },
            { time: '6:00 PM', title: 'Family night', detail: 'Library' },
          ],
        },
      }
    case 'menu':
      return {
        templateId,
        templateFields: {
          theme: 'light',
          title: 'Lunch today',
          sections: [
            {
              name: 'Mains',
              items: [
                { name: 'Roast chicken', note: 'With herb potatoes' },
                { name: 'Bean chili', note: 'Vegan' },
                { name: 'Baked ziti', note: 'Contains dairy' },
              ],
            },
            {
              name: 'Sides',
              items: [
                { name: 'Garden salad', note: 'Lemon dressing' },
                { name: 'Sweet corn', note: 'Gluten free' },
                { name: 'Tomato soup', note: 'Cup or bowl' },
              ],
            },
            {
              name: 'Dessert',
              items: [
                { name: 'Apple crisp', note: 'Served warm' },
                { name: 'Yogurt', note: 'Honey or berry' },
                { name: 'Fresh fruit', note: 'In season' },
              ],
            },
          ],
        },
      }
    case 'countdown':
      return {
        templateId,
        templateFields: {
          theme: 'dark',
          title: 'Opening night',
          targetAt: getInitialTargetAt(nowMs),
          message: 'Tickets are on sale at the front desk.',
          finishedMessage: 'Curtain up!',
        },
      }
    case 'link':
      return {
        templateId,
        templateFields: {
          theme: 'light',
          title: 'Sign up for spring clubs',
          message: 'Choose up to three by Friday.',
          url: 'https://example.edu/clubs',
        },
      }
  }
}
