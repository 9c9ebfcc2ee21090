export * from './useDisplayLookup'
export * from './useNow'
