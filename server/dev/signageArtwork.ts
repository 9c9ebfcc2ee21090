const WIDTH = 1920
const HEIGHT = 1080
const GOLDEN_RATIO = 1.618_034

function repeatShape(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('')
}

/** A repeatable, evenly scattered value in [0, 1). */
function getPseudorandomValue(index: number, seed: number): number {
  return (index * index * 0.137 * seed + index * GOLDEN_RATIO + seed / 7) % 1
}

function createSvg(topColor: string, bottomColor: string, ...shapes: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="backdrop" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#backdrop)"/>${shapes.join('')}</svg>`
}

function drawCircle(x: number, y: number, radius: number, color: string, opacity = 1): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}" opacity="${opacity}"/>`
}

function drawRidge(baseY: number, amplitude: number, phase: number, color: string): string {
  const outline = repeatShape(97, (index) => {
    const wave = Math.sin(index / 13 + phase) + 0.45 * Math.sin(index / 5.3 + phase * 2)
    return `L${index * 20},${baseY + amplitude * wave}`
  })
  return `<path d="M0,${HEIGHT}${outline}V${HEIGHT}Z" fill="${color}"/>`
}

function drawPine(x: number, baseY: number, height: number, color: string): string {
  return repeatShape(3, (tier) => {
    const halfWidth = height * (0.27 - tier * 0.06)
    const y = baseY - height * tier * 0.25
    return `<path d="M${x - halfWidth},${y}h${halfWidth * 2}L${x},${y - height * 0.5}Z" fill="${color}"/>`
  })
}

function drawTrail(): string {
  return createSvg(
    '#f9e7c4',
    '#ee9f6c',
    drawCircle(1080, 430, 300, '#fff4dc', 0.35),
    drawCircle(1080, 430, 190, '#fff4dc'),
    drawRidge(560, 70, 0.6, '#dfa07c'),
    drawRidge(670, 60, 2.9, '#9c9a78'),
    drawRidge(790, 50, 5.1, '#5d8168'),
    repeatShape(14, (i) =>
      drawPine(60 + i * 140, 960, 150 + getPseudorandomValue(i, 3) * 130, '#3c634f'),
    ),
    drawRidge(920, 26, 1.4, '#2f5244'),
    repeatShape(4, (i) => drawPine(110 + i * 130, 1090, 520 - i * 80, '#1c372c')),
    repeatShape(3, (i) => drawPine(1830 - i * 140, 1090, 480 - i * 90, '#1c372c')),
  )
}

function drawNightSky(): string {
  return createSvg(
    '#101b3a',
    '#3f5b8f',
    repeatShape(150, (i) =>
      drawCircle(
        getPseudorandomValue(i, 2) * WIDTH,
        getPseudorandomValue(i, 5) * 800,
        1.5 + (i % 4),
        '#fff4dc',
        0.8,
      ),
    ),
    drawCircle(1330, 330, 230, '#fff4dc', 0.1),
    drawCircle(1330, 330, 140, '#f9e7c4'),
    drawCircle(1290, 290, 28, '#e7cfa6'),
    drawCircle(1380, 380, 38, '#e7cfa6'),
    drawRidge(800, 60, 4.2, '#22345e'),
    '<path d="M500,980V790a170,170 0 0 1 340,0V980Z" fill="#0c1530"/>',
    '<path d="M690,700l130,-140l36,34l-130,140Z" fill="#0c1530"/>',
    '<rect x="640" y="830" width="60" height="110" rx="30" fill="#f4cd7c"/>',
    drawRidge(940, 24, 2.2, '#0c1530'),
  )
}

function drawBookshelf(): string {
  const colors = ['#2f5244', '#d9784f', '#e7b75f', '#7d9c86', '#34507c', '#b5483a', '#e7cfa6']
  const drawShelf = (shelfY: number, seed: number) =>
    repeatShape(19, (index) => {
      const height = 240 + getPseudorandomValue(index, seed) * 140
      const x = 105 + index * 90
      const top = shelfY - height
      return `<rect x="${x}" y="${top}" width="82" height="${height}" rx="8" fill="${colors[(index * seed + seed) % colors.length]}"/>
        <path d="M${x},${top + 44}h82M${x},${shelfY - 40}h82" stroke="#fff9f1" stroke-width="${6 + (index % 3) * 7}" opacity="0.7"/>`
    }) + `<rect x="60" y="${shelfY}" width="1800" height="30" rx="15" fill="#8a5a3b"/>`
  return createSvg('#fff4e0', '#f3dfbd', drawShelf(480, 3), drawShelf(970, 5))
}

function drawCourt(): string {
  const drawEnd = (transform: string) => `<g transform="${transform}">
    <rect x="120" y="400" width="350" height="280" fill="#2f5244"/>
    <path d="M470,400a140,140 0 0 1 0,280M120,170h170a370,370 0 0 1 0,740h-170"/>
    <circle cx="200" cy="540" r="26"/></g>`
  return createSvg(
    '#e5ad69',
    '#d58e4c',
    repeatShape(
      12,
      (i) => `<rect y="${i * 90}" width="100%" height="45" fill="#fff" opacity="0.07"/>`,
    ),
    `<g fill="none" stroke="#fff9f1" stroke-width="10">
      <path d="M120,100h1680v880h-1680ZM960,100v880"/>
      ${drawEnd('scale(1)')}${drawEnd('rotate(180 960 540)')}</g>`,
    drawCircle(985, 570, 210, '#5a2d12', 0.25),
    drawCircle(960, 540, 210, '#d9622b'),
    `<path transform="rotate(24 960 540)" fill="none" stroke="#3b1d0d" stroke-width="9"
      d="M750,540h420M960,330v420M812,392q130,148 0,296M1108,392q-130,148 0,296"/>`,
  )
}

function drawCitrus(): string {
  const colors = ['#f09a3e', '#f4cd55', '#e4674a', '#a9c25d']
  const drawSlice = (index: number) => {
    const [column, row] = [index % 6, Math.floor(index / 6)]
    const radius = 130 + getPseudorandomValue(index, 4) * 50
    const color = colors[(column + row * 2) % colors.length] ?? ''
    const spoke = `M0,${-radius * 0.86}V${radius * 0.86}`
    return `<g transform="translate(${column * 390 + (row % 2) * 195 - 40} ${row * 340 + 30}) rotate(${index * 23})">
      ${drawCircle(0, 0, radius, color)}${drawCircle(0, 0, radius * 0.9, '#fff4dc')}
      ${drawCircle(0, 0, radius * 0.82, color)}
      ${repeatShape(5, (i) => `<path transform="rotate(${i * 36})" d="${spoke}" stroke="#fff4dc" stroke-width="9"/>`)}</g>`
  }
  return createSvg('#2f5244', '#233f34', repeatShape(24, drawSlice))
}

function drawPiano(): string {
  const hasSharp = (index: number) => ![2, 6].includes(index % 7)
  return createSvg(
    '#7c2f36',
    '#3d1a2b',
    repeatShape(5, (i) => drawCircle(1380, 300, 620 - i * 115, '#f4cd7c', 0.07 + i * 0.03)),
    '<g transform="rotate(-12 960 900)">',
    repeatShape(
      18,
      (i) => `<rect x="${i * 130 - 200}" y="640" width="122" height="720" rx="12" fill="#fff4e0"/>`,
    ),
    repeatShape(17, (i) =>
      hasSharp(i)
        ? `<rect x="${i * 130 - 112}" y="630" width="76" height="300" rx="10" fill="#25231f"/>`
        : '',
    ),
    '<rect x="-300" y="600" width="2600" height="48" fill="#25231f"/></g>',
  )
}

function drawCampus(): string {
  const drawWindow = (index: number) =>
    index % 9 === 4
      ? ''
      : `<rect x="${437 + (index % 9) * 122}" y="${590 + Math.floor(index / 9) * 140}" width="70" height="92" rx="8" fill="#fff4dc"/>`
  const drawTree = (x: number, radius: number) =>
    `<rect x="${x - 12}" y="760" width="24" height="150" fill="#6b4630"/>` +
    drawCircle(x, 790 - radius / 2, radius, '#4f7d5f') +
    drawCircle(x + radius / 2, 810 - radius / 3, radius * 0.65, '#3c634f')
  return createSvg(
    '#a8cfdc',
    '#fdf1da',
    drawCircle(1560, 240, 120, '#fff9f1'),
    '<path d="M220,260h300M330,200h260M1230,380h220" stroke="#fff" stroke-width="64" stroke-linecap="round" opacity="0.7"/>',
    drawRidge(740, 40, 3.4, '#a9c4a0'),
    '<path d="M390,900V540h440V400h260v140h440V900Z" fill="#c56b4a"/>',
    '<path d="M350,545l70,-90h410v90ZM1570,545l-70,-90h-410v90ZM795,405l165,-160l165,160Z" fill="#2f5244"/>',
    repeatShape(18, drawWindow),
    drawCircle(960, 500, 62, '#fff9f1'),
    '<path d="M960,460v40l28,18" fill="none" stroke="#25231f" stroke-width="9" stroke-linecap="round"/>',
    '<path d="M895,900V750a65,65 0 0 1 130,0V900Z" fill="#2f5244"/>',
    drawTree(200, 135),
    drawTree(1700, 120),
    '<rect y="895" width="100%" height="190" fill="#7da377"/>',
    '<path d="M895,895h130l150,190h-430Z" fill="#f3dfbd"/>',
  )
}

/** SVG documents without text, so that they look the same whatever fonts are installed. */
export const SAMPLE_ARTWORK = {
  'Citrus week.jpg': drawCitrus,
  'Winter concert.jpg': drawPiano,
  'Home game.jpg': drawCourt,
  'New on the shelves.jpg': drawBookshelf,
  'Astronomy night.jpg': drawNightSky,
  'Spring trail walk.jpg': drawTrail,
  'Main building.jpg': drawCampus,
}

export type ArtworkName = keyof typeof SAMPLE_ARTWORK
