import Constants from 'expo-constants';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DetailScreen, ScreenScrollView } from '../common/Screen';
import { SectionHeading } from '../common/SectionHeading';

const SECTIONS = ['disclaimer', 'privacy', 'credits'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <DetailScreen>
      <ScreenScrollView>
        <AppText variant="title">{t('appName')}</AppText>
        {version !== undefined && (
          <AppText variant="caption" color="muted">
            {t('about.version', { version })}
          </AppText>
        )}
        <AppText className="pt-2">{t('about.summary')}</AppText>
        {SECTIONS.map((section) => (
          <Fragment key={section}>
            <SectionHeading text={t(`about.${section}Title`)} />
            <Card>
              <AppText className="p-4">{t(`about.${section}`)}</AppText>
            </Card>
          </Fragment>
        ))}
      </ScreenScrollView>
    </DetailScreen>
  );
}
