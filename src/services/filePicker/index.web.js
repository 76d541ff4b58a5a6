import {getDocumentAsync} from 'expo-document-picker';

export async function pickText(checkSize) {
  const {assets} = await getDocumentAsync({base64: false});
  if (!assets) {
    return null;
  }
  const [{uri, file}] = assets;
  URL.revokeObjectURL(uri);
  checkSize(file.size);
  return file.text();
}
