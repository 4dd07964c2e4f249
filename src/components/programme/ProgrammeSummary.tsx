import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChannelName } from '~/data/query.guide';
import { getDistinctEpisodeTitle } from '~/domain/programmeText';
import { getGenre } from '~/domain/search';
import type { Programme } from '~/domain/types';

import { AiringTimeRow } from './AiringTimeRow';
import { MarkBadge } from './MarkBadge';
import { ProgrammeArtwork } from './ProgrammeArtwork';
import { ChannelLogo } from '../channel/ChannelLogo';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { openChannel } from '../common/navigation';
import { Touchable } from '../common/Touchable';

/** A longer title in the largest type would push the actions off a small screen. */
const MAX_LARGE_TITLE_LENGTH = 48;

export function ProgrammeSummary({ programme }: { programme: Programme }): ReactElement {
  const { t } = useTranslation();
  const channelName = useChannelName(programme.channelId);
  const genre = getGenre(programme);
  const episodeTitle = getDistinctEpisodeTitle(programme);
  return (
    <View className="gap-3">
      <ProgrammeArtwork programme={programme} />
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center gap-2">
          {programme.mark && <MarkBadge mark={programme.mark} />}
          {genre && (
            <AppText variant="caption" color="muted">
              {t(`genre.${genre}`)}
            </AppText>
          )}
        </View>
        <AppText
          selectable
          variant={programme.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}>
          {programme.title}
        </AppText>
        {episodeTitle !== null && <AppText variant="subheading">{episodeTitle}</AppText>}
      </View>
      <Card>
        <Touchable
          label={channelName}
          className="flex-row items-center gap-3 p-3"
          onPress={() => openChannel(programme.channelId)}>
          <ChannelLogo channelId={programme.channelId} size={40} />
          <AppText variant="label" className="flex-1">
            {channelName}
          </AppText>
          <Icon name="chevron-forward" size={20} />
        </Touchable>
        <AiringTimeRow programme={programme} />
      </Card>
    </View>
  );
}
