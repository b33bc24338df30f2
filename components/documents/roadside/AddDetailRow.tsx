import type { ReactNode } from 'react';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { DashedButton } from '../DashedButton';

interface AddDetailRowProps {
  label: string;
  onPress: () => void;
}

/** Takes the position of a detail that is not stored yet. */
export function AddDetailRow({ label, onPress }: AddDetailRowProps): ReactNode {
  return (
    <DashedButton
      label={label}
      className="min-h-12 flex-row gap-2 self-stretch rounded-field px-4 py-2"
      onPress={onPress}
    >
      <Icon name="add" color="accent" />
      <AppText variant="rowTitle" className="shrink">
        {label}
      </AppText>
    </DashedButton>
  );
}
