import type { DisplayTarget } from '@hallbeam/mirror-protocol/sender'
import { spacing } from '@hallbeam/theme'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../components/AppText'
import { Card } from '../components/Card'
import type { IconName } from '../components/Icon'
import { ListRow } from '../components/ListRow'
import { formatServerAddress } from '../settings/appSettings'

interface DisplayListProps {
  title: string
  icon: IconName
  displays: DisplayTarget[]
  emptyRow?: ReactNode
  onSelect(display: DisplayTarget): void
}

export function DisplayList(props: DisplayListProps): ReactElement {
  const { displays, onSelect } = props
  return (
    <View style={styles.section}>
      <AppText variant="label" color="textSecondary" role="heading" style={styles.title}>
        {props.title}
      </AppText>
      <Card isList>
        {displays.length === 0 && props.emptyRow}
        {displays.map((display, index) => (
          <ListRow
            key={`${display.connectionName} ${display.serverUrl} ${display.lanUrl}`}
            icon={props.icon}
            title={display.connectionName}
            detail={formatServerAddress(display.serverUrl) || 'On this network'}
            hasDivider={index > 0}
            onPress={() => onSelect(display)}
          />
        ))}
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginTop: spacing.xxs },
  title: { paddingHorizontal: spacing.xxs },
})
