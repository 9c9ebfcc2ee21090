import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import type { IncomingMessage } from 'node:http'
import { request as createRequest, type RequestOptions } from 'node:https'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { SERVER_DIRECTORY } from '../support/paths'
import { waitUntil } from '../support/waitUntil'

export interface TlsProxy {
  url: string
  certificate: string
  send(path: string, options?: RequestOptions, body?: Iterable<Buffer>): Promise<IncomingMessage>
  stop(): Promise<void>
}

/** Runs nginx with the example site, changing only its ports and its certificate's directory. */
export async function startTlsProxy(port: number, upstreamPort: number): Promise<TlsProxy> {
  const directory = mkdtempSync(join(tmpdir(), 'hallbeam-nginx-'))
  const certificateCommand =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost ' +
    '-addext subjectAltName=DNS:localhost -keyout privkey.pem -out fullchain.pem'
  execFileSync('openssl', certificateCommand.split(' '), { cwd: directory, stdio: 'pipe' })
  const certificate = readFileSync(join(directory, 'fullchain.pem'), 'utf8')

  const site = readFileSync(join(SERVER_DIRECTORY, 'deploy/nginx.conf'), 'utf8')
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('127.0.0.1:4000', `127.0.0.1:${upstreamPort}`)
    .replaceAll('/etc/ssl/hallbeam', directory)
  const configPath = join(directory, 'nginx.conf')
  writeFileSync(configPath, `daemon off; pid ${directory}/pid; events {} http {\n${site}\n}`)
  const nginx = spawn('nginx', ['-e', 'stderr', '-c', configPath], { stdio: 'inherit' })

  const url = `https://localhost:${port}`
  const proxy: TlsProxy = {
    url,
    certificate,
    async send(path, options = {}, body = []) {
      const request = createRequest(url + path, { ca: certificate, family: 4, ...options })
      Readable.from(body).pipe(request)
      const [response] = await once(request, 'response')
      return response
    },
    async stop() {
      nginx.kill()
      await once(nginx, 'exit')
      rmSync(directory, { recursive: true })
    },
  }
  await waitUntil(`nginx answers on port ${port}`, async () => {
    if (nginx.exitCode !== null) throw new Error(`nginx exited with status ${nginx.exitCode}`)
    const response = await proxy.send('/health').catch(() => null)
    return response?.resume().statusCode === 200
  })
  return proxy
}
