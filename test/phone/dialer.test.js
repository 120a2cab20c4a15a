import { Linking } from 'react-native';
import { dialer } from '../../src/device/system.js';

test('the dialer opens the phone app, and fails where there is none', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
  await dialer.dial('+447700900114');
  expect(openURL).toHaveBeenCalledWith('tel:+447700900114');

  openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  await expect(dialer.dial('+447700900114')).rejects.toThrow('Unable to open URL');
});
