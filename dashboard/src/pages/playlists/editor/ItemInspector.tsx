import { ArrowDown, ArrowUp, Copy, ExternalLink, Trash2 } from 'lucide-react'
import type { Dispatch, ReactElement } from 'react'
import { toast } from 'sonner'
import { IconButton, SecondaryText, Stack, TextField } from '../../../components'
import { formatDuration } from '../../../formatting'
import type { MediaAsset } from '../../media/mediaApi'
import { MediaPicker } from '../../media/MediaPicker'
import { getItemDurationSec, getKindName, parseWebAddress } from '../items'
import { DURATION_RANGE_SEC, LIMITS } from '../limits'
import type { Item } from '../playlistApi'
import { ItemScreen } from '../preview/ItemPreview'
import { TemplateForm } from '../templates/TemplateForm'
import type { Draft, DraftAction, ItemErrors } from './draft'
import styles from './Editor.module.css'

const SECONDS_PER_MINUTE = 60

interface FieldsProps<Kind extends Item['kind'] = Item['kind']> {
  item: Item & { kind: Kind }
  errors: ItemErrors
  onChange: (item: Item, media?: MediaAsset[]) => void
}

function DurationField({ item, errors, onChange }: FieldsProps): ReactElement {
  const { durationSec } = item
  return (
    <TextField
      label="Duration in seconds"
      type="number"
      inputMode="numeric"
      min={DURATION_RANGE_SEC.minimum}
      max={DURATION_RANGE_SEC.maximum}
      value={Number.isNaN(durationSec) ? '' : durationSec}
      hint={durationSec >= SECONDS_PER_MINUTE && formatDuration(durationSec)}
      error={errors.durationSec}
      onChange={(event) => onChange({ ...item, durationSec: event.target.valueAsNumber })}
    />
  )
}

function WebsiteFields({ item, errors, onChange }: FieldsProps<'website'>): ReactElement {
  const url = parseWebAddress(item.url)
  return (
    <>
      <TextField
        label="Web address"
        inputMode="url"
        autoCapitalize="none"
        spellCheck={false}
        autoFocus={item.url === ''}
        placeholder="example.edu/news"
        hint="Use a page that opens without signing in. A display skips a page that doesn’t load."
        error={errors.url}
        value={item.url}
        onChange={(event) => onChange({ ...item, url: event.target.value })}
      />
      {url && (
        <a className={styles.link} href={url.href} target="_blank" rel="noreferrer">
          Check it in a new tab <ExternalLink size={14} />
        </a>
      )}
    </>
  )
}

function MediaFields({ item, errors, onChange }: FieldsProps<'image' | 'video'>): ReactElement {
  return (
    <MediaPicker
      label="File"
      kind={item.kind}
      isRequired
      error={errors.mediaId}
      value={item.mediaId}
      onChange={(_mediaId, asset) => asset && onChange({ ...item, mediaId: asset.id }, [asset])}
    />
  )
}

interface ItemInspectorProps {
  item: Item
  draft: Draft
  dispatch: Dispatch<DraftAction>
  onRemoved: () => void
}

function ItemToolbar({ item, draft, dispatch, onRemoved }: ItemInspectorProps): ReactElement {
  const { items } = draft.content
  const index = items.indexOf(item)
  const moveBy = (offset: number) =>
    dispatch({ type: 'move', itemId: item.id, index: index + offset })

  function duplicateItem(): void {
    dispatch({ type: 'insert', items: [{ ...item, id: crypto.randomUUID() }], index: index + 1 })
  }

  function removeItem(): void {
    dispatch({ type: 'remove', itemId: item.id })
    const restoreItem = () => dispatch({ type: 'insert', items: [item], index })
    // At the top of the screen, because the save bar is at the bottom.
    toast('Item removed', {
      position: 'top-center',
      action: { label: 'Undo', onClick: restoreItem },
    })
    onRemoved()
  }

  return (
    <div className={styles.itemToolbar}>
      <div>
        <h2>{getKindName(item)}</h2>
        <SecondaryText>
          {index + 1} of {items.length}
        </SecondaryText>
      </div>
      <IconButton icon={ArrowUp} label="Move up" size="small" onClick={() => moveBy(-1)} />
      <IconButton icon={ArrowDown} label="Move down" size="small" onClick={() => moveBy(1)} />
      <IconButton
        icon={Copy}
        label="Duplicate item"
        size="small"
        disabled={items.length >= LIMITS.PlaylistInput.items}
        onClick={duplicateItem}
      />
      <IconButton icon={Trash2} label="Remove item" size="small" onClick={removeItem} />
    </div>
  )
}

/** The live preview and the fields of the selected item. */
export function ItemInspector(props: ItemInspectorProps): ReactElement {
  const { item, draft, dispatch } = props
  const fieldsProps = {
    errors: draft.errorsByItemId[item.id] ?? {},
    onChange: (changedItem: Item, media?: MediaAsset[]) =>
      dispatch({ type: 'update', item: changedItem, media }),
  }
  const durationField = <DurationField item={item} {...fieldsProps} />
  const lengthSec = getItemDurationSec(item, draft.mediaById)

  function renderFields(): ReactElement {
    if (item.kind === 'template') {
      return <TemplateForm item={item} {...fieldsProps} durationField={durationField} />
    }
    return (
      <>
        {item.kind === 'website' ? (
          <WebsiteFields item={item} {...fieldsProps} />
        ) : (
          <MediaFields item={item} {...fieldsProps} />
        )}
        {item.kind === 'video' ? (
          <SecondaryText>
            A video plays to its end{lengthSec !== null && `, after ${formatDuration(lengthSec)}`}.
          </SecondaryText>
        ) : (
          <div className={styles.durationField}>{durationField}</div>
        )}
      </>
    )
  }

  return (
    <div>
      {/* In a dialog it takes the first focus, so that a phone does not raise its keyboard. */}
      <div className={styles.stage} tabIndex={-1} data-autofocus>
        <ItemScreen item={item} mediaById={draft.mediaById} />
      </div>
      <div className={styles.fields}>
        <ItemToolbar {...props} />
        <Stack key={item.id}>{renderFields()}</Stack>
      </div>
    </div>
  )
}
