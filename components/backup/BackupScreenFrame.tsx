import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { ScreenContainer } from '../common/ScreenContainer';
import { ScreenHeader } from '../common/ScreenHeader';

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
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
  return (
    <ScreenContainer header={<ScreenHeader title={t(`settings.${flow}Backup`)} />} footer={footer}>
      {children}
    </ScreenContainer>
  );
}
