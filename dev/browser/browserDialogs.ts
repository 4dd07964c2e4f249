import type { SystemDialogs } from '~/services/services';

import { showSystemBanner } from './systemBanner';

export function createBrowserDialogs(): SystemDialogs {
  return {
    shareText: async (text) => showSystemBanner('Share sheet', text),
    confirmAction: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
    openAppSettings: async () => showSystemBanner('System settings', 'app'),
    async openExternalUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
  };
}
