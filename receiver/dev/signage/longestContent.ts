import type { TemplateContent, TemplateId } from '@hallbeam/signage-templates'
import { addYears } from 'date-fns'

export const FILLER_TEXTS = {
  latin: 'Community members and Board of Education welcome everyone to the Wednesday workshop. ',
  chinese: '欢迎各位家长和同学参加本周三在综合体育馆举行的校园开放日活动。',
  arabic: 'نرحب بجميع أولياء الأمور والطلاب في اليوم المفتوح يوم الأربعاء في القاعة الكبرى. ',
}

/** Fills every field of a template to the length that the server allows. */
export function createLongestContent(
  templateId: TemplateId,
  nowMs: number,
  fillerText: string,
): TemplateContent {
  const createText = (length: number): string => ''.padEnd(length, fillerText)
  const base = { theme: 'light', title: createText(80) } as const
  const eyebrow = createText(40)
  const message = createText(200)

  switch (templateId) {
    case 'welcome':
      return { templateId, templateFields: { ...base, eyebrow, message } }
    case 'announcement':
      return {
        templateId,
        templateFields: { ...base, eyebrow, body: createText(400), photoMediaId: 'photo' },
      }
    case 'agenda': {
      const entry = { time: '10:00–11:30a', title: createText(60), detail: createText(60) }
      return { templateId, templateFields: { ...base, entries: Array(6).fill(entry) } }
    }
    case 'menu': {
      const items = Array(5).fill({ name: createText(40), note: createText(30) })
      return {
        templateId,
        templateFields: { ...base, sections: Array(3).fill({ name: createText(24), items }) },
      }
    }
    case 'countdown': {
      const targetAt = addYears(nowMs, 3).toISOString()
      return {
        templateId,
        templateFields: { ...base, targetAt, message, finishedMessage: createText(80) },
      }
    }
    case 'link': {
      const url = 'https://registration.community-education.example.edu/'.padEnd(500, 'workshop/')
      return { templateId, templateFields: { ...base, message, url } }
    }
  }
}
