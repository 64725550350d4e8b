import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/jest/FakeServer';
import { renderScreen } from '../../../dev/jest/renderScreen';
import { WelcomeScreen } from './WelcomeScreen';

function renderWelcome(
  server = new FakeServer().reply('POST', '/auth/code', undefined),
) {
  return renderScreen(WelcomeScreen, { server, isSignedIn: false });
}

function submitEmail(email: string, label = 'Email address') {
  fireEvent.changeText(screen.getByLabelText(label), email);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
}

it('opens code entry for the normalized address', async () => {
  const { navigation } = await renderWelcome();
  submitEmail(' Owner@Example.com ');
  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'CodeEntry',
      params: { email: 'owner@example.com' },
    }),
  );
});

it('requests the email in the chosen language', async () => {
  const { server } = await renderWelcome();
  fireEvent.press(screen.getByText('繁體中文'));
  submitEmail('owner@example.com', '電子郵件');
  await waitFor(() =>
    expect(server.getRequests('POST', '/auth/code')[0]?.body).toMatchObject({
      language: 'zh-Hant',
    }),
  );
});

it('sends nothing for a malformed address', async () => {
  const { server } = await renderWelcome();
  submitEmail('owner@');
  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(server.getRequests('POST', '/auth/code')).toEqual([]);
});

it('translates a visible validation error on a language switch', async () => {
  await renderWelcome();
  submitEmail('owner@');
  await screen.findByText(/Enter an email address/);
  fireEvent.press(screen.getByText('简体中文'));
  expect(await screen.findByText(/请输入正确的邮箱地址/)).toBeOnTheScreen();
});

it('keeps the address when the email cannot be sent', async () => {
  await renderWelcome(
    new FakeServer().replyWithError(
      'POST',
      '/auth/code',
      503,
      'mail_unavailable',
    ),
  );
  submitEmail('owner@example.com');
  expect(await screen.findByText(/couldn’t send the email/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('owner@example.com')).toBeOnTheScreen();
});
