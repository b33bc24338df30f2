import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { GradientCard } from '@/components/common/GradientCard';
import { GradientCardHeader } from '@/components/common/GradientCardHeader';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/rows/ListRow';
import { MainFigure } from '@/components/common/MainFigure';
import { RowGroup } from '@/components/common/rows/RowGroup';
import { ScreenContainer } from '@/components/common/screens/ScreenContainer';
import { ScreenHeader } from '@/components/common/screens/ScreenHeader';
import { SectionTitle } from '@/components/common/SectionTitle';
import { useAppContext } from '@/context/AppContextProvider';
import { useFeedback } from '@/hooks/useFeedback';

const SECTIONS = [
  {
    sectionKey: 'outgoing',
    topics: [
      { key: 'province', icon: 'fuel-pump', tint: 'gold' },
      { key: 'directions', icon: 'map', tint: 'gold' },
      { key: 'sharing', icon: 'share', tint: 'gold' },
    ],
  },
  {
    sectionKey: 'permissions',
    topics: [
      { key: 'location', icon: 'navigate', tint: 'blue' },
      { key: 'photos', icon: 'camera', tint: 'blue' },
      { key: 'reminders', icon: 'notifications', tint: 'blue' },
    ],
  },
  {
    sectionKey: 'control',
    topics: [
      { key: 'backups', icon: 'cloud-upload', tint: 'green' },
      { key: 'transfer', icon: 'phone-portrait', tint: 'green' },
      { key: 'erasing', icon: 'trash', tint: 'green' },
    ],
  },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { externalApps } = useAppContext();
  const { runAction } = useFeedback();
  return (
    <ScreenContainer header={<ScreenHeader title={t('settings.privacy')} />}>
      <GradientCard>
        <GradientCardHeader overline={t('privacy.overline')}>
          <Icon name="lock-closed" size={18} color="accent" />
        </GradientCardHeader>
        <MainFigure value={t('privacy.headline')} color="accent" maxFontSize={38} />
        <AppText color="onGradient" className="mt-1">
          {t('privacy.introduction')}
        </AppText>
      </GradientCard>
      {SECTIONS.map(({ sectionKey, topics }) => (
        <Fragment key={sectionKey}>
          <SectionTitle title={t(`privacy.sections.${sectionKey}`)} />
          <RowGroup>
            {topics.map(({ key, icon, tint }) => (
              <ListRow
                key={key}
                icon={icon}
                tint={tint}
                title={t(`privacy.topics.${key}.title`)}
                subtitle={t(`privacy.topics.${key}.detail`)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <ActionButton
        label={t('privacy.reviewPermissions')}
        icon="settings"
        variant="muted"
        onPress={() => runAction(externalApps.openSystemSettings)}
      />
    </ScreenContainer>
  );
}
