import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setDeviceConnected } from '../../../dev/jest/device';
import { renderScreen } from '../../../dev/jest/renderScreen';
import { BusinessDetailsScreen } from './BusinessDetailsScreen';

async function renderWithNewName() {
  const runtime = await renderScreen(BusinessDetailsScreen);
  fireEvent.changeText(screen.getByLabelText('Business name'), 'Cedar Café');
  return runtime;
}

it('saves only the changed field and goes back', async () => {
  const { navigation, server } = await renderWithNewName();
  fireEvent.press(screen.getByText('Save'));
  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Tabs'));
  expect(server.getRequests('PATCH', '/profile').at(-1)?.body).toEqual({
    business_name: 'Cedar Café',
  });
});

it('keeps the input when saving fails', async () => {
  const { server } = await renderWithNewName();
  server.replyWithError('PATCH', '/profile', 500, 'internal_error');
  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Cedar Café')).toBeOnTheScreen();
});

it('leaves unsaved changes only after confirmation', async () => {
  const { navigation } = await renderWithNewName();
  fireEvent.press(screen.getByLabelText('Back'));
  expect(navigation.getCurrentRoute()?.name).toBe('Subject');
  fireEvent.press(await screen.findByText('Discard'));
  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Tabs'));
});

it('disables saving offline and gives the reason', async () => {
  await renderWithNewName();
  await setDeviceConnected(false);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(
    screen.getByText('Available when you’re back online.'),
  ).toBeOnTheScreen();
});
