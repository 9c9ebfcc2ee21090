import { toast } from 'sonner'

/** At the top of the screen, because the save bar is at the bottom. */
export function showUndoToast(message: string, undo: () => void): void {
  toast(message, { position: 'top-center', action: { label: 'Undo', onClick: undo } })
}
