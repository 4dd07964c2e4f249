import type { FeedChannel, Source } from '../types';

export type CatalogEntry = {
  /** Favourites and reminders store this id, so it must survive a change of `name`. */
  id: string;
  name: string;
  /** Other names in sources. Case, spacing, punctuation and an HD suffix need no alias. */
  aliases?: string[];
  /** The XMLTV ids with a foreign country under which Indonesian sources list this channel. */
  foreignIds?: string[];
  /** Defaults to the logo in the sources. */
  logoUrl?: string;
  /** The broadcaster's own https site, never a distributor's or an aggregator's. */
  liveUrl?: string;
  /** A real programme has the channel's name, so that title is never a placeholder. */
  hasEponymousProgramme?: true;
};

/** One channel of the feed with all its sources. */
export type ChannelGroup = {
  channel: FeedChannel;
  catalogEntry: CatalogEntry | null;
  sources: Source[];
};
