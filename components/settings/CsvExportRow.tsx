import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDialog } from '@/context/DialogProvider';
import { useCarProfiles } from '@/hooks/cars/useCars';
import { useColors } from '@/hooks/useColors';
import { useCsvExport } from '@/hooks/settings/useCsvExport';
import { ListRow } from '../common/rows/ListRow';

const ALL_CARS_VALUE = 'allCars';

export function CsvExportRow(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const showDialog = useDialog();
  const { data: profiles = [] } = useCarProfiles();
  const { isExporting, exportCsv } = useCsvExport();
  const rowProps = { icon: 'grid', tint: 'green', title: t('csvExport.title') } as const;

  // A dialog and not a sheet, because iOS cannot present the share sheet while a sheet is closing.
  async function chooseCar(): Promise<void> {
    const choice = await showDialog({
      icon: rowProps.icon,
      title: rowProps.title,
      message: t('csvExport.chooseCar'),
      actions: [
        { value: ALL_CARS_VALUE, label: t('csvExport.allCars') },
        ...profiles.map(({ car }) => ({ value: car.id, label: car.name })),
      ],
    });
    if (choice !== null) exportCsv(choice === ALL_CARS_VALUE ? null : choice);
  }

  if (isExporting) {
    const spinner = <ActivityIndicator aria-hidden color={colors.onSurfaceVariant} />;
    return <ListRow {...rowProps} subtitle={t('csvExport.preparing')} accessory={spinner} />;
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={t('csvExport.detail')}
      onPress={profiles.length > 1 ? () => void chooseCar() : () => exportCsv(null)}
    />
  );
}
