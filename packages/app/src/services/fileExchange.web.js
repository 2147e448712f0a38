// Safari asks before a download, and needs the address until it is answered.
const DOWNLOAD_LIFE_MS = 60_000;

export const openPicked = ({ file, uri }) => ({
  size: file.size,
  read: async () => new Uint8Array(await file.arrayBuffer()),
  release: () => URL.revokeObjectURL(uri)
});

export const shareFile = async ({ name, mimeType, text }) => {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LIFE_MS);
};

/** A browser keeps no copies. */
export const eraseCopies = async () => {};
