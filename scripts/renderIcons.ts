// Renders the PNG files in assets/ from assets/mark.svg. Needs rsvg-convert on PATH.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { palettes } from '../src/constants/theme';

interface IconOptions {
  sizePixels: number;
  /** The space around the 48-unit mark, in its units. A negative margin crops it. */
  margin?: number;
  /** The corner radius of the background. Without it the background is transparent. */
  backgroundRadius?: number;
  checkColor?: string;
}

const { brandStart, brandHighlight, onBrand } = palettes.light;
const markSvg = readFileSync('assets/mark.svg', 'utf8');

function renderIcon(fileName: string, options: IconOptions): void {
  const { sizePixels, margin = 0, backgroundRadius, checkColor = brandHighlight } = options;
  const viewBoxSize = 48 + 2 * margin;
  const background =
    backgroundRadius === undefined
      ? ''
      : `<rect width="48" height="48" rx="${backgroundRadius}" fill="${brandStart}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}"
    viewBox="${-margin} ${-margin} ${viewBoxSize} ${viewBoxSize}" color="${checkColor}">${background}${markSvg}</svg>`;
  execFileSync('rsvg-convert', ['--output', `assets/${fileName}`], { input: svg });
}

// iOS rounds the corners itself, and refuses transparency.
renderIcon('icon.png', { sizePixels: 1024, backgroundRadius: 0 });
// Android guarantees only a centred circle of 66/108 of the width.
renderIcon('adaptive-icon.png', { sizePixels: 1024, margin: 14 });
// Android draws a notification icon from its alpha channel alone.
renderIcon('notification-icon.png', { sizePixels: 96, margin: -8, checkColor: onBrand });
renderIcon('splash.png', { sizePixels: 1024, backgroundRadius: 13 });
