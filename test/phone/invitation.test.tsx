import { fireEventAsync, screen } from '@testing-library/react-native';
import { find, openApp, press, type } from './app';

const LINK = 'https://rota.example/i/7K0M-1QXZ-94TB';

test('a new phone asks for an invitation that names a secure server, and keeps a scan made with no signal', async () => {
  const app = await openApp({ facts: { defaultServerUrl: '', allowsPlainHttp: false } });
  await find('I have a password');
  await app.setOnline(false);
  await press('Use an invitation');
  for (const [typed, problem] of [
    ['7K0M-1QXZ', /^Enter the whole link, such as/],
    ['7K0M-1QXZ-94TB', /with the address before the code$/],
    [LINK.replace('https', 'http'), /^The app takes only links that start with https/],
  ]) {
    await type('Or enter its link or code', typed);
    await press('Continue');
    await screen.findByText(problem);
  }

  await press('Scan the QR code');
  await fireEventAsync(await screen.findByTestId('scanner'), 'unavailable');
  await screen.findByText('Scanning needs the camera');
  await press('Back');
  await press('Scan the QR code');
  const scanner = await screen.findByTestId('scanner');
  expect(scanner.props.format).toBe('qr');
  await fireEventAsync(scanner, 'scan', LINK);
  await screen.findByText('No signal. Connect and try again.');
  expect(screen.getByLabelText('Or enter its link or code').props.value).toBe(LINK);
});
