import path from 'node:path'
import { fileURLToPath } from 'node:url'
import ipaddr from 'ipaddr.js'
import proxyAddr from 'proxy-addr'
import { z } from 'zod'

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))
const BYTES_PER_MEBIBYTE = 1024 * 1024
const MIN_TURN_SECRET_LENGTH = 16

const listSchema = z.string().transform((text) => text.split(',').map((entry) => entry.trim()))

function createDirectorySchema(defaultDirectory: string) {
  return z
    .string()
    .default(defaultDirectory)
    .transform((directory) => path.resolve(SERVER_DIRECTORY, directory))
}

function isProxyList(entries: string[]): boolean {
  try {
    proxyAddr.compile(entries)
    return !entries.some((entry) => /^\d+$/.test(entry))
  } catch {
    return false
  }
}

const dataDirectorySchema = createDirectorySchema('data')

const environmentSchema = z
  .object({
    PUBLIC_URL: z
      .url({
        protocol: /^https?$/,
        error: 'must be the address of this server, such as https://hallbeam.example.edu',
      })
      .transform((url) => new URL(url))
      .refine((url) => url.href === `${url.origin}/`, 'must have no path, query or credentials'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    TRUST_PROXY: listSchema
      .refine(isProxyList, 'must list the addresses or subnets of the reverse proxies')
      .default(['loopback']),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    DATA_DIRECTORY: dataDirectorySchema,
    DASHBOARD_DIRECTORY: createDirectorySchema('../dashboard/dist'),
    SENDER_DIRECTORY: createDirectorySchema('../sender-web/dist'),
    MEDIA_QUOTA_MB: z.coerce.number().int().positive().default(10_240),
    PRIVATE_FEED_NETWORKS: listSchema
      .refine(
        (entries) => entries.every((entry) => ipaddr.isValidCIDR(entry)),
        'must list CIDR ranges, such as 10.20.0.0/16',
      )
      .default([]),
    TURN_URLS: listSchema
      .pipe(z.array(z.string().regex(/^turns?:\S+$/, 'must list turn: or turns: URLs')))
      .optional(),
    TURN_SECRET: z.string().min(MIN_TURN_SECRET_LENGTH).optional(),
    IOS_APP_URL: z.url({ protocol: /^https$/ }).optional(),
    ANDROID_APP_URL: z.url({ protocol: /^https$/ }).optional(),
  })
  .refine((values) => (values.TURN_URLS === undefined) === (values.TURN_SECRET === undefined), {
    path: ['TURN_SECRET'],
    error: 'must be set together with TURN_URLS',
  })
  .transform((values) => ({
    /** An origin, with no trailing slash. */
    publicUrl: values.PUBLIC_URL.origin,
    host: values.HOST,
    port: values.PORT,
    trustedProxies: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
    dataDirectory: values.DATA_DIRECTORY,
    ...getDataPaths(values.DATA_DIRECTORY),
    dashboardDirectory: values.DASHBOARD_DIRECTORY,
    senderDirectory: values.SENDER_DIRECTORY,
    mediaQuotaBytes: values.MEDIA_QUOTA_MB * BYTES_PER_MEBIBYTE,
    privateFeedNetworks: values.PRIVATE_FEED_NETWORKS,
    turn:
      values.TURN_URLS && values.TURN_SECRET
        ? { urls: values.TURN_URLS, secret: values.TURN_SECRET }
        : null,
    iosAppUrl: values.IOS_APP_URL ?? null,
    androidAppUrl: values.ANDROID_APP_URL ?? null,
  }))

export type Settings = z.output<typeof environmentSchema>
export type Environment = Record<string, string | undefined>

export interface DataPaths {
  databasePath: string
  mediaDirectory: string
}

export function getDataPaths(dataDirectory: string): DataPaths {
  return {
    databasePath: path.join(dataDirectory, 'hallbeam.sqlite'),
    mediaDirectory: path.join(dataDirectory, 'media'),
  }
}

/** For the commands that need no setting but DATA_DIRECTORY. */
export function parseDataPaths(environment: Environment): DataPaths {
  return getDataPaths(dataDirectorySchema.parse(environment.DATA_DIRECTORY || undefined))
}

/** Throws an error that names every invalid variable. An empty variable counts as unset. */
export function parseSettings(environment: Environment): Settings {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  )
  if (result.success) return result.data
  const lines = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`)
  throw new Error(['Invalid settings:', ...lines].join('\n'))
}

export function parseProductionSettings(environment: Environment): Settings {
  const settings = parseSettings(environment)
  if (!settings.publicUrl.startsWith('https:')) {
    throw new Error(`Invalid settings:\n  PUBLIC_URL: must use https, got ${settings.publicUrl}`)
  }
  return settings
}
