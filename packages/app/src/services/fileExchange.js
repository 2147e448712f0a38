import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const SHARED_FOLDER = 'Shared';
// Where expo-document-picker puts its copy of a chosen file.
const PICKED_FOLDER = 'DocumentPicker';

export const openPicked = ({ uri }) => {
  const copy = new File(uri);
  return {
    size: copy.size,
    read: () => copy.bytes(),
    release: () => copy.delete()
  };
};

/** The copy stays: Android's receiver may read it after the sheet has closed. */
export const shareFile = async ({ name, mimeType, text }) => {
  const copy = new File(Paths.cache, SHARED_FOLDER, name);
  copy.create({ intermediates: true, overwrite: true });
  copy.write(text);
  await shareAsync(copy.uri, { mimeType });
};

export const eraseCopies = async () => {
  for (const name of [SHARED_FOLDER, PICKED_FOLDER]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
};
