/** SVG geometry of the mark: a screen crossed by a beam. */
export const logoGeometry = {
  viewBox: '0 0 26 26',
  strokeWidth: 2.2,
  /** Stroked with round caps and joins, not filled. */
  outlinePath: 'M6 3h14a4 4 0 0 1 4 4v8a4 4 0 0 1-4 4H6a4 4 0 0 1-4-4V7a4 4 0 0 1 4-4zM9 23h8',
  /** Filled. */
  beamPath: 'M12.6 3H20l-6.6 16H6z',
} as const
