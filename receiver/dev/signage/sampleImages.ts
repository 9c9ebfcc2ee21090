function createSvgUri(width: number, height: number, body: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${body}</svg>`
  return `data:image/svg+xml;base64,${btoa(svg)}`
}

/** Drawn pictures that stand in for uploads, by media ID. */
export const SAMPLE_IMAGE_URIS: Record<string, string> = {
  logo: createSvgUri(
    268,
    80,
    `<path d="M8 6h60v38c0 18-16 27-30 32C24 71 8 62 8 44z" fill="#1F3A6E"/>
     <path d="M20 48l18-26 18 26z" fill="#F2B84B"/>
     <text x="82" y="38" font-family="serif" font-size="34" font-weight="bold" fill="#1F3A6E">Example</text>
     <text x="83" y="66" font-family="sans-serif" font-size="21" letter-spacing="3" fill="#1F3A6E">HIGH SCHOOL</text>`,
  ),
  photo: createSvgUri(
    1200,
    900,
    `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8FBFD9"/><stop offset=".7" stop-color="#FBE3B8"/></linearGradient>
     <rect width="1200" height="900" fill="url(#sky)"/>
     <circle cx="760" cy="330" r="90" fill="#FFF6DC"/>
     <path d="M0 560l260-220 200 170 140-110 300 230 300-190v460H0z" fill="#7C9BA0"/>
     <path d="M0 640q300-150 600-30t600-40v330H0z" fill="#4F8062"/>
     <path d="M0 780q380-170 720-50t480-30v200H0z" fill="#2F5A44"/>
     <path d="M470 900q190-110 130-205 120 80 90 205z" fill="#E7CFA6"/>`,
  ),
}
