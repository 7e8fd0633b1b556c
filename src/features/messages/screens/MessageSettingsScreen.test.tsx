import { fireEvent, screen } from '@testing-library/react-native';
import { fillFields, pressControl, renderSignedInApp } from '../../../../dev/jest/renderApp';
import { MemoryApi } from '../../../../dev/memoryApi/MemoryApi';

async function openSettings(server = new MemoryApi()) {
  await renderSignedInApp(server);
  await pressControl('tab', 'More');
  await pressControl('button', /Messages/);
}

test('a chip inserts its placeholder at the cursor', async () => {
  await openSettings();
  fireEvent(await screen.findByLabelText('E-mail text'), 'selectionChange', {
    nativeEvent: { selection: { start: 5, end: 5 } },
  });

  await pressControl('button', 'Insert Relation');

  expect(await screen.findByDisplayValue('Dear {relation},')).toBeOnTheScreen();
});

test('an error in a template that is not shown leads to its field', async () => {
  const server = new MemoryApi();
  server.failRequests('PUT /message-settings', {
    status: 422,
    code: 'validation_failed',
    fields: [{ field: 'templates.moved.smsBody', reason: 'unknown_placeholder' }],
  });
  await openSettings(server);
  await pressControl('button', 'Save messages');

  await pressControl('button', /Check this text: Moved · SMS/);

  expect(await screen.findByText(/unknown placeholder/)).toBeOnTheScreen();
});

test('an edit survives switching templates', async () => {
  await openSettings();
  await fillFields({ Subject: 'See you soon' });

  await pressControl('radio', 'Moved');
  await pressControl('radio', 'Announcement');

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('See you soon');
});

test('the screen says when SMS is not set up', async () => {
  await openSettings();

  expect(await screen.findByText(/SMS is not set up/)).toBeOnTheScreen();
});
