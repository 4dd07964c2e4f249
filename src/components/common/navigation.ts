import { router } from 'expo-router';
import { Keyboard } from 'react-native';

export function goHome(): void {
  router.dismissTo('/');
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else goHome();
}

export function openChannel(channelId: string): void {
  router.navigate({ pathname: '/channel/[channelId]', params: { channelId } });
}

export function openLiveSite(channelId: string): void {
  router.navigate({ pathname: '/live/[channelId]', params: { channelId } });
}

export function openProgramme(programmeId: string): void {
  router.navigate({ pathname: '/programme/[programmeId]', params: { programmeId } });
}

export function openProgrammeSheet(programmeId: string): void {
  router.navigate({ pathname: '/sheets/programme/[programmeId]', params: { programmeId } });
}

export function openFollows(): void {
  router.navigate('/follows');
}

export function openAbout(): void {
  router.navigate('/about');
}

export const SHEET_NAMES = [
  'detail-window',
  'exact-alarm',
  'language',
  'lead-time',
  'notification-permission',
] as const;

export function openSheet(name: (typeof SHEET_NAMES)[number]): void {
  Keyboard.dismiss();
  router.navigate(`/sheets/${name}`);
}
