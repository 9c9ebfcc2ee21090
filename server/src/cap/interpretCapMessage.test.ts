import { expect, it } from 'vitest'
import { CAP_SENT_AT, createCapXml, type CapOptions } from '../../test/capXml.js'
import { HOUR_MS } from '../platform/clock.js'
import { interpretCapMessage, type CapInterpretation } from './interpretCapMessage.js'
import { parseCapDocument } from './parseCapDocument.js'

const NOW = CAP_SENT_AT + HOUR_MS

function interpretMessage(options: CapOptions, language = 'en'): CapInterpretation | undefined {
  const result = parseCapDocument({ body: Buffer.from(createCapXml(options)) })
  const message = result.isValid ? result.document.messages[0] : undefined
  return message && interpretCapMessage(message, language, NOW)
}

it.each<CapOptions>([
  { status: 'Test' },
  { status: 'System' },
  { status: 'Draft' },
  { msgType: 'Ack' },
  { msgType: 'Error' },
])('gives %j no effect', (options) => {
  expect(interpretMessage(options)?.kind).toBe('ignored')
})

it.each<CapOptions>([
  { msgType: 'Cancel' },
  { infos: [] },
  { info: { responseType: ['Monitor', 'AllClear'] } },
  { info: { urgency: 'Past' } },
  { info: { expires: NOW } },
])('reads %j as a cancellation', (options) => {
  expect(interpretMessage(options)?.kind).toBe('cancellation')
})

it.each([
  ['en', 'Storm'],
  ['fr-CA', 'Orage'],
  ['es', 'Sturm'],
])('gives an organization that reads %s the headline %s', (language, headline) => {
  const infos = [
    { language: 'de-DE', headline: 'Sturm' },
    { language: 'FR-fr', headline: 'Orage' },
    { language: null, headline: 'Storm' },
  ]
  expect(interpretMessage({ infos }, language)).toMatchObject({ content: { headline } })
})

it('shows the most severe active info, with the areas of all active ones', () => {
  const infos = [
    { severity: 'Minor', area: '<areaDesc>North</areaDesc>' },
    { severity: 'Extreme', urgency: 'Past', area: '<areaDesc>West</areaDesc>' },
    {
      severity: 'Severe',
      headline: 'Hail',
      area: ['<areaDesc>South</areaDesc>', '<areaDesc>North</areaDesc>'],
    },
  ]
  expect(interpretMessage({ infos })).toMatchObject({
    content: { severity: 'severe', headline: 'Hail', areas: ['North', 'South'] },
  })
})

it('lasts until the last of the equally severe infos expires', () => {
  const infos = [
    { expires: NOW + HOUR_MS },
    { expires: NOW + 2 * HOUR_MS },
    { expires: NOW + 3 * HOUR_MS, severity: 'Minor' },
  ]
  expect(interpretMessage({ infos })).toMatchObject({ content: { expiresAt: NOW + 2 * HOUR_MS } })
})

it('uses the event when there is no headline', () => {
  expect(interpretMessage({ info: { headline: null } })).toMatchObject({
    content: { headline: 'Storm' },
  })
})

it('cuts a long headline at a word and keeps the whole of it in the description', () => {
  const headline = 'Move inland '.repeat(20).trim()
  expect(interpretMessage({ info: { headline, description: 'Details.' } })).toMatchObject({
    content: {
      headline: `${'Move inland '.repeat(13).trim()}…`,
      description: `${headline}\n\nDetails.`,
    },
  })
})

it('starts at an effective time that is after the sent time', () => {
  expect(interpretMessage({ info: { effective: NOW + HOUR_MS } })).toMatchObject({
    content: { startsAt: NOW + HOUR_MS },
  })
})

it('starts at once when the provider’s clock is ahead', () => {
  const sent = NOW + HOUR_MS
  expect(interpretMessage({ sent, info: { effective: sent } })).toMatchObject({
    content: { startsAt: NOW },
  })
})

it('starts at once when one of several infos applies now', () => {
  const infos = [{ severity: 'Extreme', effective: NOW + HOUR_MS }, { severity: 'Severe' }]
  expect(interpretMessage({ infos })).toMatchObject({ content: { startsAt: NOW } })
})
