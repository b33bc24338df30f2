import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { FormScreen } from '../common/screens/FormScreen';
import { ScreenHeader } from '../common/screens/ScreenHeader';

interface StepFrameProps extends PropsWithChildren {
  /** Spoken when the step appears, because a change of step is no navigation event. */
  announcement?: string;
  footer: ReactNode;
}

export function StepFrame({ announcement, footer, children }: StepFrameProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(announcement);
  return (
    <FormScreen header={<ScreenHeader title={t('historyImport.title')} />} footer={footer}>
      {children}
    </FormScreen>
  );
}
