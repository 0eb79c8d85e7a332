/**
 * SVG layers of the app's artwork: a moon whose reflection on the water forms an audio waveform.
 *
 * The icon is the square from 0 to CANVAS_SIZE. The sky and the sea extend 256 units past it on each
 * side, which an Android launcher reveals when it animates the icon.
 */
const CANVAS_SIZE = 1024;
const CENTER_X = CANVAS_SIZE / 2;
const HORIZON_Y = 640;

const DEFINITIONS = `
  <linearGradient id="sky" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="${HORIZON_Y}">
    <stop stop-color="#11143c"/>
    <stop offset=".4" stop-color="#25287a"/>
    <stop offset=".68" stop-color="#4a3d9c"/>
    <stop offset=".87" stop-color="#8059b0"/>
    <stop offset="1" stop-color="#c07fba"/>
  </linearGradient>
  <linearGradient id="sea" gradientUnits="userSpaceOnUse" x1="0" y1="${HORIZON_Y}" x2="0" y2="${CANVAS_SIZE}">
    <stop stop-color="#3650c8"/>
    <stop offset=".4" stop-color="#1f318c"/>
    <stop offset="1" stop-color="#0e1745"/>
  </linearGradient>
  <radialGradient id="glow">
    <stop stop-color="#ffc9b8" stop-opacity=".55"/>
    <stop offset=".5" stop-color="#f2a7c8" stop-opacity=".18"/>
    <stop offset="1" stop-color="#f2a7c8" stop-opacity="0"/>
  </radialGradient>
  <linearGradient id="moon" x1=".15" y1=".1" x2=".75" y2="1">
    <stop stop-color="#fffdf8"/>
    <stop offset=".5" stop-color="#fdeedd"/>
    <stop offset="1" stop-color="#ffd5b3"/>
  </linearGradient>
  <linearGradient id="reflection" gradientUnits="userSpaceOnUse" x1="0" y1="680" x2="0" y2="920">
    <stop stop-color="#ffe6cf"/>
    <stop offset=".35" stop-color="#ead9ec"/>
    <stop offset=".65" stop-color="#b4c5ff"/>
    <stop offset="1" stop-color="#6c8cf5"/>
  </linearGradient>
  <filter id="halo" x="-50%" y="-50%" width="200%" height="200%" color-interpolation-filters="sRGB">
    <feGaussianBlur stdDeviation="44"/>
  </filter>`;

/** A crescent of radius 212, centered on (520, 350). The stroke rounds its tips. */
function drawCrescent(paint: string): string {
  return `<path d="M497 139A212 212 0 1 0 727 395A173 173 0 0 1 497 139Z"
    fill="${paint}" stroke="${paint}" stroke-width="20" stroke-linejoin="round"/>`;
}

interface WaveformLayout {
  topY: number;
  barHeight: number;
  barPitch: number;
  barWidths: number[];
}

function drawWaveform(paint: string, { topY, barHeight, barPitch, barWidths }: WaveformLayout): string {
  const bars = barWidths.map(
    (width, index) => `<rect x="${CENTER_X - width / 2}" y="${topY + index * barPitch}"
      width="${width}" height="${barHeight}" rx="${barHeight / 2}" fill="${paint}"/>`,
  );
  return bars.join('');
}

const SKY = `
  <rect x="-256" y="-256" width="1536" height="1536" fill="url(#sky)"/>
  <ellipse cx="${CENTER_X}" cy="${HORIZON_Y}" rx="600" ry="110" fill="url(#glow)"/>
  <g fill="#dfe6f5">
    <circle cx="180" cy="236" r="8" opacity=".85"/>
    <circle cx="286" cy="118" r="5" opacity=".5"/>
    <circle cx="116" cy="412" r="5" opacity=".45"/>
    <circle cx="752" cy="164" r="9" opacity=".9"/>
    <circle cx="884" cy="330" r="6" opacity=".6"/>
  </g>`;

const SEA = `
  <rect x="-256" y="${HORIZON_Y}" width="1536" height="640" fill="url(#sea)"/>
  <ellipse cx="${CENTER_X}" cy="740" rx="250" ry="110" fill="#7d96ff" opacity=".26" filter="url(#halo)"/>`;

export const BACKGROUND = SKY + SEA;

export const FOREGROUND = `
  <g filter="url(#halo)" opacity=".5">${drawCrescent('#c9b4ff')}</g>
  ${drawCrescent('url(#moon)')}
  ${drawWaveform('url(#reflection)', { topY: 680, barHeight: 34, barPitch: 66, barWidths: [280, 440, 240, 100] })}`;

/** The moon and a heavier waveform, legible at 24 dp without a background. Centered on the canvas. */
export function drawGlyph(moonPaint: string, waveformPaint: string): string {
  return (
    drawCrescent(moonPaint) +
    drawWaveform(waveformPaint, { topY: 630, barHeight: 56, barPitch: 104, barWidths: [330, 540, 210] })
  );
}

/** Returns an SVG document that shows the central `viewBoxSize` units of `layers`. */
export function createSvg(layers: string[], viewBoxSize: number): string {
  const origin = (CANVAS_SIZE - viewBoxSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}">
    <defs>${DEFINITIONS}</defs>${layers.join('')}</svg>`;
}
