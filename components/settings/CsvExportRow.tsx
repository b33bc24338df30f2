import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCarProfiles } from '@/hooks/cars/useCars';
import { useCsvExport } from '@/hooks/settings/useCsvExport';
import { listCarOptions } from '../cars/carOptions';
import { OptionPicker } from '../common/overlays/OptionPicker';
import { ListRow } from '../common/rows/ListRow';
import { Spinner } from '../common/Spinner';

export function CsvExportRow(): ReactNode {
  const { t } = useTranslation();
  const { data: profiles = [] } = useCarProfiles();
  const { isExporting, exportCsv } = useCsvExport();
  const rowProps = { icon: 'grid', tint: 'green', title: t('csvExport.title') } as const;
  if (isExporting)
    return <ListRow {...rowProps} subtitle={t('csvExport.preparing')} accessory={<Spinner />} />;

  const cars = profiles.map(({ car }) => car);
  const options = [{ value: null, label: t('csvExport.allCars') }, ...listCarOptions(cars)];
  return (
    <OptionPicker title={rowProps.title} options={options} onSelect={exportCsv}>
      {(openSheet) => (
        <ListRow
          {...rowProps}
          subtitle={t('csvExport.detail')}
          onPress={cars.length > 1 ? openSheet : () => exportCsv(null)}
        />
      )}
    </OptionPicker>
  );
}
