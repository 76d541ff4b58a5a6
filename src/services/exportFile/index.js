import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

// In the cache: it is never backed up, and Android can share from nowhere else.
const FOLDER = `${CachesDirectoryPath}/export`;

export async function discardExport() {
  if (await exists(FOLDER)) {
    await unlink(FOLDER);
  }
}

/**
 * Offers a JSON file to the share sheet. The file stays afterwards, because on
 * Android the sheet can close before the receiver has read it.
 */
export async function handOverExport(name, text) {
  const path = `${FOLDER}/${name}`;
  const {default: Share} = await import('react-native-share');
  await discardExport();
  await mkdir(FOLDER);
  await writeFile(path, text, 'utf8');
  await Share.open({
    url: `file://${path}`,
    type: 'application/json',
    failOnCancel: false,
  });
}
