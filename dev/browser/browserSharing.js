import { setStringAsync } from 'expo-clipboard';

function downloadFile(uri, fileName) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

async function shareTextFile({ fileName, mimeType, text }) {
  downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName);
}

/** Downloads what a phone would pass to its share sheet. */
export const browserSharing = {
  copyText: (text) => setStringAsync(text),
  shareText: (text) => shareTextFile({ fileName: 'message.txt', mimeType: 'text/plain', text }),
  shareFile: async ({ uri, mimeType }) => downloadFile(uri, `secantly.${mimeType.split('/')[1]}`),
  shareTextFile,
  removeSharedFiles: async () => {},
};
