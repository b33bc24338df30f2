import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useCarProfiles } from '@/hooks/useCars';
import { useColors } from '@/hooks/useColors';
import { useCsvExport } from '@/hooks/useCsvExport';
import type { SelectOption } from '@/utils/selectOption';
import { ListRow } from '../common/ListRow';
import { OptionPicker } from '../common/OptionPicker';

export function CsvExportRow(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { data: profiles = [] } = useCarProfiles();
  const { isExporting, exportCsv } = useCsvExport();
  const rowProps = { icon: 'grid', tint: 'green', title: t('csvExport.title') } as const;
  const options: SelectOption<string | null>[] = [
    { value: null, label: t('csvExport.allCars'), icon: 'albums' },
    ...profiles.map(({ car }) => ({ value: car.id, label: car.name, icon: 'car-sport' as const })),
  ];

  if (isExporting) {
    const spinner = <ActivityIndicator aria-hidden color={colors.onSurfaceVariant} />;
    return <ListRow {...rowProps} subtitle={t('csvExport.preparing')} accessory={spinner} />;
  }
  return (
    <OptionPicker title={rowProps.title} options={options} onSelect={exportCsv}>
      {(openSheet) => (
        <ListRow
          {...rowProps}
          subtitle={t('csvExport.detail')}
          onPress={profiles.length > 1 ? openSheet : () => exportCsv(null)}
        />
      )}
    </OptionPicker>
  );
}
