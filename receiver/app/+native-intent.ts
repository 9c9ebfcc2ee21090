/** Ignores deep links: an unknown one would unmount the root layout, and the alert overlay with it. */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null
}
