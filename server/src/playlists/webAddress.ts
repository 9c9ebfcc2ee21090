import { z } from 'zod'

// A colon followed by a digit starts a port ("intranet:8080"), not the rest of a scheme.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i

/** Returns `address` as an absolute HTTP(S) URL, with https as the default scheme, or null. */
export function normalizeWebAddress(address: string): string | null {
  const url = URL.parse(SCHEME_PATTERN.test(address) ? address : `https://${address}`)
  return url?.protocol === 'https:' || url?.protocol === 'http:' ? url.href : null
}

/** `maxLength` applies after normalization too, because percent-encoding lengthens an address. */
export function createWebAddressSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite((address) => normalizeWebAddress(address) ?? address)
    .max(maxLength, `Use an address of at most ${maxLength} characters.`)
    .refine(
      (address) => normalizeWebAddress(address) !== null,
      'Enter a web address, such as example.edu/news.',
    )
}
