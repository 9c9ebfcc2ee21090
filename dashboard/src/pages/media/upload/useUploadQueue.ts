import { useQueryClient, type QueryClient } from '@tanstack/react-query'
import { toast } from 'sonner'
import { useSession } from '../../../session/useSession'
import { MEDIA_QUERY_KEY } from '../mediaApi'
import { uploadFile } from './uploadFile'
import { createUploadQueue, type UploadQueue } from './uploadQueue'

// One toast is updated in place, however many files are uploaded.
const TOAST_ID = 'upload'

// The queues live outside React, so that an upload continues on other pages.
const queuesByUserId = new Map<string, UploadQueue>()

function createUserQueue(queryClient: QueryClient): UploadQueue {
  const queue = createUploadQueue(async (file, options) => {
    try {
      const entry = await uploadFile(file, options)
      void queryClient.invalidateQueries({ queryKey: [MEDIA_QUERY_KEY] })
      toast.success(`Uploaded “${entry.fileName}”`, { id: TOAST_ID })
      return entry
    } catch (error) {
      // A mounted upload list shows the failure itself.
      if (!options.signal.aborted && !queue.hasSubscribers()) {
        toast.error(`“${file.name}” wasn’t uploaded. The Media page says why.`)
      }
      throw error
    }
  })
  window.addEventListener('beforeunload', (event) => {
    if (queue.getUploads().some(({ state }) => state.status !== 'failed')) event.preventDefault()
  })
  return queue
}

export function useUploadQueue(): UploadQueue {
  const { user } = useSession()
  const queryClient = useQueryClient()
  const queue = queuesByUserId.get(user.id) ?? createUserQueue(queryClient)
  queuesByUserId.set(user.id, queue)
  return queue
}
