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
import { SafeAreaView } from 'react-native-safe-area-context'
import Svg, { Ellipse } from 'react-native-svg'
import { usePalette } from '../theme/usePalette'
import { TopBar, type TopBarProps } from './TopBar'

const COLUMN_MAX_WIDTH_DP = 460
const TABLET_MIN_EDGE_DP = 600

interface ScreenProps extends TopBarProps {
  heading: ReactNode
  children?: ReactNode
  /** On an upright phone these sit at the bottom, within the thumb's reach, below centred content. */
  actions?: ReactNode
}

/** One column when upright; on its side, the heading moves beside the rest. */
export function Screen({ heading, children, actions, ...topBar }: ScreenProps): ReactElement {
  const palette = usePalette()
  const { width, height } = useWindowDimensions()
  const isLandscape = width > height && width >= TABLET_MIN_EDGE_DP
  const isTablet = Math.min(width, height) >= TABLET_MIN_EDGE_DP
  const hasBottomActions = Boolean(actions) && !isLandscape && !isTablet
  const actionGroup = actions && <View style={styles.actions}>{actions}</View>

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
          <TopBar {...topBar} />
          <ScrollView
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
          >
            <View
              style={[
                styles.body,
                (isTablet || hasBottomActions) && styles.centered,
                isLandscape && styles.twoColumns,
              ]}
            >
              <View style={[styles.column, isLandscape && styles.half]}>{heading}</View>
              <View style={[styles.column, isLandscape && styles.half]}>
                {children}
                {!hasBottomActions && actionGroup}
              </View>
            </View>
            {hasBottomActions && <View style={styles.column}>{actionGroup}</View>}
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  body: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center', gap: spacing.lg },
  centered: { justifyContent: 'center' },
  twoColumns: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
  column: { width: '100%', maxWidth: COLUMN_MAX_WIDTH_DP, gap: spacing.md },
  half: { flex: 1 },
  actions: { gap: spacing.sm },
})
