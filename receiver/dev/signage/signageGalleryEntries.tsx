import {
  createEmptyContent,
  createSampleContent,
  TEMPLATE_IDS,
  TEMPLATE_NAMES,
  type TemplateBranding,
  type TemplateContent,
  type TemplateId,
} from '@hallbeam/signage-templates'
import { millisecondsInHour } from 'date-fns/constants'
import { View } from 'react-native'
import { Footer } from '../../src/display/Footer'
import { ExpoImageView } from '../../src/platform/signage/ExpoImageView'
import { SlotLayer } from '../../src/signage/SlotLayer'
import { TemplateSlide } from '../../src/signage/TemplateSlide'
import type { GalleryEntry } from '../gallery/galleryEntry'
import { SAMPLE_CONNECTION } from '../gallery/samples'
import { createLongestContent, FILLER_TEXTS } from './longestContent'
import { SAMPLE_IMAGE_URIS } from './sampleImages'

const NOW_MS = Date.parse('2027-01-11T10:42:17Z')
const PLAIN_BRANDING = {
  organizationName: 'Example High School',
  accentColor: null,
  logoMediaId: null,
}

interface Variant {
  name: string
  content: TemplateContent
  branding?: Partial<TemplateBranding>
  hasFooter?: boolean
  nowMs?: number
}

/** Overrides fields that the caller knows the template of `content` to have. */
function setFields(
  content: TemplateContent,
  fields: Partial<TemplateContent['templateFields']>,
): TemplateContent {
  return { ...content, templateFields: { ...content.templateFields, ...fields } } as TemplateContent
}

function listSpecialVariants(sample: TemplateContent, longest: TemplateContent): Variant[] {
  if (sample.templateId === 'announcement') {
    return [
      { name: 'photo', content: setFields(sample, { photoMediaId: 'photo' }) },
      { name: 'longest without photo', content: setFields(longest, { photoMediaId: null }) },
    ]
  }
  if (sample.templateId === 'countdown') {
    const { targetAt } = sample.templateFields
    return [
      {
        name: 'last day',
        content: sample,
        nowMs: Date.parse(targetAt) - 1.407 * millisecondsInHour,
      },
      { name: 'finished', content: sample, nowMs: Date.parse(targetAt) },
      {
        name: 'longest finished',
        content: setFields(longest, { targetAt }),
        nowMs: Date.parse(targetAt),
      },
    ]
  }
  if (sample.templateId === 'menu') {
    return [
      {
        name: 'one section',
        content: setFields(sample, { sections: sample.templateFields.sections.slice(0, 1) }),
      },
    ]
  }
  return []
}

function listVariants(templateId: TemplateId): Variant[] {
  const sample = createSampleContent(templateId, NOW_MS)
  const longest = createLongestContent(templateId, NOW_MS, FILLER_TEXTS.latin)
  const light = setFields(sample, { theme: 'light' })
  const dark = setFields(sample, { theme: 'dark' })
  return [
    { name: 'light', content: light },
    { name: 'dark', content: dark },
    {
      name: 'branded light',
      content: light,
      branding: { accentColor: '#1F3A6E', logoMediaId: 'logo' },
      hasFooter: false,
    },
    {
      name: 'branded dark',
      content: dark,
      branding: { accentColor: '#C8372D', logoMediaId: 'logo' },
      hasFooter: false,
    },
    {
      name: 'empty',
      content: createEmptyContent(templateId, NOW_MS),
      branding: { accentColor: '#FFE600' },
    },
    {
      name: 'longest',
      content: longest,
      branding: { organizationName: 'Example County Consolidated Independent School District' },
    },
    {
      name: 'longest chinese',
      content: createLongestContent(templateId, NOW_MS, FILLER_TEXTS.chinese),
    },
    {
      name: 'longest arabic',
      content: createLongestContent(templateId, NOW_MS, FILLER_TEXTS.arabic),
      hasFooter: false,
    },
    ...listSpecialVariants(sample, longest),
  ]
}

function createEntry({
  name,
  content,
  branding,
  hasFooter = true,
  nowMs = NOW_MS,
}: Variant): GalleryEntry {
  return {
    id: `template-${content.templateId}-${name.replaceAll(' ', '-')}`,
    title: `Template: ${TEMPLATE_NAMES[content.templateId]}, ${name}`,
    render: () => (
      <>
        <View style={{ flex: 1 }}>
          <TemplateSlide
            content={content}
            branding={{ ...PLAIN_BRANDING, ...branding }}
            now={nowMs}
            timeZone="UTC"
            getMediaUri={(mediaId) => SAMPLE_IMAGE_URIS[mediaId] ?? null}
            ImageView={ExpoImageView}
          />
        </View>
        {hasFooter && <Footer info={SAMPLE_CONNECTION} isServerReachable />}
      </>
    ),
  }
}

const imageEntry: GalleryEntry = {
  id: 'signage-image',
  title: 'Signage: an image of another shape than the screen',
  render: () => (
    <>
      <View style={{ flex: 1 }}>
        <SlotLayer slotRole="current">
          <ExpoImageView
            uri={SAMPLE_IMAGE_URIS.photo ?? ''}
            fit="contain"
            onReady={() => undefined}
            onError={console.error}
          />
        </SlotLayer>
      </View>
      <Footer info={SAMPLE_CONNECTION} isServerReachable />
    </>
  ),
}

export const signageGalleryEntries: GalleryEntry[] = [
  imageEntry,
  ...TEMPLATE_IDS.flatMap(listVariants).map(createEntry),
]
