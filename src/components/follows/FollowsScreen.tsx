import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFollows } from '~/data/query.follows';
import { AIRINGS_PER_FOLLOW } from '~/domain/followReminders';

import { FollowCard } from './FollowCard';
import { AppText } from '../common/AppText';
import { MessageView } from '../common/MessageView';
import { DetailScreen, ScreenScrollView, ScreenTitle } from '../common/Screen';

export function FollowsScreen(): ReactElement {
  const { t } = useTranslation();
  const follows = useFollows();
  return (
    <DetailScreen>
      <ScreenTitle text={t('follow.title')} />
      {follows.length === 0 ? (
        <MessageView icon="heart-outline" title={t('follow.empty')} body={t('follow.emptyBody')} />
      ) : (
        <ScreenScrollView>
          <View className="gap-3">
            <AppText color="muted">
              {t('follow.explanation', { total: AIRINGS_PER_FOLLOW })}
            </AppText>
            {follows.map((follow) => (
              <FollowCard key={follow.id} follow={follow} />
            ))}
          </View>
        </ScreenScrollView>
      )}
    </DetailScreen>
  );
}
