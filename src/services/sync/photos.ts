import { photoAnswer } from '../../../domain/api/sync';
import { travelMs } from '../../../domain/api/timeLimits';
import { forgetPhotos } from '../../db/orphanPhotos';
import { photosInUse, setUploadState, type PhotoInUse } from '../../db/syncPhotos';
import { ApiError } from '../api/client';
import { formFile } from '../device/formFile';
import { photoFiles } from '../device/photoFiles';
import { syncRecords, type Device } from './records';

/** Gives whether the server took it. */
async function upload({ diary, api }: Device, { id, ownerId }: PhotoInUse): Promise<boolean> {
  const bytes = await photoFiles.read(diary.name, id);
  if (!bytes) return false;
  const form = new FormData();
  form.append('id', id);
  form.append('ownerId', ownerId);
  form.append('file', formFile(`${id}.jpg`, 'image/jpeg', bytes));
  try {
    const { remoteUrl } = await api.post('/photos', photoAnswer, form, { extraMs: travelMs(bytes.length) });
    await diary.write((sql) => setUploadState(sql, id, 'uploaded', remoteUrl));
    return true;
  } catch (error) {
    await diary.write((sql) => setUploadState(sql, id, 'failed'));
    // A refusal is about this photo alone, so the others go on.
    if (!(error instanceof ApiError) || error.retriable || error.status === 401) throw error;
    return false;
  }
}

async function download({ diary, api }: Device, { id, state }: PhotoInUse, overtaken: () => boolean): Promise<void> {
  try {
    await photoFiles.write(diary.name, id, await api.bytes(`/photos/${id}`));
    if (state !== 'uploaded') await diary.write((sql) => setUploadState(sql, id, 'uploaded'));
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'notFound')) throw error;
    // Once it is uploaded, its owner is pulled again, which brings the row back. A sync meanwhile may have done so.
    if (!overtaken()) await diary.write((sql) => forgetPhotos(sql, [id]));
  }
}

/**
 * Sends the photos that only this device holds, and fetches those it lacks. Stops between photos on `giveWay`.
 * The cursor must vouch for uploads too, or a restore of the server could lose them unnoticed: hence `syncAgain`.
 */
export async function syncPhotos(
  device: Device,
  giveWay = () => false,
  syncAgain: () => unknown = () => syncRecords(device),
): Promise<void> {
  const photos = await device.diary.read(photosInUse);
  if (photos.length === 0) return;
  const here = new Set(await photoFiles.list(device.diary.name));
  const toSend = (state: PhotoInUse['state']) =>
    photos.filter((photo) => photo.state === state && photo.ownerSent && here.has(photo.id));

  const [fresh, failed] = [toSend('pending'), toSend('failed')];
  // Those that failed before go last, so that one which always times out holds up no other.
  const queue = [
    ...fresh.map((photo) => () => upload(device, photo)),
    ...photos.filter(({ id }) => !here.has(id)).map((photo) => () => download(device, photo, giveWay)),
    ...failed.map((photo) => () => upload(device, photo)),
  ];
  let uploaded = false;
  for (const transfer of queue) {
    if (giveWay()) break;
    if (await transfer()) uploaded = true;
  }
  if (uploaded) await syncAgain();
}
