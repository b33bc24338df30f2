import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

interface SearchToggleButtonProps {
  /** Null while the search field is closed. */
  searchText: string | null;
  onChange: (searchText: string | null) => void;
}

export function SearchToggleButton({ searchText, onChange }: SearchToggleButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOpen = searchText !== null;
  return (
    <IconButton
      icon={isOpen ? 'close' : 'search'}
      label={t(isOpen ? 'common.closeSearch' : 'common.search')}
      onPress={() => onChange(isOpen ? null : '')}
    />
  );
}
