declare module '*.wav' {
  /** Metro's asset ID. */
  const assetId: number
  export default assetId
}
