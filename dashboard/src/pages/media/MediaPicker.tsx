import { Image as ImageIcon } from 'lucide-react'
import { useState, type ReactElement } from 'react'
import { hasErrorStatus } from '../../api'
import { Button, ChoiceGroup, Row, SecondaryText, type FieldProps } from '../../components'
import styles from './Media.module.css'
import { useMediaEntry, type MediaAsset } from './mediaApi'
import { MediaLibraryDialog } from './MediaLibraryDialog'
import { MediaThumbnail } from './MediaThumbnail'

interface MediaPickerProps extends FieldProps {
  /** The default is `image`. */
  kind?: MediaAsset['kind']
  /** Hides the button that clears the value. */
  isRequired?: boolean
  value: string | null
  onChange: (mediaId: string | null, asset?: MediaAsset) => void
}

function ChosenFile({ mediaId }: { mediaId: string }): ReactElement {
  const { data: entry, error } = useMediaEntry(mediaId)
  const isDeleted = hasErrorStatus(error, 404)
  return (
    <>
      <span className={styles.chosenPicture}>
        {entry && !isDeleted ? <MediaThumbnail asset={entry} backdrop="library" /> : <ImageIcon />}
      </span>
      <strong className={styles.chosenName} dir="auto">
        {isDeleted ? 'This file was deleted' : entry?.fileName}
      </strong>
    </>
  )
}

/** A form field whose value is one file of the library. */
export function MediaPicker({
  kind = 'image',
  isRequired,
  value,
  onChange,
  ...fieldProps
}: MediaPickerProps): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false)
  return (
    <ChoiceGroup {...fieldProps}>
      <Row className={styles.picker}>
        {value ? (
          <ChosenFile mediaId={value} />
        ) : (
          <>
            <span className={styles.chosenPicture}>
              <ImageIcon />
            </span>
            <SecondaryText className={styles.chosenName}>No {kind} chosen</SecondaryText>
          </>
        )}
        <Button size="small" onClick={() => setIsChoosing(true)}>
          {value ? 'Change' : `Choose ${kind}`}
        </Button>
        {value && !isRequired && (
          <Button size="small" variant="ghost" onClick={() => onChange(null)}>
            Remove
          </Button>
        )}
      </Row>
      {isChoosing && (
        <MediaLibraryDialog
          title={kind === 'image' ? 'Choose an image' : 'Choose a video'}
          kind={kind}
          maxCount={1}
          onChoose={([asset]) => onChange(asset?.id ?? null, asset)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </ChoiceGroup>
  )
}
