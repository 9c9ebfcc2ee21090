import type { Schemas } from '@hallbeam/api-client'
import { radii, spacing, tvLayout } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Circle } from '../components/Circle'
import { getSafeHeight, SAFE_WIDTH, SafeArea } from '../components/SafeArea'
import { TextStack } from '../components/TextStack'
import { TitleBar } from '../components/TitleBar'
import { formatInTimeZone } from '../dateFormats'
import type { TemplatePalette } from '../palette'
import { findTextScale, type TextBlock } from '../text/textFitting'
import type { TemplateProps } from '../types'

/** From this many characters in one section, the heading and the gaps give height to the items. */
const DENSE_TEXT_LENGTH = 170
const DENSITIES = {
  regular: {
    titleHeight: 84,
    cardGap: spacing.md,
    headerHeight: 42,
    itemGap: spacing.sm,
    padding: spacing.md,
  },
  dense: {
    titleHeight: 46,
    cardGap: spacing.xs,
    headerHeight: 32,
    itemGap: 3,
    padding: spacing.xs,
  },
}
const EMPTY_SECTION = { name: '', items: [{ name: 'The menu will be posted soon', note: '' }] }

type MenuSection = Schemas['MenuSection']

function listFilledSections(sections: MenuSection[]): MenuSection[] {
  const filledSections = sections
    .map((section) => ({
      ...section,
      items: section.items.filter((item) => item.name || item.note),
    }))
    .filter((section) => section.name || section.items.length > 0)
  return filledSections.length > 0 ? filledSections : [EMPTY_SECTION]
}

function getTextLength(section: MenuSection): number {
  return section.items.reduce((sum, item) => sum + item.name.length + item.note.length, 0)
}

function createItemBlocks(
  item: Schemas['MenuItem'],
  itemGap: number,
  palette: TemplatePalette,
): TextBlock[] {
  return [
    { text: item.name, role: 'headline', sizeRange: [20, 32], color: palette.text, gap: itemGap },
    { text: item.note, role: 'detail', sizeRange: [14, 19], color: palette.textSecondary },
  ]
}

/** A heading above one card for each section. */
export function MenuTemplate({
  fields,
  environment,
}: TemplateProps<Schemas['MenuFields']>): ReactElement {
  const { palette, now, timeZone } = environment
  const sections = listFilledSections(fields.sections)
  const isDense = sections.some((section) => getTextLength(section) >= DENSE_TEXT_LENGTH)
  const { titleHeight, cardGap, headerHeight, itemGap, padding } = isDense
    ? DENSITIES.dense
    : DENSITIES.regular
  const hasNames = sections.some((section) => section.name)
  const cardWidth = (SAFE_WIDTH - cardGap * (sections.length - 1)) / sections.length
  const textWidth = cardWidth - 2 * padding
  const itemsHeight =
    getSafeHeight(environment) - titleHeight - cardGap - headerHeight - 2 * padding
  const cards = sections.map((section) => ({
    name: section.name,
    items: section.items.map((item) => createItemBlocks(item, itemGap, palette)),
  }))
  const itemScale = findTextScale(
    cards.map((card) => ({ blocks: card.items.flat(), width: textWidth, height: itemsHeight })),
  )

  return (
    <>
      <Circle centerX={tvLayout.width - 110} centerY={-70} radius={300} color={palette.tintFaint} />
      <SafeArea environment={environment} style={{ gap: cardGap }}>
        <TitleBar
          environment={environment}
          height={titleHeight}
          blocks={[
            {
              text: isDense ? '' : formatInTimeZone(now, 'date', timeZone),
              role: 'eyebrow',
              sizeRange: [12, 14],
              color: palette.accentText,
            },
            {
              text: fields.title || 'Menu',
              role: 'headline',
              sizeRange: [20, 52],
              color: palette.text,
              gap: 2,
            },
          ]}
        />
        <View style={[styles.cards, { gap: cardGap }]}>
          {cards.map((card, index) => (
            <View key={index} style={[styles.card, { backgroundColor: palette.tint }]}>
              <View
                style={[
                  styles.centered,
                  { height: hasNames ? headerHeight : spacing.xs, backgroundColor: palette.fill },
                ]}
              >
                <TextStack
                  width={textWidth}
                  maxHeight={headerHeight}
                  alignment="center"
                  blocks={[
                    {
                      text: card.name,
                      role: 'eyebrow',
                      sizeRange: [13, 17],
                      color: palette.onFill,
                    },
                  ]}
                />
              </View>
              <View style={[styles.centered, styles.items]}>
                {card.items.map((blocks, itemIndex) => (
                  <TextStack
                    key={itemIndex}
                    blocks={blocks}
                    width={textWidth}
                    scale={itemScale}
                    alignment="center"
                  />
                ))}
              </View>
            </View>
          ))}
        </View>
      </SafeArea>
    </>
  )
}

const styles = StyleSheet.create({
  cards: { flex: 1, flexDirection: 'row' },
  card: { flex: 1, borderRadius: radii.cardLarge, overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  items: { flex: 1, justifyContent: 'space-evenly' },
})
