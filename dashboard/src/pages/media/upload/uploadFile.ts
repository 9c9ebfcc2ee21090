import { ApiError } from '@hallbeam/api-client'
import type { MediaEntry } from '../mediaApi'

export interface UploadOptions {
  signal: AbortSignal
  onProgress: (sentBytes: number) => void
}

/** Uses XMLHttpRequest, because fetch reports no upload progress. It rejects as fetch would. */
export function uploadFile(file: File, { signal, onProgress }: UploadOptions): Promise<MediaEntry> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest()
    request.open('POST', `/admin/media?${new URLSearchParams({ fileName: file.name })}`)
    request.setRequestHeader('Content-Type', 'application/octet-stream')
    request.responseType = 'json'
    request.upload.onprogress = (event) => onProgress(event.loaded)
    request.onload = () => {
      if (request.status === 201) resolve(request.response as MediaEntry)
      else reject(new ApiError(request.status, request.response))
    }
    request.onerror = () => reject(new TypeError('The upload request got no response'))
    request.onabort = () => reject(new DOMException('The upload was aborted', 'AbortError'))
    signal.addEventListener('abort', () => request.abort(), { once: true })
    request.send(file)
  })
}
