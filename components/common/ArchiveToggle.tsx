import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ArchiveToggleProps {
  label: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

/** Expands and collapses the archived records at the end of a list. */
export function ArchiveToggle({ label, isExpanded, onChange }: ArchiveToggleProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      className="min-h-11 flex-row items-center gap-3 px-2 active:opacity-60"
      onPress={() => onChange(!isExpanded)}
    >
      <Icon name="archive-outline" color="onSurfaceVariant" />
      <AppText variant="rowTitle" color="onSurfaceVariant" className="flex-1">
        {label}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="onSurfaceVariant" />
    </Pressable>
  );
}
