import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setDeviceConnected } from '../../../dev/jest/device';
import { FakeServer } from '../../../dev/jest/FakeServer';
import { renderElement } from '../../../dev/jest/renderScreen';
import { createFakeServices } from '../../../dev/services/createFakeServices';
import { ExportButton } from './ExportButton';

async function renderButton(server: FakeServer) {
  const shareFile = jest.fn();
  await renderElement(<ExportButton filters={{ month: '2026-03' }} />, {
    server,
    services: { ...createFakeServices(), shareSheet: { shareFile } },
  });
  return shareFile;
}

const pressExport = () => fireEvent.press(screen.getByRole('button'));

test('shares the filtered export with its byte order mark', async () => {
  const server = new FakeServer().reply(
    'GET',
    '/transactions/export',
    ({ query }) => new Response(`\uFEFF${query.month}`),
  );
  const shareFile = await renderButton(server);

  pressExport();

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const { content, extension } = shareFile.mock.calls[0][0];
  expect(extension).toBe('csv');
  expect(await content.text()).toContain('2026-03');
  expect(content.size).toBe(10);
});

test('shows a failed export and shares nothing', async () => {
  const server = new FakeServer();
  server.replyWithError('GET', '/transactions/export', 500, 'internal_error');
  const shareFile = await renderButton(server);

  pressExport();

  expect(await screen.findByText(/on our side/)).toBeOnTheScreen();
  expect(shareFile).not.toHaveBeenCalled();
});

test('explains that an export needs a connection', async () => {
  await renderButton(new FakeServer());
  await act(async () => setDeviceConnected(false));

  pressExport();

  expect(await screen.findByText(/back online/)).toBeOnTheScreen();
});
