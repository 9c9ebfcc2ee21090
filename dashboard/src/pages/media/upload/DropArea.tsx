import { Upload } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'
import { useDropzone } from 'react-dropzone'
import styles from './Upload.module.css'
import type { Upload as QueuedUpload } from './uploadQueue'
import { useUploadQueue } from './useUploadQueue'

interface DropAreaProps {
  className?: string
  onUploaded?: QueuedUpload['onUploaded']
  children: (openFileChooser: () => void) => ReactNode
}

/** Uploads what is dropped or chosen. The server judges each file by its content, not its name. */
export function DropArea({ className, onUploaded, children }: DropAreaProps): ReactElement {
  const queue = useUploadQueue()
  const { getRootProps, getInputProps, isDragActive, open } = useDropzone({
    noClick: true,
    noKeyboard: true,
    onDrop: (files) => queue.addFiles(files, onUploaded),
  })
  return (
    <div {...getRootProps({ className })}>
      <input {...getInputProps()} hidden aria-label="Files to upload" />
      {children(open)}
      {isDragActive && (
        <div className={styles.overlay}>
          <div>
            <Upload size={32} />
            Drop to upload
          </div>
        </div>
      )}
    </div>
  )
}
