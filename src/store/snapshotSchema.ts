import * as v from 'valibot';

import { isoInstantSchema } from '~/domain/isoInstant';

/** The stored form of a ProgrammeSnapshot. */
export const snapshotSchema = v.object({
  programmeId: v.string(),
  channelId: v.string(),
  titleSnapshot: v.string(),
  episodeTitleSnapshot: v.nullable(v.string()),
  startSnapshot: isoInstantSchema,
  endSnapshot: isoInstantSchema,
  neighbourStarts: v.array(v.number()),
  isEpisodeTitleUnique: v.boolean(),
});
