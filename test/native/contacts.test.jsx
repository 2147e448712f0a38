import { screen } from '@testing-library/react-native';

import { press, renderApp, type } from './renderApp';

const startContact = async () => {
  const app = await renderApp();
  await press(/^Contacts/, 'tab');
  await press('Add contact');
  await type('Name', 'Nodira Yusupova');
  return app;
};

test('a contact is added, and called from its details', async () => {
  const { phones } = await startContact();
  phones.dilnoza.on('incoming', call => phones.dilnoza.answer(call.id));
  await press('Save');
  expect(await screen.findByText('Enter a number.')).toBeOnTheScreen();
  await type('Phone number 1', '20-45');
  await press('Save');

  await press('Nodira Yusupova, 2045');
  await press('Call, 2045, Mobile');
  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('typed text outlasts a failed save, and goes only after a question', async () => {
  const { adapters } = await startContact();
  await type('Phone number 1', '2045');
  jest.spyOn(adapters.storage, 'setItem').mockRejectedValueOnce(new Error());
  await press('Save');
  expect(await screen.findByText(/was not saved/)).toBeOnTheScreen();

  await press('Back');
  await press('Cancel');
  expect(screen.getByDisplayValue('Nodira Yusupova')).toBeOnTheScreen();
  await press('Back');
  await press('Discard');
  expect(await screen.findByText('Add your first contact')).toBeOnTheScreen();
});

test('a vCard file is imported, and the contacts are shared as one', async () => {
  const { files } = (await renderApp()).adapters;
  files.chosen = 'BEGIN:VCARD\nVERSION:3.0\nFN:Ғани ака\nTEL:1050\nEND:VCARD';
  await press(/^Contacts/, 'tab');
  await press('Import contacts');
  expect(await screen.findByText('Added: 1')).toBeOnTheScreen();
  await press('Close');

  await press('Import and export');
  await press('Export contacts');
  expect(files.shared).toMatchObject([
    { name: 'contacts.vcf', text: expect.stringContaining('FN:Ғани ака') }
  ]);
});
