import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');
const shareFile = ({ uri, mimeType }) => shareAsync(uri, { mimeType });

export const deviceSharing = {
  copyText: (text) => setStringAsync(text),
  shareText: (message) => Share.share({ message }),
  shareFile,
  async shareTextFile({ fileName, mimeType, text }) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ overwrite: true, intermediates: true });
    // Bytes are written unchanged, whereas a native string conversion may drop a byte order mark.
    file.write(new TextEncoder().encode(text));
    await shareFile({ uri: file.uri, mimeType });
  },
  /** Removes the copies that `shareTextFile` left in the cache. */
  async removeSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
