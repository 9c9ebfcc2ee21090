export * from './apiError'
export * from './client'
export * from './retryDelay'
export type { components, operations, paths } from './schema'
