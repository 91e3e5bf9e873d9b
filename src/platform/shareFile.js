import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

/** Resolves when the share sheet closes, shared or not: the system does not say which. */
export async function shareFile({ name, text, mimeType, title }) {
  if (!(await Sharing.isAvailableAsync())) throw new Error('Sharing is unavailable');
  const file = new File(Paths.cache, name);
  file.write(text);
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: title });
}
