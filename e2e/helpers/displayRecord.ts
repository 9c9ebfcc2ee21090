import { unwrapResponse, type Schemas } from '@hallbeam/api-client'
import type { AdminSession } from '../support/adminClient'

export interface DisplayRecord {
  read(): Promise<Schemas['Display']>
  update(body: Schemas['DisplayUpdate']): Promise<unknown>
  sendCommand(command: Schemas['DisplayCommand']): Promise<unknown>
  unpair(): Promise<unknown>
  listLogMessages(): Promise<string[]>
}

/** One display as the dashboard sees and manages it. */
export function getDisplayRecord({ client }: AdminSession, displayId: string): DisplayRecord {
  const params = { path: { displayId } }
  return {
    read: () => unwrapResponse(client.GET('/admin/displays/{displayId}', { params })),
    update: (body) => unwrapResponse(client.PATCH('/admin/displays/{displayId}', { params, body })),
    sendCommand: (command) =>
      unwrapResponse(
        client.POST('/admin/displays/{displayId}/commands', { params, body: { command } }),
      ),
    unpair: () => unwrapResponse(client.POST('/admin/displays/{displayId}/unpair', { params })),
    async listLogMessages() {
      const page = await unwrapResponse(client.GET('/admin/displays/{displayId}/logs', { params }))
      return page.items.map(({ message }) => message)
    },
  }
}
