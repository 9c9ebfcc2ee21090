export type Direction = 'up' | 'down' | 'left' | 'right'

const CONTROL_SELECTOR = 'button:not([tabindex="-1"]), input'
/** Like Android's FocusFinder, prefer a control in line with the focused one over a nearer one. */
const CROSS_AXIS_WEIGHT = 4

function listControls(): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)].filter((control) =>
    control.checkVisibility(),
  )
}

export function getFocusedControl(): Element | null {
  return document.activeElement?.matches(CONTROL_SELECTOR) ? document.activeElement : null
}

function measureDistance(from: DOMRect, to: DOMRect, direction: Direction): number {
  const gap = {
    up: from.top - to.bottom,
    down: to.top - from.bottom,
    left: from.left - to.right,
    right: to.left - from.right,
  }[direction]
  if (gap < -1) return Infinity
  const isVertical = direction === 'up' || direction === 'down'
  const crossAxisOffset = isVertical ? to.left - from.left : to.top - from.top
  return gap + CROSS_AXIS_WEIGHT * Math.abs(crossAxisOffset)
}

export function moveFocus(direction: Direction): void {
  const origin = getFocusedControl()?.getBoundingClientRect()
  if (!origin) return
  const [nearest] = listControls()
    .map((control) => ({
      control,
      distance: measureDistance(origin, control.getBoundingClientRect(), direction),
    }))
    .filter(({ distance }) => Number.isFinite(distance))
    .sort((first, second) => first.distance - second.distance)
  nearest?.control.focus()
}

/** Stands in for `hasTVPreferredFocus`, which the app sets on the first control of each group. */
export function startFocusRestoration(): void {
  const restoreFocus = (): void => {
    if (getFocusedControl()) return
    if (document.activeElement instanceof HTMLButtonElement) document.activeElement.blur()
    listControls()[0]?.focus()
  }
  // The next frame follows React's commit of the state that enables a control.
  const scheduleRestoration = (): void => void requestAnimationFrame(restoreFocus)
  new MutationObserver(scheduleRestoration).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['tabindex', 'aria-hidden'],
  })
  document.addEventListener('focusout', scheduleRestoration)
  // A TV draws no focus outline of its own.
  document.head.insertAdjacentHTML('beforeend', '<style>:focus-visible { outline: none }</style>')
}
