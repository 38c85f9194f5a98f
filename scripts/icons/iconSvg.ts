import { colors } from '../../src/shared/constants/theme';

// One SVG unit is one LED, and the origin is the top left corner of this bitmap.
const CHEVRON_ROWS = [
  '.....####..####',
  '....####..####.',
  '...####..####..',
  '..####..####...',
  '.####..####....',
  '####..####.....',
  '.####..####....',
  '..####..####...',
  '...####..####..',
  '....####..####.',
  '.....####..####',
];
const LED_RADIUS = 0.44;

export interface IconStyle {
  /** The width and height of the image, in LEDs. */
  viewSize: number;
  /** In LEDs. */
  cornerRadius: number;
  /** False leaves only the lit LEDs, on a transparent background. */
  hasPanel: boolean;
}

export function createIconSvg({
  viewSize,
  cornerRadius,
  hasPanel,
}: IconStyle): string {
  const left = (CHEVRON_ROWS[0].length - viewSize) / 2;
  const top = (CHEVRON_ROWS.length - viewSize) / 2;
  const bounds = `x="${left}" y="${top}" width="${viewSize}" height="${viewSize}" rx="${cornerRadius}"`;
  const unlitFill = hasPanel ? colors.ledUnlit : 'none';

  const leds: string[] = [];
  for (let y = Math.floor(top); y < top + viewSize; y++) {
    for (let x = Math.floor(left); x < left + viewSize; x++) {
      const fill = CHEVRON_ROWS[y]?.[x] === '#' ? colors.ledLit : unlitFill;
      leds.push(
        `<circle cx="${x + 0.5}" cy="${y + 0.5}" r="${LED_RADIUS}" fill="${fill}"/>`,
      );
    }
  }

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${left} ${top} ${viewSize} ${viewSize}">
    <clipPath id="panel"><rect ${bounds}/></clipPath>
    <rect ${bounds} fill="${hasPanel ? colors.ledPanel : 'none'}"/>
    <g clip-path="url(#panel)">${leds.join('')}</g>
  </svg>`;
}
