import {readFile, unlink} from '@dr.pogodin/react-native-fs';
import {getDocumentAsync} from 'expo-document-picker';
import {Platform} from 'react-native';

/**
 * The text of a file that the user picks, or null if they pick none.
 *
 * @param {(bytes: number) => void} checkSize may throw, before anything is read
 */
export async function pickText(checkSize) {
  // Any type: mail and chat apps often save JSON under another.
  const {assets} = await getDocumentAsync({copyToCacheDirectory: false});
  if (!assets) {
    return null;
  }
  const [{uri, size}] = assets;
  // iOS always hands over a copy, which must not stay behind. Android lends the original.
  const copy = Platform.OS === 'ios' ? decodeURIComponent(uri) : null;
  try {
    checkSize(size);
    return await readFile(copy ?? uri, 'utf8');
  } finally {
    if (copy) {
      await unlink(copy);
    }
  }
}
