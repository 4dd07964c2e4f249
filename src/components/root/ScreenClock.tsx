import { observable, observe } from '@legendapp/state';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';

import { useApp } from '~/data/appContext';
import { ScreenClockContext } from '~/data/query.clock';

type Props = { children: ReactNode };

function ScreenClock({ children }: Props): ReactElement {
  const { now$ } = useApp().stores;
  const [screenClock$] = useState(() => observable(now$.peek()));
  useFocusEffect(
    useCallback(() => observe(() => screenClock$.set(now$.get())), [now$, screenClock$])
  );
  return <ScreenClockContext value={screenClock$}>{children}</ScreenClockContext>;
}

/** A navigator's `screenLayout`: an unfocused screen does not render on the minute tick. */
export function renderWithScreenClock({ children }: Props): ReactElement {
  return <ScreenClock>{children}</ScreenClock>;
}
