import * as v from 'valibot';

import { isoInstantSchema } from '~/domain/isoInstant';

/** The stored form of a ProgrammeSnapshot. */
export const snapshotSchema = v.object({
  programmeId: v.string(),
  channelId: v.string(),
  titleSnapshot: v.string(),
  startSnapshot: isoInstantSchema,
  endSnapshot: isoInstantSchema,
  neighbourIds: v.array(v.string()),
});
