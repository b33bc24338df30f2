import { useState, type ReactNode } from 'react';
import { FONT_FAMILIES, RADII } from '@/constants/tokens';
import { isCalendarDate } from '@/domain/calendarDate';
import { useColors } from '@/hooks/useColors';
import type { DatePickerProps } from '@/services/nativeViews';

export function BrowserDatePicker({
  title,
  initialDate,
  minDate,
  maxDate,
  onSelect,
  renderSheet,
}: DatePickerProps): ReactNode {
  const colors = useColors();
  const [date, setDate] = useState(initialDate);
  const [input, setInput] = useState<HTMLInputElement | null>(null);

  function submitDate(): void {
    if (input?.reportValidity() && isCalendarDate(date)) onSelect(date);
  }

  return renderSheet(
    <input
      ref={setInput}
      required
      type="date"
      aria-label={title}
      defaultValue={initialDate}
      min={minDate}
      max={maxDate}
      style={{
        padding: 16,
        border: `1px solid ${colors.border}`,
        borderRadius: RADII.field,
        background: colors.surface,
        color: colors.onSurface,
        colorScheme: 'light dark',
        font: `20px ${FONT_FAMILIES.bold}`,
      }}
      onChange={(event) => setDate(event.target.value)}
    />,
    submitDate,
  );
}
