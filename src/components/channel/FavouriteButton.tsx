import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '~/data/appContext';
import { useIsFavourite } from '~/data/query.favourites';
import type { Channel } from '~/domain/types';

import { IconButton } from '../common/IconButton';

export function FavouriteButton({ channel }: { channel: Channel }): ReactElement {
  const { t } = useTranslation();
  const { actions, services } = useApp();
  const isFavourite = useIsFavourite(channel.id);
  return (
    <IconButton
      role="switch"
      aria-checked={isFavourite}
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'star' : 'muted'}
      label={t(isFavourite ? 'channel.removeFavourite' : 'channel.addFavourite', {
        channel: channel.name,
      })}
      onPress={() => {
        services.device.playHaptic();
        actions.toggleFavourite(channel.id);
      }}
    />
  );
}
