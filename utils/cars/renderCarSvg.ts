import { CAR_CANVAS, CAR_SHAPES, type CarShape } from '@/constants/carShapes';
import { CAR_COLORS, PAINT_COLORS } from '@/constants/tokens';
import type { CarAppearance } from '@/domain/cars/carPicture';

/** A wheel is drawn at this radius, then scaled. */
const BASE_WHEEL_RADIUS = 17;
const SPOKE_ANGLES = [0, 72, 144, 216, 288];
const ARCH_GAP = 2.5;

function renderStroke(pathData: string, color: string, width: number, opacity = 1): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function renderWheel({ wheelRadius }: CarShape, axleX: number): string {
  const { tyre, tyreEdge, rim, rimRecess } = CAR_COLORS;
  const axleY = CAR_CANVAS.groundY - wheelRadius;
  const spokes = SPOKE_ANGLES.map(
    (angle) => `<path d="M-2.6 -10.8L0 -1L2.6 -10.8" transform="rotate(${angle})"/>`,
  );
  return `<g transform="translate(${axleX} ${axleY}) scale(${wheelRadius / BASE_WHEEL_RADIUS})">
    <circle r="${BASE_WHEEL_RADIUS}" fill="${tyre}" stroke="${tyreEdge}" stroke-width="0.7"/>
    <circle r="11.4" fill="${rimRecess}" stroke="${rim}" stroke-width="1.3"/>
    <g fill="none" stroke="${rim}" stroke-width="1.6">${spokes.join('')}</g>
    <circle r="3.4" fill="${rim}"/>
    <circle r="1.4" fill="${rimRecess}"/>
  </g>`;
}

function renderArch({ wheelRadius, hasArchCladding }: CarShape, axleX: number): string {
  const { highlight, shade, trim } = CAR_COLORS;
  const center = `cx="${axleX}" cy="${CAR_CANVAS.groundY - wheelRadius}"`;
  const radius = wheelRadius + ARCH_GAP;
  const lipFill = hasArchCladding ? `fill="${trim}"` : `fill="${highlight}" fill-opacity="0.16"`;
  return `<circle ${center} r="${radius + 3}" ${lipFill}/>
    <circle ${center} r="${radius}" fill="${shade}"/>`;
}

/** Returns the drawing for both the app and the PDF. `idPrefix` is unique within its document. */
export function renderCarSvg({ bodyStyle, paint }: CarAppearance, idPrefix: string): string {
  const { width, height, groundY } = CAR_CANVAS;
  const { shade, highlight, outline, trim, glassTop, glassBottom } = CAR_COLORS;
  const shape = CAR_SHAPES[bodyStyle];
  const paintColor = PAINT_COLORS[paint];
  return `<svg viewBox="0 0 ${width} ${height}">
    <defs>
      <clipPath id="${idPrefix}-body"><path d="${shape.body}"/></clipPath>
      <linearGradient id="${idPrefix}-light" x1="0" y1="0" x2="0" y2="1">
        <stop offset="0" stop-color="${highlight}" stop-opacity="0.24"/>
        <stop offset="0.52" stop-color="${highlight}" stop-opacity="0.06"/>
        <stop offset="0.58" stop-color="${shade}" stop-opacity="0.02"/>
        <stop offset="1" stop-color="${shade}" stop-opacity="0.22"/>
      </linearGradient>
      <linearGradient id="${idPrefix}-glass" x1="0" y1="0" x2="0" y2="1">
        <stop offset="0" stop-color="${glassTop}"/>
        <stop offset="1" stop-color="${glassBottom}"/>
      </linearGradient>
    </defs>
    <ellipse cx="${width / 2}" cy="${groundY}" rx="116" ry="4" fill="${shade}" fill-opacity="0.1"/>
    <ellipse cx="${width / 2}" cy="${groundY}" rx="100" ry="2.4" fill="${shade}" fill-opacity="0.2"/>
    <path d="${shape.body}" fill="${paintColor}"/>
    <path d="${shape.body}" fill="url(#${idPrefix}-light)"/>
    <g clip-path="url(#${idPrefix}-body)">
      <path d="${shape.doorRecess}" fill="${shade}" fill-opacity="0.1"/>
      ${renderStroke(shape.shoulderLine, highlight, 1, 0.35)}
      ${renderStroke(shape.seams, shade, 0.6, 0.35)}
      <path d="${shape.trim}" fill="${trim}"/>
      ${shape.axleXs.map((axleX) => renderArch(shape, axleX)).join('')}
      <g stroke="${shade}" stroke-opacity="0.55" stroke-width="0.7" stroke-linejoin="round">
        <path d="${shape.headlight}" fill="${CAR_COLORS.headlight}"/>
        <path d="${shape.tailLight}" fill="${CAR_COLORS.tailLight}"/>
      </g>
    </g>
    <path d="${shape.glass}" fill="url(#${idPrefix}-glass)" stroke="${trim}" stroke-width="0.8"
      stroke-linejoin="round"/>
    ${renderStroke(shape.body, outline, 0.8, 0.85)}
    ${renderStroke(shape.bars, outline, 3, 0.6)}
    ${renderStroke(shape.bars, trim, 2.2)}
    ${renderStroke(shape.handles, shade, 2.6, 0.4)}
    ${renderStroke(shape.handles, highlight, 1, 0.5)}
    <path d="M0 1.5Q0 -1 3 -1Q8 -0.5 9.5 3.5Q10 6 7 6H2.5Q0 6 0 3.5Z"
      transform="translate(${shape.mirror.join(' ')})" fill="${paintColor}" stroke="${shade}"
      stroke-opacity="0.45" stroke-width="0.7"/>
    ${shape.axleXs.map((axleX) => renderWheel(shape, axleX)).join('')}
  </svg>`;
}
