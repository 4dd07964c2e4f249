import { getProgramme, launchApp } from '../../test/launchApp';

test.each([
  [{}, 'Thursday 20:45–22:45'],
  [{ clock24: false, language: 'id' }, 'Kamis 8:45 pm–10:45 pm'],
])('a programme is shared in the format of the settings %j', async (settings, expectedTimes) => {
  const app = await launchApp();
  await app.actions.updateSettings(settings);
  await app.actions.shareProgramme(getProgramme(app, 'match'), 'Indosiar');
  expect(app.services.dialogs.shareText).toHaveBeenCalledWith(
    `Liga 1: Persija vs PSM – Indosiar, ${expectedTimes}`
  );
});

test.each([
  ['rcti', 'RCTI – on now: Ikatan Cinta, 19:45–21:15\nhttps://www.rcti.tv/live'],
  ['trans7', 'Trans7'],
])(
  'the channel %s is shared with any current programme and official link',
  async (channelId, expected) => {
    const { actions, stores, services } = await launchApp();
    await actions.shareChannel(stores.guideStore.getGuide().channels.get(channelId));
    expect(services.dialogs.shareText).toHaveBeenCalledWith(expected);
  }
);
