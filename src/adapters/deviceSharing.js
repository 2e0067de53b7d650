import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const shareFile = ({ uri, mimeType }) => shareAsync(uri, { mimeType });

export const deviceSharing = {
  copyText: (text) => setStringAsync(text),
  shareText: (message) => Share.share({ message }),
  shareFile,
  async shareTextFile({ fileName, mimeType, text }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    // Bytes are written unchanged, whereas a native string conversion may drop a byte order mark.
    file.write(new TextEncoder().encode(text));
    await shareFile({ uri: file.uri, mimeType });
  },
};
