import { truncateText } from '@/domain/truncateText';
import { joinDetails } from '@/utils/text';

const MAX_DISPLAY_LENGTH = 40;

/** Returns a cell of any length as one short line. */
export function abbreviateCell(text: string): string {
  const shortText =
    text.length > MAX_DISPLAY_LENGTH ? `${truncateText(text, MAX_DISPLAY_LENGTH)}…` : text;
  return shortText.replace(/\s+/g, ' ');
}

export function abbreviateSamples(texts: string[]): string {
  return abbreviateCell(joinDetails(...texts));
}
