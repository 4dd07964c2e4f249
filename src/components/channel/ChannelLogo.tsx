import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useChannel, useChannelName } from '~/data/query.guide';
import { getChannelInitials } from '~/domain/channels';
import { TILE_COLORS } from '~/theme/colors';
import { FONT_FAMILIES } from '~/theme/typography';

function getTileColor(channelId: string): string | undefined {
  const hash = [...channelId].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 9973,
    0
  );
  return TILE_COLORS.backgrounds[hash % TILE_COLORS.backgrounds.length];
}

/** Shows a lettered tile until the logo has loaded, and so also when it is absent or fails. */
export function ChannelLogo({
  channelId,
  size,
}: {
  channelId: string;
  size: number;
}): ReactElement {
  const name = useChannelName(channelId);
  const logoUrl = useChannel(channelId)?.logoUrl ?? null;
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const hasLogo = loadedUrl === logoUrl;
  const initials = getChannelInitials(name);
  const backgroundColor = hasLogo ? TILE_COLORS.logoBackground : getTileColor(channelId);
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}>
      {!hasLogo && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.initials, { fontSize: size * (initials.length > 3 ? 0.27 : 0.31) }]}>
          {initials}
        </Text>
      )}
      {logoUrl !== null && (
        <Image
          source={logoUrl}
          recyclingKey={logoUrl}
          alt=""
          contentFit="contain"
          cachePolicy="memory-disk"
          onLoad={() => setLoadedUrl(logoUrl)}
          style={[styles.logo, { opacity: hasLogo ? 1 : 0 }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  initials: { color: TILE_COLORS.text, fontFamily: FONT_FAMILIES.extrabold },
  logo: { position: 'absolute', width: '84%', height: '84%' },
});
