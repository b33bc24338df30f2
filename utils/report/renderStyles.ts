import { FIXED_COLORS, THEME_COLORS } from '@/constants/tokens';
import type { PageLayout } from '@/domain/report/pageLayout';

/** Widths are fluid, because iOS and Android scale a CSS pixel differently on paper. */
export function renderStyles({ width, height, margin }: PageLayout): string {
  const { surface, surfaceMuted, borderStrong, onSurface, onSurfaceVariant, onHeaderVariant } =
    THEME_COLORS.light;
  const { accent } = FIXED_COLORS;
  return `<style>
    @page {
      size: ${width}pt ${height}pt;
      margin: ${margin}pt;
      @bottom-right { content: counter(page) ' / ' counter(pages); color: ${onSurfaceVariant}; font: 11px sans-serif; }
    }
    * { box-sizing: border-box; margin: 0; min-width: 0; }
    html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
    body { color: ${onSurface}; font: 13px/1.35 -apple-system, Roboto, Inter, Arial, sans-serif; overflow-wrap: anywhere; }
    header { display: flex; align-items: center; gap: 20px; padding: 22px 26px; border-radius: 22px; background: ${accent}; }
    header > div { flex: 1; }
    header > svg { flex: none; width: 204px; height: 88px; }
    header > img { flex: none; width: 184px; height: 104px; border-radius: 14px; object-fit: cover; }
    header .overline { color: ${onHeaderVariant}; }
    h1 { margin: 2px 0 8px; font-size: 34px; line-height: 1.1; }
    h1.long { font-size: 22px; }
    h1, .figure { font-style: italic; font-weight: 900; letter-spacing: -0.025em; }
    h2, .overline { font-weight: 800; letter-spacing: 0.09em; text-transform: uppercase; }
    h2 { display: flex; align-items: center; gap: 10px; padding: 22px 0 10px; font-size: 14px; }
    h2::before { content: ''; width: 7px; height: 18px; border-radius: 4px; background: ${accent}; }
    h3 { font-size: 13px; }
    .overline { color: ${onSurfaceVariant}; font-size: 11px; }
    .muted { color: ${onSurfaceVariant}; }
    .identifiers { display: flex; flex-wrap: wrap; align-items: center; gap: 6px 12px; font-weight: 700; }
    .plate { padding: 1px 8px; border: 1.5px solid; border-radius: 6px; background: ${surface}; font-weight: 900; letter-spacing: 0.06em; }
    .figures { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 10px 20px; padding-top: 22px; }
    .figure { padding-right: 2px; font-size: 24px; }
    .block { break-inside: avoid; page-break-inside: avoid; }
    .row { display: flex; gap: 16px; padding: 8px 0; border-top: 0.5px solid ${borderStrong}; }
    .date { flex: none; width: 92px; }
    .reading, .price, .receipt { flex: none; min-width: 88px; text-align: right; }
    .reading, .value { font-weight: 700; }
    .receipt { width: 104px; color: ${onSurfaceVariant}; }
    .description { flex: 1; }
    .grid { display: flex; gap: 12px; padding-bottom: 12px; }
    .columns-2 > * { width: calc((100% - 12px) / 2); }
    .columns-3 > * { width: calc((100% - 24px) / 3); }
    .tile { padding: 11px 14px; border-radius: 14px; background: ${surfaceMuted}; }
    .chart { display: block; width: 100%; height: 150px; }
    .chart text { fill: ${onSurfaceVariant}; font-size: 11px; }
    .chart line { stroke: ${borderStrong}; stroke-width: 0.6; }
    .chart polyline { fill: none; stroke: ${onSurface}; stroke-width: 2; stroke-linejoin: round; }
    .chart circle { fill: ${accent}; stroke: ${onSurface}; }
    .chart.dense circle { stroke: none; }
    .frame { display: flex; align-items: center; justify-content: center; height: 244px; padding: 8px; border-radius: 14px; background: ${surfaceMuted}; }
    .frame img { max-width: 100%; max-height: 100%; border-radius: 7px; }
    figcaption { padding: 5px 4px 0; font-weight: 700; }
    .appendix { break-before: page; page-break-before: always; }
    .receipts .frame { height: 380px; }
    footer { padding-top: 16px; color: ${onSurfaceVariant}; font-size: 11px; break-before: avoid; }
  </style>`;
}
