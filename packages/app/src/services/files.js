import { Refusal } from '@jarang/shared/errors.js';
import { getDocumentAsync } from 'expo-document-picker';

import { eraseCopies, openPicked, shareFile } from './fileExchange';

/** Gives the bytes of a file that the user chooses, or null. */
const pick = async ({ maxBytes }) => {
  // Any type: mail and messenger apps save attachments under the wrong one.
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.length) return null;
  const picked = openPicked(assets[0]);
  try {
    if (picked.size > maxBytes) throw new Refusal('file_too_large');
    return await picked.read();
  } finally {
    picked.release();
  }
};

export const files = { pick, share: shareFile, eraseAll: eraseCopies };
