import { createFakeServices } from '../fakes/fakeServices';
import { getProgramme, launchApp, listPendingNotifications, setReminder } from '../launchApp';
import { createRecord } from '../sampleFeed';

describe.each([
  '<b>{{count}}</b> $t(home.title) 100%',
  '{{title}} {{times}} {{time}} {{channel}}',
  "$& $$ $' $t(tabs.home) &amp;",
])('the feed text %s stays literal', (text) => {
  let app;

  beforeEach(async () => {
    const programmes = ['20:00', '21:00'].map((time) =>
      createRecord(time, 'rcti', text, time, undefined, { description: text })
    );
    app = await launchApp(
      createFakeServices({ channels: [{ id: 'rcti', name: text }], programmes })
    );
  });

  test('in share text', async () => {
    await app.actions.shareProgramme(getProgramme(app, '21:00'), text);
    await app.actions.shareChannel(app.stores.guideStore.getGuide().channels.get('rcti'));
    expect(app.services.dialogs.shareText.mock.calls).toEqual([
      [`${text} – ${text}, Thursday 21:00–21:30`],
      [`${text} – on now: ${text}, 20:00–20:30`],
    ]);
  });

  test('in a calendar event', async () => {
    await app.actions.addToCalendar(getProgramme(app, '21:00'), text);
    expect([...app.services.calendarGateway.events.values()]).toMatchObject([
      { title: text, location: text, notes: text },
    ]);
  });

  test('in a notification', async () => {
    await setReminder(app, '21:00');
    expect(listPendingNotifications(app)).toMatchObject([
      { title: text, body: `Starts at 21:00 on ${text}` },
    ]);
  });
});
