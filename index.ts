import { registerApp } from '~/registerApp';
import { createHttpGuideSource } from '~/services/http/httpGuideSource';
import { createNativeServices } from '~/services/native/nativeServices';

const guideUrl = process.env.EXPO_PUBLIC_GUIDE_URL;
if (!guideUrl) throw new Error('EXPO_PUBLIC_GUIDE_URL is not set');

registerApp({
  ...createNativeServices({ guideStorageId: 'guide' }),
  guideSource: createHttpGuideSource(guideUrl, fetch),
});
