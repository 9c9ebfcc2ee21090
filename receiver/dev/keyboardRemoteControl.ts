import { createEventEmitter } from '../src/platform/eventEmitter'
import { isDigitKey, type RemoteControl, type RemoteKey } from '../src/platform/remoteControl'
import {
  getFocusedControl,
  moveFocus,
  startFocusRestoration,
  type Direction,
} from './spatialNavigation'

const LONG_PRESS_DURATION_MS = 800
const DIRECTIONS: Record<string, Direction | undefined> = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
}
const HOLDABLE_KEYS: Record<string, { short: RemoteKey; long: RemoteKey } | undefined> = {
  Enter: { short: 'select', long: 'longSelect' },
  Escape: { short: 'back', long: 'longBack' },
}

/** The keyboard as a TV remote: arrows, Enter for OK, Escape for Back, and digits. */
export function createKeyboardRemoteControl(): RemoteControl {
  const keys = createEventEmitter<RemoteKey>()
  let heldKey: { name: string; timerId: number } | null = null

  function handleKeyDown(event: KeyboardEvent): void {
    const control = getFocusedControl()
    const isTyping = control instanceof HTMLInputElement
    const direction = DIRECTIONS[event.key]
    const holdable = HOLDABLE_KEYS[event.key]
    if (direction) {
      if (isTyping && (direction === 'left' || direction === 'right')) return
      event.preventDefault()
      keys.emit(direction)
      moveFocus(direction)
    } else if (isDigitKey(event.key)) {
      if (!isTyping) keys.emit(event.key)
    } else if (holdable && event.repeat) {
      // A held OK must not press the control that its long press brought into focus.
      event.preventDefault()
      event.stopPropagation()
    } else if (holdable && !(control && event.key === 'Enter')) {
      const timerId = window.setTimeout(() => {
        heldKey = null
        keys.emit(holdable.long)
      }, LONG_PRESS_DURATION_MS)
      heldKey = { name: event.key, timerId }
    }
  }

  function handleKeyUp(event: KeyboardEvent): void {
    const holdable = HOLDABLE_KEYS[event.key]
    if (!holdable || heldKey?.name !== event.key) return
    clearTimeout(heldKey.timerId)
    heldKey = null
    keys.emit(holdable.short)
  }

  addEventListener('keydown', handleKeyDown, { capture: true })
  addEventListener('keyup', handleKeyUp, { capture: true })
  startFocusRestoration()
  return { onKey: keys.subscribe }
}
