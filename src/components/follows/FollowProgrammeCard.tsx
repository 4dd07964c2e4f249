import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChannelName } from '~/data/query.guide';
import type { Programme } from '~/domain/types';

import { LiveOnlyRow } from './LiveOnlyRow';
import { useFollowToggle } from './useFollowToggle';
import { Card } from '../common/Card';
import { SwitchRow } from '../common/SwitchRow';

export function FollowProgrammeCard({ programme }: { programme: Programme }): ReactElement {
  const { t } = useTranslation();
  const { title, channelId } = programme;
  const channel = useChannelName(channelId);
  const { follow, toggleFollow } = useFollowToggle({ kind: 'title', text: title, channelId });
  return (
    <Card>
      <SwitchRow
        icon={follow ? 'heart' : 'heart-outline'}
        title={t('follow.programme')}
        subtitle={t('follow.programmeBody', { channel })}
        isOn={follow !== undefined}
        onToggle={toggleFollow}
      />
      {follow && <LiveOnlyRow follow={follow} />}
    </Card>
  );
}
