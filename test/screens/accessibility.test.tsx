import { render, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { AccessibilityInfo, Pressable, View } from 'react-native';

import { createFakeServices } from '../fakes/fakeServices';
import { renderApp } from '../renderApp';
import { pressControl, resumeApp, setIsOnline, waitUntil } from '../screenActions';
import { ALL_SCREENS, openScreen, renderPopulatedApp } from '../screenCases';
import {
  getLabel,
  getText,
  listAncestors,
  listElements,
  listHeadings,
  listLabels,
} from '../screenQueries';

const CHECKABLE_ROLES = ['switch', 'radio', 'checkbox'];

/** A pressable passes `onClick` to its view. iOS labels the native segmented control itself. */
function isControl({ type, props }) {
  return props.onClick !== undefined || /TextInput|Switch/.test(type);
}

function listViolations(control) {
  const { role = control.props.accessibilityRole, accessibilityState, onClick } = control.props;
  const lacksState =
    onClick && CHECKABLE_ROLES.includes(role) && accessibilityState?.checked === undefined;
  return [
    !role && 'has no role',
    !getLabel(control) && 'has no label',
    lacksState && 'has no checked state',
    listAncestors(control).some(({ props }) => props.accessible) && 'has an accessible ancestor',
  ].filter(Boolean);
}

function auditControls() {
  const controls = listElements(isControl);
  expect(controls.length).toBeGreaterThan(0);
  return controls.flatMap((control) => {
    const name = getLabel(control) ?? getText(control);
    return listViolations(control).map((violation) => `"${name}" ${violation}`);
  });
}

describe('controls', () => {
  test('the audit finds each kind of violation', async () => {
    await render(
      <View>
        <Pressable aria-label="Row">
          <Pressable role="switch" aria-label="Bell" />
        </Pressable>
        <Pressable role="button" />
      </View>
    );

    expect(auditControls()).toEqual([
      '"Row" has no role',
      '"Bell" has no checked state',
      '"Bell" has an accessible ancestor',
      '"" has no label',
    ]);
  });

  test('every route file has a case', () => {
    const routes = readdirSync('src/app', { recursive: true })
      .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
      .map((path) => path.replaceAll('\\', '/').replace('.tsx', ''));

    expect(new Set(ALL_SCREENS.map(({ route }) => route))).toEqual(new Set(routes));
  });

  test.each(ALL_SCREENS)(
    '$name has a heading, and a screen reader can use each control',
    async (screenCase) => {
      const services = createFakeServices();
      services.reminderScheduler.restrictions = {
        isExactAlarmDenied: true,
        isBatteryRestricted: true,
      };

      await openScreen(await renderPopulatedApp(services), screenCase);

      expect(listHeadings()).not.toEqual([]);
      expect(listHeadings().includes('Page not available')).toBe(screenCase.route === '+not-found');
      expect(auditControls()).toEqual([]);
    }
  );

  test('a screen reader can use the actions of toasts and notices', async () => {
    const { services } = await renderPopulatedApp();
    services.reminderScheduler.permission.status = 'denied';
    services.userStorage.isFull = true;
    await resumeApp(services);

    await pressControl(/^Cancel reminder for Preman/);

    expect(listLabels(/^(Open settings|Close|Undo)$/)).toHaveLength(3);
    expect(auditControls()).toEqual([]);
  });
});

describe('announcements', () => {
  const listAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

  test('a toast is announced, and is out of reach after its timeout', async () => {
    const { services } = await renderApp('/programme/comedy');

    await pressControl(/to calendar$/);
    expect(listAnnouncements()).toEqual(['Added to calendar']);
    expect(screen.getByRole('alert')).toHaveTextContent('Added to calendar');

    await waitUntil(services, '20:16');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('the offline banner is announced once, by the focused tab', async () => {
    const { services } = await renderApp();
    await pressControl('Guide');

    await setIsOnline(services, false);
    await waitUntil(services, '20:17');

    expect(listAnnouncements()).toEqual(['Offline – showing schedule saved at 20:15']);
  });

  test('the failed-write banner is announced', async () => {
    const { services } = await renderApp();
    services.userStorage.isFull = true;

    await pressControl('Add RCTI to favourites');

    expect(listAnnouncements()).toEqual([expect.stringMatching(/^Could not save to this phone/)]);
  });
});
