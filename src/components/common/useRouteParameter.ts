import { useRoute } from 'expo-router';

/** `useLocalSearchParams` decodes a value a second time, which turns the id "a%20b" into "a b". */
export function useRouteParameter(name: 'channelId' | 'programmeId'): string {
  const parameters: Partial<Record<typeof name, string>> = useRoute().params ?? {};
  return parameters[name] ?? '';
}
