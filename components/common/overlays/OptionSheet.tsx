import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeSearchText } from '@/domain/searchText';
import type { SelectOption } from '@/utils/selectOption';
import { AppText } from '../AppText';
import { BottomSheet } from './BottomSheet';
import { Icon } from '../Icon';
import { ListRow } from '../rows/ListRow';
import { RowGroupItem } from '../rows/RowGroupItem';
import { SearchField } from '../forms/SearchField';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;
const SEARCHABLE_LIST_HEIGHT = 560;

export interface OptionSheetProps<Value> {
  title: string;
  options: SelectOption<Value>[];
  /** The selected value. Without it the options are a menu of actions. */
  value?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

function OptionList<Value extends string | number | null>({
  options,
  value,
  onSelect,
  onClose,
}: Omit<OptionSheetProps<Value>, 'title'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const isMenu = value === undefined;
  const query = normalizeSearchText(searchText);
  const matchingOptions = options.filter(({ label, description = '' }) =>
    normalizeSearchText(`${label} ${description}`).includes(query),
  );
  // The selected option of a long list comes first, where it is visible without scrolling.
  if (isSearchable)
    matchingOptions.sort(
      (first, second) => Number(second.value === value) - Number(first.value === value),
    );

  return (
    <>
      {isSearchable ? (
        <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      ) : null}
      <BottomSheetFlatList
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={MAX_OPTIONS_WITHOUT_SEARCH}
        keyboardDismissMode="none"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        style={isSearchable ? { height: SEARCHABLE_LIST_HEIGHT } : undefined}
        ListEmptyComponent={
          <AppText color="onSurfaceVariant" className="py-8 text-center">
            {t('common.noMatches')}
          </AppText>
        }
        renderItem={({ item: option, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === matchingOptions.length - 1}>
            <ListRow
              role={isMenu ? 'button' : 'radio'}
              aria-checked={isMenu ? undefined : option.value === value}
              title={option.label}
              titleColor={option.isDestructive ? 'danger' : 'onSurface'}
              subtitle={option.description}
              icon={option.icon}
              tint={option.isDestructive ? 'red' : (option.tint ?? 'gold')}
              accessory={
                option.value === value ? (
                  <Icon name="checkmark-circle" size={24} color="primary" />
                ) : null
              }
              onPress={() => {
                onClose();
                onSelect(option.value);
              }}
            />
          </RowGroupItem>
        )}
      />
    </>
  );
}

/** A list of options, with a search field when it is long. */
export function OptionSheet<Value extends string | number | null>({
  title,
  ...listProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <BottomSheet title={title} onClose={listProps.onClose}>
      <OptionList {...listProps} />
    </BottomSheet>
  );
}
