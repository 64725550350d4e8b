import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setDeviceConnected } from '../../../dev/jest/device';
import { renderScreen } from '../../../dev/jest/renderScreen';
import { editQueued } from '../../state/editQueueSlice';
import { ProfileScreen } from './ProfileScreen';

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

it('switches the language at once, also offline', async () => {
  await renderScreen(ProfileScreen);
  await setDeviceConnected(false);
  await pressText('Language');
  await pressText('简体中文');
  expect(await screen.findByText('退出登录')).toBeOnTheScreen();
});

it('stores the chosen appearance', async () => {
  const { store } = await renderScreen(ProfileScreen);
  await pressText('Appearance');
  await pressText('Dark');
  expect(store.getState().preferences.appearance).toBe('dark');
});

it('saves a new business type', async () => {
  await renderScreen(ProfileScreen);
  await pressText('Business type');
  await pressText('Hospitality');
  await screen.findByText('Changes saved.');
  expect(
    await screen.findByRole('button', { name: 'Business type' }),
  ).toHaveTextContent(/Hospitality/);
});

it.each(['Business type', 'Base currency', 'Delete account'])(
  'disables %s offline',
  async name => {
    await renderScreen(ProfileScreen);
    await setDeviceConnected(false);
    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);

it('signs out without a question when every edit is sent', async () => {
  const { store } = await renderScreen(ProfileScreen);
  await pressText('Sign out');
  await waitFor(() =>
    expect(store.getState().session.status).toBe('signedOut'),
  );
});

it('asks before signing out with an unsent edit', async () => {
  const { store } = await renderScreen(ProfileScreen);
  await setDeviceConnected(false);
  act(() => {
    store.dispatch(
      editQueued({
        transactionIds: ['transaction-1'],
        changes: { note: 'Flyers' },
      }),
    );
  });
  await pressText('Sign out');
  expect(
    await screen.findByText(/1 change hasn’t been sent/),
  ).toBeOnTheScreen();
  expect(store.getState().session.status).toBe('signedIn');
});

it('deletes the account only after confirmation', async () => {
  const { server, store } = await renderScreen(ProfileScreen);
  server.reply('DELETE', '/account', undefined);
  await pressText('Delete account');
  expect(server.getRequests('DELETE', '/account')).toEqual([]);
  await pressText('Delete everything');
  await waitFor(() =>
    expect(store.getState().session.status).toBe('signedOut'),
  );
});

it('stays signed in when the deletion fails', async () => {
  const { server, store } = await renderScreen(ProfileScreen);
  server.replyWithError('DELETE', '/account', 500, 'internal_error');
  await pressText('Delete account');
  await pressText('Delete everything');
  await screen.findByText(/went wrong on our side/);
  expect(store.getState().session.status).toBe('signedIn');
});
