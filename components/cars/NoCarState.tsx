import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/constants/icons';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/screens/EmptyState';

interface NoCarStateProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The empty state of a screen that needs a car first. */
export function NoCarState(props: NoCarStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState {...props}>
      <ActionButton label={t('cars.addOne')} onPress={() => navigation.navigate('CarEditor', {})} />
    </EmptyState>
  );
}
