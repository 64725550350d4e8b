import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/jest/FakeServer';
import { renderScreen } from '../../../dev/jest/renderScreen';
import { OnboardingScreen } from './OnboardingScreen';

function renderOnboarding() {
  const server = new FakeServer().reply('GET', '/currencies', {
    currencies: [
      { code: 'TWD', digits: 2 },
      { code: 'USD', digits: 2 },
    ],
  });
  return renderScreen(OnboardingScreen, { server, profile: null });
}

async function pressText(text: string | RegExp) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

async function submitName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Business name'), name);
  await pressText('Continue');
}

it('creates the profile from the answers of every step', async () => {
  const { server } = await renderOnboarding();
  await submitName(' Juniper Kitchen ');
  await pressText('Hospitality');
  await pressText('Continue');
  await pressText(/US dollar/);
  await pressText('New Taiwan dollar');
  await pressText('Continue');
  await pressText('Finish');

  await waitFor(() =>
    expect(server.getRequests('PUT', '/profile')[0]?.body).toMatchObject({
      business_name: 'Juniper Kitchen',
      business_type: 'hospitality',
      base_currency: 'TWD',
      language: 'en',
    }),
  );
});

it('stays on the first step while the name is blank', async () => {
  await renderOnboarding();
  await submitName('   ');
  expect(screen.getByText('Enter your business name.')).toBeOnTheScreen();
});

it('keeps an answer after going back', async () => {
  await renderOnboarding();
  await submitName('Juniper Kitchen');
  await pressText('Back');
  expect(screen.getByDisplayValue('Juniper Kitchen')).toBeOnTheScreen();
});

it('shows a failed save and allows another try', async () => {
  const { server } = await renderOnboarding();
  server.replyWithError('PUT', '/profile', 500, 'internal_error');
  await submitName('Juniper Kitchen');
  await pressText('Continue');
  await pressText('Continue');
  await pressText('Finish');
  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Finish' })).toBeEnabled();
});
