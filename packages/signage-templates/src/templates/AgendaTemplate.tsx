import type { Schemas } from '@hallbeam/api-client'
import { spacing, tvLayout } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { BrandedColumn } from '../components/BrandedColumn'
import { Circle } from '../components/Circle'
import { getSafeHeight, SAFE_WIDTH, SafeArea } from '../components/SafeArea'
import { TextStack } from '../components/TextStack'
import { formatInTimeZone } from '../dateFormats'
import type { TemplatePalette } from '../palette'
import { findTextScale, type TextBlock } from '../text/textFitting'
import type { TemplateProps } from '../types'

const ROW_PADDING = 2
const MAX_ROW_HEIGHT = 92
const TIME_WIDTH = 118
/** From this many characters in the entries, the heading gives width to the list. */
const DENSE_TEXT_LENGTH = 300
const LAYOUTS = {
  regular: { headingWidth: 240, listWidth: 524, arcRadius: 360 },
  dense: { headingWidth: 180, listWidth: 640, arcRadius: 1100 },
}

interface EntryListProps {
  entries: Schemas['AgendaEntry'][]
  width: number
  height: number
  palette: TemplatePalette
}

function EntryList({ entries, width, height, palette }: EntryListProps): ReactElement {
  const hasTimes = entries.some((entry) => entry.time)
  const textWidth = hasTimes ? width - TIME_WIDTH - spacing.sm : width
  const rows = entries.map((entry): Record<'timeBlocks' | 'textBlocks', TextBlock[]> => ({
    timeBlocks: [
      { text: entry.time, role: 'label', sizeRange: [16, 20], color: palette.accentText },
    ],
    textBlocks: [
      { text: entry.title, role: 'headline', sizeRange: [20, 29], color: palette.text },
      { text: entry.detail, role: 'detail', sizeRange: [14, 18], color: palette.textSecondary },
    ],
  }))
  const rowHeight = Math.min(MAX_ROW_HEIGHT, height / rows.length)
  const textHeight = rowHeight - 2 * ROW_PADDING
  const textScale = findTextScale(
    rows.map((row) => ({ blocks: row.textBlocks, width: textWidth, height: textHeight })),
  )

  return (
    <View style={{ width }}>
      {rows.map((row, index) => (
        <View
          key={index}
          style={[
            styles.row,
            {
              height: rowHeight,
              borderTopWidth: index === 0 ? 0 : 1,
              borderColor: palette.divider,
            },
          ]}
        >
          {hasTimes && (
            <TextStack blocks={row.timeBlocks} width={TIME_WIDTH} maxHeight={textHeight} />
          )}
          <TextStack blocks={row.textBlocks} width={textWidth} scale={textScale} />
        </View>
      ))}
    </View>
  )
}

/** The date and title inside an arc, beside a ruled list of times. */
export function AgendaTemplate({
  fields,
  environment,
}: TemplateProps<Schemas['AgendaFields']>): ReactElement {
  const { palette, height, now, timeZone } = environment
  const entries = fields.entries.filter((entry) => entry.time || entry.title || entry.detail)
  const textLength = entries.reduce(
    (sum, entry) => sum + entry.title.length + entry.detail.length,
    0,
  )
  const layout = textLength >= DENSE_TEXT_LENGTH ? LAYOUTS.dense : LAYOUTS.regular
  const gutterWidth = SAFE_WIDTH - layout.headingWidth - layout.listWidth
  const arcRight = tvLayout.marginHorizontal + layout.headingWidth + gutterWidth * 0.5

  return (
    <>
      <Circle
        centerX={arcRight - layout.arcRadius}
        centerY={height * 0.38}
        radius={layout.arcRadius}
        color={palette.tint}
      />
      <SafeArea environment={environment} style={styles.columns}>
        <BrandedColumn
          environment={environment}
          width={layout.headingWidth}
          blocks={[
            {
              text: formatInTimeZone(now, 'date', timeZone),
              role: 'eyebrow',
              sizeRange: [12, 14],
              color: palette.accentText,
            },
            {
              text: fields.title || 'Today',
              role: 'headline',
              sizeRange: [22, 56],
              color: palette.text,
              gap: spacing.xs,
            },
          ]}
        />
        {entries.length > 0 ? (
          <EntryList
            entries={entries}
            width={layout.listWidth}
            height={getSafeHeight(environment)}
            palette={palette}
          />
        ) : (
          <TextStack
            width={layout.listWidth}
            scale={1}
            alignment="center"
            blocks={[
              {
                text: 'Nothing scheduled',
                role: 'headline',
                sizeRange: [32, 32],
                color: palette.textSecondary,
              },
            ]}
          />
        )}
      </SafeArea>
    </>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
})
