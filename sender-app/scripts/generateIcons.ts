// Usage: npx tsx sender-app/scripts/generateIcons.ts
// Draws the files in assets/ from the theme's logo.
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { darkColors, lightColors, logoGeometry } from '@hallbeam/theme'
import sharp from 'sharp'

const ASSET_DIRECTORY = join(__dirname, '../assets')
const ICON_SIZE_PX = 1024
const { viewBox, outlinePath, beamPath, strokeWidth } = logoGeometry

/** `markFraction` is the mark's share of the icon's width. */
const ICONS = [
  { name: 'icon', markFraction: 0.62, color: darkColors.accent, background: lightColors.accent },
  // Launchers mask everything outside the central 61%.
  { name: 'adaptive-icon', markFraction: 0.44, color: darkColors.accent },
  { name: 'splash-light', markFraction: 0.6, color: lightColors.accent },
  { name: 'splash-dark', markFraction: 0.6, color: darkColors.accent },
]

function writeIcon({ name, markFraction, color, background }: (typeof ICONS)[number]) {
  const markSize = ICON_SIZE_PX * markFraction
  const offset = (ICON_SIZE_PX - markSize) / 2
  const image = sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}">
      <svg x="${offset}" y="${offset}" width="${markSize}" height="${markSize}" viewBox="${viewBox}">
        <path d="${outlinePath}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round"/>
        <path d="${beamPath}" fill="${color}"/>
      </svg>
    </svg>`),
  )
  // The App Store refuses an icon that has an alpha channel.
  if (background) image.flatten({ background })
  return image.png({ compressionLevel: 9 }).toFile(join(ASSET_DIRECTORY, `${name}.png`))
}

function writeNotificationIcon(): void {
  const [, , width, height] = viewBox.split(' ')
  const drawable = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="${width}" android:viewportHeight="${height}">
  <path android:pathData="${outlinePath}"
      android:strokeColor="#FFFFFF" android:strokeWidth="${strokeWidth}" android:strokeLineCap="round" />
  <path android:pathData="${beamPath}" android:fillColor="#FFFFFF" />
</vector>
`
  writeFileSync(join(ASSET_DIRECTORY, 'ic_notification.xml'), drawable)
}

writeNotificationIcon()
void Promise.all(ICONS.map(writeIcon))
