import clsx from 'clsx'
import { CircleAlert, FileUp, RotateCw, X } from 'lucide-react'
import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react'
import { IconButton } from '../../../components'
import { formatFileSize } from '../mediaFormatting'
import styles from './Upload.module.css'
import type { Upload, UploadQueue } from './uploadQueue'
import { useUploadQueue } from './useUploadQueue'

function UploadProgress({ file, sentBytes }: { file: File; sentBytes?: number }): ReactElement {
  const isSent = sentBytes !== undefined && sentBytes >= file.size
  const sendingText = `${formatFileSize(sentBytes ?? 0)} of ${formatFileSize(file.size)}`
  return (
    <div className={styles.progress}>
      <progress
        className={styles.bar}
        aria-label={`Uploading ${file.name}`}
        max={file.size || 1}
        value={sentBytes ?? 0}
      />
      <span>{sentBytes === undefined ? 'Waiting' : isSent ? 'Preparing…' : sendingText}</span>
    </div>
  )
}

function UploadRow({ upload, queue }: { upload: Upload; queue: UploadQueue }): ReactElement {
  const { id, file, state } = upload
  const hasFailed = state.status === 'failed'
  const sentBytes = state.status === 'sending' ? state.sentBytes : undefined
  return (
    <li className={clsx(styles.row, hasFailed && styles.failed)}>
      <span className={styles.icon}>
        {hasFailed ? <CircleAlert size={18} /> : <FileUp size={18} />}
      </span>
      <div className={styles.text}>
        <strong dir="auto">{file.name}</strong>
        {hasFailed ? (
          <p role="alert">{state.message}</p>
        ) : (
          <UploadProgress file={file} sentBytes={sentBytes} />
        )}
      </div>
      {hasFailed && state.canRetry && (
        <IconButton
          icon={RotateCw}
          label={`Retry ${file.name}`}
          size="small"
          onClick={() => queue.retryUpload(id)}
        />
      )}
      <IconButton
        icon={X}
        label={`${hasFailed ? 'Dismiss' : 'Cancel'} ${file.name}`}
        size="small"
        onClick={() => queue.removeUpload(id)}
      />
    </li>
  )
}

/** The uploads in progress and the failed ones. A finished upload appears in the library instead. */
export function UploadList(): ReactNode {
  const queue = useUploadQueue()
  const uploads = useSyncExternalStore(queue.subscribe, queue.getUploads)
  if (uploads.length === 0) return null
  return (
    <ul aria-label="Uploads" className={styles.list}>
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} queue={queue} />
      ))}
    </ul>
  )
}
