import { type ReactElement, useEffect } from 'react';

import { useApp } from '~/data/appContext';

import { AppFrame } from './AppFrame';
import { RootStack } from './RootStack';
import { ToastHost } from './ToastHost';
import { WriteFailureBanner } from './WriteFailureBanner';

export function RootLayout(): ReactElement {
  const { startApp } = useApp();
  useEffect(() => startApp(), [startApp]);
  return (
    <AppFrame>
      <RootStack />
      <WriteFailureBanner />
      <ToastHost />
    </AppFrame>
  );
}
