import type { ReactElement } from 'react'
import { Toaster } from 'sonner'

const TOAST_STYLE = {
  border: 0,
  borderRadius: 'var(--radius-control)',
  background: 'var(--color-text)',
  color: 'var(--color-background-warm)',
  font: '500 14px/1.45 var(--font-body)',
}

export function Toasts(): ReactElement {
  return <Toaster position="bottom-center" toastOptions={{ style: TOAST_STYLE }} />
}
