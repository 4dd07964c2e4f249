import { cleanText } from '../text';
import type { XmltvRecord } from './records';

const ONSCREEN_PATTERN = /^(?:S(\d{1,4}) ?)?(?:E(?:ps?)?\.? ?)?(\d{1,6})$/i;
/** `season.episode.part`. Each number is zero-based, optional, and may have a `/total`. */
const XMLTV_NS_PATTERN = /^(\d{1,4})?(?:\/\d+)?\.(\d{1,6})(?:\/\d+)?\./;

function formatEpisode(match: RegExpExecArray, increment: number): string {
  const [, season, episode] = match;
  const episodeNumber = Number(episode) + increment;
  return season ? `S${Number(season) + increment} E${episodeNumber}` : `Episode ${episodeNumber}`;
}

function findEpisodeText(record: XmltvRecord, system: string): string {
  const field = record.fields.find(
    ({ name, attributes }) => name === 'episode-num' && (attributes.system ?? 'onscreen') === system
  );
  return field ? cleanText(field.text) : '';
}

/** Returns a label such as "S2 E6" or "Episode 253", which reads the same in both languages. */
export function findEpisodeLabel(record: XmltvRecord): string | null {
  const onscreenText = findEpisodeText(record, 'onscreen');
  if (onscreenText) {
    const match = ONSCREEN_PATTERN.exec(onscreenText);
    return match ? formatEpisode(match, 0) : onscreenText;
  }
  const match = XMLTV_NS_PATTERN.exec(findEpisodeText(record, 'xmltv_ns').replaceAll(' ', ''));
  return match ? formatEpisode(match, 1) : null;
}
