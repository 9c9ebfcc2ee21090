import { z } from 'zod'

// A colon followed by a digit starts a port ("intranet:8080"), not the rest of a scheme.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i
// After "https://", a path would become a host, and an email address a user name and a host.
const PATH_OR_EMAIL_PATTERN = /^(\/(?!\/)|[^/?#]*@)/

/** Returns `address` as an absolute HTTP(S) URL, with https as the default scheme, or null. */
export function normalizeWebAddress(address: string): string | null {
  const hasScheme = SCHEME_PATTERN.test(address)
  if (!hasScheme && PATH_OR_EMAIL_PATTERN.test(address)) return null
  const url = URL.parse(hasScheme ? address : `https://${address}`)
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
