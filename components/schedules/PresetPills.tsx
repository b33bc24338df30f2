import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Car } from '@/domain/cars/car';
import { listAvailablePresets } from '@/domain/schedules/jobPresets';
import type { JobPresetKey, ServiceJob } from '@/domain/schedules/serviceJob';
import { formatJobTitle } from '@/utils/schedules/jobNames';
import { Pill } from '../common/Pill';
import { PillRow } from '../common/PillRow';

interface PresetPillsProps extends PropsWithChildren {
  car: Car;
  carJobs: ServiceJob[];
  onSelect: (presetKey: JobPresetKey) => void;
}

/** The presets that the car does not have yet. The children follow them in the same row. */
export function PresetPills({ car, carJobs, onSelect, children }: PresetPillsProps): ReactNode {
  const { t } = useTranslation();
  const usedKeys = carJobs.map(({ jobKey }) => jobKey);
  return (
    <PillRow>
      {listAvailablePresets(car, usedKeys).map((presetKey) => (
        <Pill
          key={presetKey}
          icon="add"
          label={formatJobTitle([presetKey], t)}
          onPress={() => onSelect(presetKey)}
        />
      ))}
      {children}
    </PillRow>
  );
}
