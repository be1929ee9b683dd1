import { t } from '../i18n/i18n';
import * as device from '../services/device/share';
import { TapNeededError, type OutgoingFile } from '../services/documents/outgoingFile';
import { ask } from './dialog';

async function handOver(way: 'shareFile' | 'saveFile', file: OutgoingFile): Promise<boolean> {
  try {
    return await device[way](file);
  } catch (error) {
    if (!(error instanceof TapNeededError)) throw error;
    const tapped = await ask({
      title: t('documents:ready.title'),
      message: file.name,
      choices: [{ label: t(`documents:ready.${way}`), value: true, kind: 'main' }],
    });
    return tapped ? handOver(way, file) : false;
  }
}

/** Offers a file to other apps, after a second tap if a browser needs one. False means that it went nowhere. */
export const shareFile = (file: OutgoingFile) => handOver('shareFile', file);

/** Lets the user keep a file, and answers as `shareFile` does. */
export const saveFile = (file: OutgoingFile) => handOver('saveFile', file);
