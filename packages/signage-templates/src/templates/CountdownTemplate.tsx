import type { Schemas } from '@hallbeam/api-client'
import { spacing, tvLayout } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Circle } from '../components/Circle'
import { getSafeHeight, SAFE_WIDTH, SafeArea } from '../components/SafeArea'
import { TextStack } from '../components/TextStack'
import { TitleBar } from '../components/TitleBar'
import { listCountdownUnits, type CountdownUnit } from '../countdownUnits'
import { formatInTimeZone } from '../dateFormats'
import type { TemplatePalette } from '../palette'
import type { TemplateProps } from '../types'

const TITLE_HEIGHT = 96
const MESSAGE_HEIGHT = 82
const MAX_DIAL_DIAMETER = 260

interface DialProps {
  unit: CountdownUnit
  diameter: number
  isFilled: boolean
  palette: TemplatePalette
}

function Dial({ unit, diameter, isFilled, palette }: DialProps): ReactElement {
  const backgroundColor = isFilled ? palette.fill : palette.tint

  return (
    <View style={[styles.dial, { width: diameter, height: diameter, backgroundColor }]}>
      <TextStack
        width={diameter * 0.8}
        scale={1}
        alignment="center"
        blocks={[
          {
            text: String(unit.value),
            role: 'figure',
            sizeRange: [24, diameter * 0.46],
            color: isFilled ? palette.onFill : palette.text,
          },
          {
            text: unit.label,
            role: 'eyebrow',
            sizeRange: [16, 16],
            color: isFilled ? palette.onFill : palette.accentText,
          },
        ]}
      />
    </View>
  )
}

/** Three large dials, which give way to the finished message. */
export function CountdownTemplate({
  fields,
  environment,
}: TemplateProps<Schemas['CountdownFields']>): ReactElement {
  const { palette, height, now, timeZone } = environment
  // The dashboard's form holds an unparsable date while it is being typed.
  const targetMs = Date.parse(fields.targetAt) || now
  const units = listCountdownUnits(targetMs - now)
  const targetLabel = `${formatInTimeZone(targetMs, 'date', timeZone)} · ${formatInTimeZone(targetMs, 'time', timeZone)}`
  const freeHeight =
    getSafeHeight(environment) - TITLE_HEIGHT - (fields.message ? MESSAGE_HEIGHT : 0)
  const diameter = Math.min(MAX_DIAL_DIAMETER, freeHeight - spacing.lg)

  return (
    <>
      <Circle
        centerX={tvLayout.width / 2}
        centerY={height * 0.56 + 1400}
        radius={1400}
        color={palette.tintFaint}
      />
      <SafeArea environment={environment}>
        <TitleBar
          environment={environment}
          height={TITLE_HEIGHT}
          blocks={[
            { text: targetLabel, role: 'eyebrow', sizeRange: [13, 15], color: palette.accentText },
            {
              text: fields.title || 'Countdown',
              role: 'headline',
              sizeRange: [24, 56],
              color: palette.text,
              gap: 2,
            },
          ]}
        />
        <View style={styles.dials}>
          {units.map((unit, index) => (
            <Dial
              key={index}
              unit={unit}
              diameter={diameter}
              isFilled={index === 0}
              palette={palette}
            />
          ))}
          {units.length === 0 && (
            <View
              style={[styles.dial, { flex: 1, height: diameter, backgroundColor: palette.fill }]}
            >
              <TextStack
                width={SAFE_WIDTH - diameter * 0.7}
                maxHeight={diameter - spacing.xl}
                alignment="center"
                blocks={[
                  {
                    text: fields.finishedMessage || 'It’s time',
                    role: 'headline',
                    sizeRange: [28, 76],
                    color: palette.onFill,
                  },
                ]}
              />
            </View>
          )}
        </View>
        {fields.message !== '' && (
          <View style={styles.message}>
            <TextStack
              width={SAFE_WIDTH}
              maxHeight={MESSAGE_HEIGHT}
              alignment="center"
              blocks={[
                {
                  text: fields.message.replace(/\n/g, ' '),
                  role: 'body',
                  sizeRange: [20, 25],
                  color: palette.textSecondary,
                },
              ]}
            />
          </View>
        )}
      </SafeArea>
    </>
  )
}

const styles = StyleSheet.create({
  dials: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  dial: { alignItems: 'center', justifyContent: 'center', borderRadius: MAX_DIAL_DIAMETER / 2 },
  message: { height: MESSAGE_HEIGHT, justifyContent: 'center' },
})
