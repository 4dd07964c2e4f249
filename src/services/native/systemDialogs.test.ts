import { openSettings, openURL } from 'expo-linking';
import { Alert, Share } from 'react-native';

import { createSystemDialogs } from './systemDialogs';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));

const CONFIRMATION = {
  title: 'Clear guide cache?',
  message: 'Favourites are kept.',
  confirmLabel: 'Clear',
  cancelLabel: 'Cancel',
};

const dialogs = createSystemDialogs();
const showAlert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});

test('shareText passes the text unchanged as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await dialogs.shareText('<b>Liga 1</b> https://tv.example');

  expect(share.mock.calls).toEqual([[{ message: '<b>Liga 1</b> https://tv.example' }]]);
});

test('confirmAction shows a dismissible alert with a destructive button', () => {
  dialogs.confirmAction(CONFIRMATION);

  expect(showAlert).toHaveBeenLastCalledWith(
    'Clear guide cache?',
    'Favourites are kept.',
    [
      { text: 'Cancel', style: 'cancel', onPress: expect.any(Function) },
      { text: 'Clear', style: 'destructive', onPress: expect.any(Function) },
    ],
    { cancelable: true, onDismiss: expect.any(Function) }
  );
});

test.each([
  ['Clear', true],
  ['Cancel', false],
])('the %s button resolves confirmAction to %s', async (label, expected) => {
  const result = dialogs.confirmAction(CONFIRMATION);
  const [, , buttons] = showAlert.mock.lastCall;
  buttons.find((button) => button.text === label).onPress();

  expect(await result).toBe(expected);
});

test('a dismissal resolves confirmAction to false', async () => {
  const result = dialogs.confirmAction(CONFIRMATION);
  const [, , , options] = showAlert.mock.lastCall;
  options.onDismiss();

  expect(await result).toBe(false);
});

test('openAppSettings calls openSettings', async () => {
  await dialogs.openAppSettings();

  expect(openSettings.mock.calls).toEqual([[]]);
});

test('openExternalUrl passes the URL', async () => {
  await dialogs.openExternalUrl('https://tv.example/live');

  expect(openURL.mock.calls).toEqual([['https://tv.example/live']]);
});
