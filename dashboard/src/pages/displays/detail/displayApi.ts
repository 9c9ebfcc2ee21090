import { api, unwrapResponse, type Schemas } from '../../../api'

export interface DisplayProps {
  display: Schemas['Display']
}

export function sendCommand(
  displayId: string,
  command: Schemas['DisplayCommand'],
): Promise<unknown> {
  const request = { params: { path: { displayId } }, body: { command } }
  return unwrapResponse(api.POST('/admin/displays/{displayId}/commands', request))
}
