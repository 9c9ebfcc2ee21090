import type { ComponentType } from 'react'
import type { Schemas } from '../../../api'
import { FooterField, MirroringModeField, PlaylistField, TakeoverField } from '../DisplayFields'

export type BulkValues = Pick<
  Schemas['Display'],
  'playlistId' | 'showFooter' | 'mirroringMode' | 'allowTakeover'
>

export const DEFAULT_BULK_VALUES: BulkValues = {
  playlistId: null,
  showFooter: true,
  mirroringMode: 'code',
  allowTakeover: false,
}

export interface BulkAction {
  label: string
  /** The dialog's title up to the display count. */
  titlePrefix: string
  description?: string
  /** Present for an action that changes a setting. */
  Field?: ComponentType
  isDestructive?: boolean
  createAction: (values: BulkValues) => Schemas['DisplayAction']
}

export const BULK_ACTIONS: BulkAction[] = [
  {
    label: 'Playlist',
    titlePrefix: 'Set the playlist of',
    Field: PlaylistField,
    createAction: ({ playlistId }) => ({ type: 'set_playlist', playlistId }),
  },
  {
    label: 'Footer',
    titlePrefix: 'Set the footer of',
    Field: FooterField,
    createAction: ({ showFooter }) => ({ type: 'set_footer', showFooter }),
  },
  {
    label: 'Mirroring',
    titlePrefix: 'Set mirroring on',
    Field: MirroringModeField,
    createAction: ({ mirroringMode }) => ({ type: 'set_mirroring_mode', mirroringMode }),
  },
  {
    label: 'Takeover',
    titlePrefix: 'Set takeover on',
    Field: TakeoverField,
    createAction: ({ allowTakeover }) => ({ type: 'set_takeover', allowTakeover }),
  },
  {
    label: 'Resync',
    titlePrefix: 'Resync',
    description: 'Each fetches its settings, playlist and alerts again. Nothing is interrupted.',
    createAction: () => ({ type: 'resync' }),
  },
  {
    label: 'Restart',
    titlePrefix: 'Restart',
    description: 'The app restarts on each, which ends any presentation in progress.',
    isDestructive: true,
    createAction: () => ({ type: 'restart' }),
  },
  {
    label: 'Unpair',
    titlePrefix: 'Unpair',
    description:
      'Each returns to its pairing screen and shows no alerts until someone pairs it again. Its settings are kept.',
    isDestructive: true,
    createAction: () => ({ type: 'unpair' }),
  },
  {
    label: 'Remove',
    titlePrefix: 'Remove',
    description: 'Each is unpaired, and its settings and logs are deleted. This can’t be undone.',
    isDestructive: true,
    createAction: () => ({ type: 'delete' }),
  },
]
