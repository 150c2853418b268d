import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { Modal as SystemModal, Text, View } from 'react-native';
import { Modal } from '../../src/shared/ui/modal.component';
import { find, openApp, openAppOnTrip, press, type } from './app';

test('a modal that replaces another shows only after that one has left', async () => {
  const modal = name => (
    <Modal key={name}>
      <Text>{name}</Text>
    </Modal>
  );
  render(modal('first'), { wrapper: View });
  expect(screen.getByText('first')).toBeOnTheScreen();
  screen.rerender(modal('second'));
  expect(screen.queryByText(/first|second/)).toBeNull();
  expect(await screen.findByText('second')).toBeOnTheScreen();
});

test('deleting an expense asks in the sheet that is already open', async () => {
  const app = await openAppOnTrip();
  app.setOnline(false);
  await press('Expenses');
  await press('Add expense');
  await press('Toll', 'radio');
  await type(/^Amount/, '12');
  await press('Save');
  await press(/Toll/);
  await find('Edit');
  const { instance } = screen.UNSAFE_getByType(SystemModal);
  await press('Delete');
  await find('Cancel');
  expect(screen.UNSAFE_getByType(SystemModal).instance === instance).toBe(true);
  await press('Delete');
  await find('Sync status, 0 pending');
});

test.each([
  ['Continue', () => press('Continue')],
  ['Back', () => fireEventAsync(screen.UNSAFE_getByType(SystemModal), 'requestClose')],
])('%s leads from the explanation of location to the system’s prompt', async (_, leave) => {
  const app = await openApp();
  app.device.system.permissions.location = 'askable';
  const request = jest.spyOn(app.device.permissions, 'request');
  await app.signIn();
  await app.openTrip();
  await press('Start trip');
  await find('Continue');
  expect(request).not.toHaveBeenCalled();
  await leave();
  expect(request.mock.calls).toEqual([['location']]);
});
