import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { connect, createServer } from 'node:net'
import { networkInterfaces, tmpdir } from 'node:os'
import { join } from 'node:path'
import { pipeline } from 'node:stream'
import { chromium, type Browser, type LaunchOptions } from '@playwright/test'

/** The address that scripts/run-isolated gives the test's own namespace. Every host can reach it. */
export const HUB_ADDRESS = '192.168.77.1'

export interface NetworkHost {
  /** Launches Chromium on this host. Its `localhost` is the hub; see `exposeOnHub`. */
  launchBrowser(options: LaunchOptions): Promise<Browser>
  /** Drops every packet to and from this host, or stops doing so. */
  setOffline(isOffline: boolean): void
  /** Gives the host another address, as roaming to another Wi-Fi network does. */
  changeAddress(): void
  dispose(): Promise<void>
}

let hostCount = 0

/** Creates a network namespace that is linked to the hub and has no route to any other host. */
export async function createNetworkHost(): Promise<NetworkHost> {
  assertIsolated()
  const subnet = `10.77.${++hostCount}`
  const hubInterface = `hub${process.pid}x${hostCount}`
  // The namespace lasts until this process's standard input closes, so a crash leaves nothing.
  const holder = spawn('unshare', ['--net', 'sh', '-c', 'echo ready && exec cat'])
  await once(holder.stdout, 'data')
  const enterArguments = ['--target', String(holder.pid), '--net']
  const runOnHost = (script: string): void =>
    void execFileSync('nsenter', [...enterArguments, 'sh', '-ec', script])

  execFileSync('sh', [
    '-ec',
    `ip link add ${hubInterface} type veth peer name eth0 netns ${holder.pid}
     ip address add ${subnet}.1/24 dev ${hubInterface}
     ip link set ${hubInterface} up`,
  ])
  runOnHost(`ip address add ${subnet}.2/24 dev eth0
    ip link set lo up
    ip link set eth0 up
    ip route add default via ${subnet}.1
    ip route add unreachable 10.77.0.0/16`)

  const directory = await mkdtemp(join(tmpdir(), 'hallbeam-host-'))
  const browsers: Browser[] = []

  return {
    async launchBrowser({ executablePath, args = [] }) {
      const launcherPath = join(directory, 'chromium')
      const script = `#!/bin/sh\nexec nsenter ${enterArguments.join(' ')} '${executablePath}' "$@"\n`
      await writeFile(launcherPath, script, { mode: 0o755 })
      // The name keeps the pages in a secure context, which screen capture requires.
      const resolverRule = `--host-resolver-rules=MAP localhost ${HUB_ADDRESS}`
      const browser = await chromium.launch({
        executablePath: launcherPath,
        args: [...args, resolverRule],
      })
      browsers.push(browser)
      return browser
    },
    setOffline(isOffline) {
      // Dropping on the hub's side hides the outage from the host's sockets, as bad Wi-Fi does.
      const table = `inet ${hubInterface}`
      const rules = `table ${table} {
        chain input { type filter hook input priority 0; iifname ${hubInterface} drop; }
        chain output { type filter hook output priority 0; oifname ${hubInterface} drop; }
      }`
      execFileSync('nft', [isOffline ? rules : `delete table ${table}`])
    },
    changeAddress: () =>
      runOnHost(`ip address flush dev eth0
        ip address add ${subnet}.3/24 dev eth0
        ip route replace default via ${subnet}.1`),
    async dispose() {
      await Promise.all(browsers.map((browser) => browser.close()))
      execFileSync('ip', ['link', 'delete', hubInterface])
      holder.stdin.end()
      await rm(directory, { recursive: true })
    },
  }
}

/** Makes the loopback site at `url` reachable from the hosts. Returns the function that undoes it. */
export async function exposeOnHub(url: string): Promise<() => void> {
  const port = Number(new URL(url).port)
  const forwarder = createServer((client) => {
    pipeline(client, connect(port, '127.0.0.1'), client, () => client.destroy())
  }).listen(port, HUB_ADDRESS)
  await once(forwarder, 'listening')
  return () => void forwarder.close()
}

export function assertIsolated(): void {
  const addresses = Object.values(networkInterfaces()).flat()
  if (!addresses.some((entry) => entry?.address === HUB_ADDRESS)) {
    throw new Error(`No interface has ${HUB_ADDRESS}: run this test under scripts/run-isolated`)
  }
}
