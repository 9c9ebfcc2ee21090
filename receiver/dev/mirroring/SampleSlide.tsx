import { fontFamilies, lightColors, spacing } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'

const BAR_HEIGHT_PERCENTAGES = [22, 41, 62, 79, 92, 98, 100]

/** Takes the place of a received picture, scaled to fit as a stream is. */
export function SampleSlide({ aspectRatio }: { aspectRatio: number }): ReactElement {
  const isPortrait = aspectRatio < 1
  return (
    <View style={[styles.slide, { aspectRatio }, isPortrait && styles.portraitSlide]}>
      <Text style={[styles.title, isPortrait && styles.portraitTitle]}>
        Photosynthesis and light intensity
      </Text>
      <View style={styles.chart}>
        {BAR_HEIGHT_PERCENTAGES.map((percentage) => (
          <View key={percentage} style={[styles.bar, { height: `${percentage}%` }]} />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  slide: {
    height: '100%',
    alignSelf: 'center',
    padding: 72,
    gap: spacing.xxl,
    backgroundColor: lightColors.surface,
  },
  portraitSlide: { paddingHorizontal: spacing.lg, paddingVertical: 110 },
  title: { fontFamily: fontFamilies.bold, fontSize: 34, color: lightColors.text },
  portraitTitle: { fontSize: 22 },
  chart: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    borderBottomWidth: 2,
    borderBottomColor: lightColors.borderControl,
  },
  bar: { width: '11%', backgroundColor: '#5B8DEF' },
})
