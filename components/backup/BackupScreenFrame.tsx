import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { ScreenContainer } from '../common/screens/ScreenContainer';
import { ScreenHeader } from '../common/screens/ScreenHeader';

interface BackupScreenFrameProps extends PropsWithChildren {
  flow: 'export' | 'import';
  /** Spoken by a screen reader, which does not notice one step replacing another. */
  announcement?: string;
  footer?: ReactNode;
}

/** One step of the export or import screen. */
export function BackupScreenFrame({
  flow,
  announcement,
  footer,
  children,
}: BackupScreenFrameProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(announcement);
  return (
    <ScreenContainer header={<ScreenHeader title={t(`settings.${flow}Backup`)} />} footer={footer}>
      {children}
    </ScreenContainer>
  );
}
