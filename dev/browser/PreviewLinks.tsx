import type { ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { useColors } from '@/hooks/useColors';

interface PreviewLinksProps {
  title: string;
  /** The query parameter that the links set. */
  parameterName: string;
  values: string[];
  parameters: URLSearchParams;
}

/** One link per value. The link of the current value removes the parameter. */
export function PreviewLinks({
  title,
  parameterName,
  values,
  parameters,
}: PreviewLinksProps): ReactNode {
  const colors = useColors();
  return (
    <nav aria-label={title} style={{ display: 'grid', gap: 8 }}>
      <AppText variant="overline" color="onSurfaceVariant">
        {title}
      </AppText>
      <div style={{ display: 'flex', flexWrap: 'wrap', gap: 8 }}>
        {values.map((value) => {
          const isCurrent = parameters.get(parameterName) === value;
          return (
            <a
              key={value}
              href={isCurrent ? '/' : `/?${parameterName}=${value}`}
              aria-current={isCurrent}
              style={{
                display: 'flex',
                padding: '9px 16px',
                textDecoration: 'none',
                borderRadius: 999,
                border: `1px solid ${isCurrent ? colors.primary : colors.borderStrong}`,
                background: isCurrent ? colors.primary : colors.surface,
              }}
            >
              <AppText variant="chip" color={isCurrent ? 'onPrimary' : 'onSurface'}>
                {value}
              </AppText>
            </a>
          );
        })}
      </div>
    </nav>
  );
}
