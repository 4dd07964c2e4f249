import type { Channel, Instant, Programme } from '~/domain/types';

export type SourceProgramme = Pick<
  Programme,
  'start' | 'episodeTitle' | 'description' | 'iconUrl' | 'category'
> & {
  /** The published title, with its live or replay mark. */
  title: string;
  end: Instant | null;
  /** The position among programmes that share a time slot, or null for an unshared slot. */
  clumpIndex: number | null;
  /** True when the record has a production date, credits, a rating or an episode identifier. */
  hasProductionDetails: boolean;
};

/** The programmes of one XMLTV channel id in one file. */
export type Source = {
  fileIndex: number;
  xmltvId: string;
  displayNames: string[];
  logoUrl: string | null;
  programmes: SourceProgramme[];
};

export type FeedChannel = Pick<Channel, 'id' | 'name' | 'logoUrl' | 'liveUrl'>;

/** `programmes` is in start order and has no overlap. */
export type ChannelSchedule = { channel: FeedChannel; programmes: SourceProgramme[] };
