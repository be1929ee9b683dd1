import { fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Provider } from 'react-redux';

import { aChild, anEvent } from '../../../test/records';
import { files, isAndroid } from '../../../test/standIns/native/disk';
import { ORIGINAL } from '../../../test/standIns/native/documentPicker';
import { phone, savedFiles } from '../../../test/standIns/native/phone';
import { readEverything } from '../../db/backup';
import { putRecords } from '../../db/records';
import '../../i18n/i18n';
import { switchDiary } from '../../services/currentDiary';
import { photoFiles } from '../../services/device/photoFiles';
import { store } from '../../store/store';
import BackupSection from './BackupSection';

const PHOTO = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9);

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('Export gives a file that Restore reads on another phone, and leaves where it was', async () => {
  const photoId = randomUUID();
  const child = aChild({ photoId });
  const first = await switchDiary(randomUUID());
  await photoFiles.write(first.name, photoId, PHOTO);
  await first.write(async (sql) => {
    await putRecords(sql, 'children', [child]);
    await putRecords(sql, 'events', [anEvent(child, 'bottle', { note: 'Café au lait' })]);
  });
  render(
    <Provider store={store}>
      <BackupSection />
    </Provider>,
  );
  press('Export');
  // iOS answers the same whether its sheet was used or cancelled.
  await screen.findByText(isAndroid ? /^Exported as/ : /^You have a backup only if you saved/);
  expect(savedFiles()).toMatchObject([{ name: expect.stringMatching(/^food-allergy-diary-.*\.zip$/) }]);

  const second = await switchDiary(randomUUID());
  [phone.chosenDocument] = savedFiles();
  press('Restore');
  expect(await screen.findByText(/^Restored|was changed/)).toHaveTextContent(/^Restored/);
  const { children, events } = await second.read(readEverything);
  expect(events).toMatchObject([{ note: 'Café au lait' }]);
  expect(await photoFiles.read(second.name, children[0].photoId)).toEqual(PHOTO);
  expect(files.has(ORIGINAL)).toBe(true);
  expect([...files.keys()].filter((path) => path.includes('DocumentPicker'))).toEqual([]);
});
