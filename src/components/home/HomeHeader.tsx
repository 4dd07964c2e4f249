import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApp } from '~/data/appContext';
import { useToday } from '~/data/query.clock';
import { useSystemValue } from '~/data/query.settings';

import { FavouriteCards } from './FavouriteCards';
import { EmptyCard } from '../common/EmptyCard';
import { Notice } from '../common/Notice';
import { OfflineBanner } from '../common/OfflineBanner';
import { SectionHeading } from '../common/SectionHeading';
import { TextButton } from '../common/TextButton';

/** The part of Home above the first reminder. */
export function HomeHeader({ hasReminders }: { hasReminders: boolean }): ReactElement {
  const { t } = useTranslation();
  const { actions } = useApp();
  const today = useToday();
  const permission = useSystemValue('notificationPermission');
  const areNotificationsOff = permission !== null && permission !== 'granted';
  return (
    <View>
      <OfflineBanner date={today} className="mt-2" />
      <SectionHeading text={t('home.favourites')} />
      <FavouriteCards />
      <SectionHeading text={t('home.reminders')} />
      {!hasReminders && <EmptyCard icon="notifications-outline" text={t('home.noReminders')} />}
      {hasReminders && areNotificationsOff && (
        <Notice icon="notifications-off-outline" text={t('home.notificationsOff')} className="mb-3">
          <TextButton
            text={t('common.openSettings')}
            onPress={() => void actions.openSystemSettings('notifications')}
          />
        </Notice>
      )}
    </View>
  );
}
