// Draws the launcher icon, the splash image and the TV banner from the theme's logo.
import { resolve } from 'node:path'
import { logoGeometry, tvColors } from '@hallbeam/theme'
import sharp, { type Sharp } from 'sharp'

const ASSET_DIRECTORY = resolve(__dirname, '../assets')
const HEADLINE_FONT_PATH =
  require.resolve('@expo-google-fonts/fraunces/400Regular/Fraunces_400Regular.ttf')
const ICON_SIZE = 1024
/** Android's size for an xhdpi banner. */
const BANNER = { width: 320, height: 180 }

function drawMark(x: number, y: number, size: number): string {
  const { viewBox, outlinePath, beamPath, strokeWidth } = logoGeometry
  return `<svg x="${x}" y="${y}" width="${size}" height="${size}" viewBox="${viewBox}">
    <path d="${outlinePath}" fill="none" stroke="${tvColors.accent}" stroke-width="${strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>
    <path d="${beamPath}" fill="${tvColors.accent}"/>
  </svg>`
}

function drawCentredMark(sizeRatio: number): string {
  const offset = (ICON_SIZE * (1 - sizeRatio)) / 2
  return drawMark(offset, offset, ICON_SIZE * sizeRatio)
}

function drawBackground(): string {
  return `<rect width="100%" height="100%" fill="${tvColors.background}"/>
    <ellipse cx="88%" cy="6%" rx="46%" ry="58%" fill="${tvColors.ovalOuter}"/>
    <ellipse cx="96%" cy="-3%" rx="28%" ry="38%" fill="${tvColors.ovalInner}"/>`
}

function renderSvg(width: number, height: number, content: string): Sharp {
  const attributes = `xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"`
  return sharp(Buffer.from(`<svg ${attributes}>${content}</svg>`))
}

const wordmark = {
  text: `<span foreground="${tvColors.text}">Hallbeam</span>`,
  font: 'Fraunces 42',
  fontfile: HEADLINE_FONT_PATH,
  rgba: true,
}

const images = {
  'icon.png': renderSvg(ICON_SIZE, ICON_SIZE, drawBackground() + drawCentredMark(0.6)),
  // Launchers mask an adaptive icon to its middle two thirds.
  'icon-foreground.png': renderSvg(ICON_SIZE, ICON_SIZE, drawCentredMark(0.44)),
  'banner.png': renderSvg(
    BANNER.width,
    BANNER.height,
    drawBackground() + drawMark(34, 66, 50),
  ).composite([{ input: { text: wordmark }, left: 98, top: 74 }]),
}

for (const [fileName, image] of Object.entries(images)) {
  void image.png().toFile(resolve(ASSET_DIRECTORY, fileName))
}
