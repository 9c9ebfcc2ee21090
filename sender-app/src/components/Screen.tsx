import { spacing } from '@hallbeam/theme'
import type { ReactElement, ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context'
import Svg, { Ellipse } from 'react-native-svg'
import { usePalette } from '../theme/usePalette'
import { TopBar, type TopBarProps } from './TopBar'

const COLUMN_MAX_WIDTH_DP = 460
const TABLET_MIN_EDGE_DP = 600
const SCREEN_MARGIN_DP = 20

interface ScreenProps extends TopBarProps {
  heading: ReactNode
  children?: ReactNode
  /** On a portrait phone these stay at the bottom, within the thumb's reach. */
  actions?: ReactNode
}

/**
 * One column, except on a landscape phone, where the top bar and the heading move beside the rest.
 * `children` keep their position in the tree, so rotating loses no typed text.
 */
export function Screen({ heading, children, actions, ...topBar }: ScreenProps): ReactElement {
  const palette = usePalette()
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const isWide = width >= TABLET_MIN_EDGE_DP
  const isSplit = isWide && height < TABLET_MIN_EDGE_DP
  const isCentered = isWide || Boolean(actions)
  const splitHeadingStyle = [styles.headingPane, { minHeight: height - insets.top - insets.bottom }]

  return (
    <View style={[styles.fill, { backgroundColor: palette.backgroundWarm }]}>
      <Svg style={StyleSheet.absoluteFill} width={width} height={height}>
        <Ellipse
          cx={width * 0.95}
          cy={0}
          rx={width * 0.55}
          ry={Math.min(width * 0.46, height * 0.55)}
          fill={palette.oval}
        />
      </Svg>
      {/* Edge-to-edge Android does not resize for the keyboard; iOS insets the ScrollView itself. */}
      <KeyboardAvoidingView
        style={styles.fill}
        behavior="padding"
        enabled={Platform.OS === 'android'}
      >
        <SafeAreaView style={styles.fill}>
          {!isSplit && <TopBar {...topBar} />}
          <ScrollView
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              isSplit ? styles.split : styles.stack,
              isCentered && styles.centered,
            ]}
          >
            <View style={isSplit ? splitHeadingStyle : styles.fullWidth}>
              {isSplit && <TopBar {...topBar} />}
              <View style={[styles.column, isSplit && styles.paneContent]}>{heading}</View>
            </View>
            <View style={[styles.column, isSplit && styles.contentPane]}>
              {children}
              {actions && isWide && <View style={styles.actions}>{actions}</View>}
            </View>
          </ScrollView>
          {actions && !isWide && (
            <View style={[styles.column, styles.actions, styles.footer]}>{actions}</View>
          )}
        </SafeAreaView>
      </KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
  centered: { justifyContent: 'center' },
  column: {
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: COLUMN_MAX_WIDTH_DP + 2 * SCREEN_MARGIN_DP,
    paddingHorizontal: SCREEN_MARGIN_DP,
  },
  stack: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  split: { flexDirection: 'row' },
  headingPane: { alignSelf: 'flex-start', width: '50%' },
  paneContent: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xl },
  contentPane: { width: '50%', paddingVertical: spacing.xs },
  actions: { gap: spacing.sm },
  footer: { paddingTop: spacing.xs, paddingBottom: spacing.md },
})
