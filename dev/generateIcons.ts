// Draws the images in assets/ and the preview's favicon. Run with `npx tsx dev/generateIcons.ts`.
import path from 'node:path';
import { chromium } from '@playwright/test';
import { buildArcPath, buildTickPath, getArcLength } from '@/components/allowance/gaugeGeometry';
import { FIXED_COLORS } from '@/constants/tokens';
import { findChromiumPath } from './automation/chromium';

const RADIUS = 35;
const USED_RATIO = 0.5;
const EARNED_RATIO = 0.76;

function drawArc(ratio: number, color: string, lineCap = 'round'): string {
  const length = getArcLength(RADIUS);
  return `<path d="${buildArcPath(RADIUS)}" stroke="${color}" stroke-width="12"
    stroke-linecap="${lineCap}" stroke-dasharray="${length * ratio} ${length}"/>`;
}

function drawTick(width: number): string {
  return `<path d="${buildTickPath([EARNED_RATIO], RADIUS - 10, RADIUS + 10)}" stroke="white"
    stroke-width="${width}" stroke-linecap="round"/>`;
}

/** The arc is open at the bottom, so it is moved down to centre its bounding box. */
function drawMark(shapes: string[], scale: number): string {
  return `<g fill="none" transform="scale(${scale}) translate(0 8)">${shapes.join('')}</g>`;
}

function drawTile(cornerRadius: number): string {
  return `<linearGradient id="slate" x2="1" y2="1">
      <stop stop-color="${FIXED_COLORS.gradientStart}"/>
      <stop stop-color="${FIXED_COLORS.gradientEnd}" offset="1"/>
    </linearGradient>
    <rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="url(#slate)"/>`;
}

const COLOR_SHAPES = [
  drawArc(1, FIXED_COLORS.gradientLine),
  drawArc(EARNED_RATIO, FIXED_COLORS.ahead, 'butt'),
  drawArc(USED_RATIO, FIXED_COLORS.accent),
  drawTick(3),
];
const WHITE_SHAPES = [
  drawArc(1, 'rgb(255 255 255 / 45%)'),
  drawArc(USED_RATIO, 'white'),
  drawTick(5),
];

// An adaptive icon's safe zone is a circle of 61% of its width.
const ICONS = [
  { filePath: 'assets/icon.png', sizePx: 1024, content: drawTile(0) + drawMark(COLOR_SHAPES, 0.8) },
  {
    filePath: 'assets/splash-icon.png',
    sizePx: 512,
    content: drawTile(24) + drawMark(COLOR_SHAPES, 0.78),
  },
  { filePath: 'assets/adaptive-icon.png', sizePx: 1024, content: drawMark(COLOR_SHAPES, 0.54) },
  { filePath: 'assets/monochrome-icon.png', sizePx: 1024, content: drawMark(WHITE_SHAPES, 0.54) },
  { filePath: 'assets/notification-icon.png', sizePx: 96, content: drawMark(WHITE_SHAPES, 1.08) },
  {
    filePath: 'dev/public/favicon.ico',
    sizePx: 48,
    content: drawTile(24) + drawMark(COLOR_SHAPES, 0.9),
  },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage();
  for (const { filePath, sizePx, content } of ICONS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">${content}</svg>`,
    );
    const outputPath = path.join(__dirname, '..', filePath);
    await page.screenshot({ path: outputPath, type: 'png', omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
