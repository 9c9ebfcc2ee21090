/** From the bridge to the preview. */
export type BridgeEvent =
  | { type: 'listening'; address: string; port: number }
  | { type: 'connection'; connectionId: number; remoteAddress: string }
  | { type: 'data'; connectionId: number; base64: string }
  | { type: 'close'; connectionId: number }

/** From the preview to the bridge. */
export type BridgeCommand =
  { type: 'end'; connectionId: number; text: string } | { type: 'destroy'; connectionId: number }
