import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApp } from '~/data/appContext';
import { useNextAiring } from '~/data/query.follows';
import { useChannels } from '~/data/query.guide';
import type { Follow } from '~/domain/types';

import { removeFollowWithUndo } from './followFeedback';
import { LiveOnlyRow } from './LiveOnlyRow';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ProgrammeRow } from '../programme/ProgrammeRow';

export function FollowCard({ follow }: { follow: Follow }): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const channels = useChannels();
  const nextAiring = useNextAiring(follow);
  const scope =
    follow.kind === 'query'
      ? t('follow.anyChannel')
      : (channels.get(follow.channelId)?.name ?? t('channel.notFound'));
  return (
    <Card>
      <View className="flex-row items-center py-2 pl-3 pr-1">
        <View className="flex-1">
          <AppText role="heading" variant="subheading">
            {follow.kind === 'query' ? `“${follow.text}”` : follow.text}
          </AppText>
          <AppText variant="caption" color="muted">
            {scope}
          </AppText>
        </View>
        <IconButton
          icon="trash-outline"
          color="live"
          label={t('follow.remove', { text: follow.text })}
          onPress={() => void removeFollowWithUndo(app, follow)}
        />
      </View>
      {nextAiring ? (
        <ProgrammeRow programme={nextAiring} variant="airing" />
      ) : (
        <AppText color="muted" className="p-3">
          {t('follow.noAiring')}
        </AppText>
      )}
      <LiveOnlyRow follow={follow} />
    </Card>
  );
}
