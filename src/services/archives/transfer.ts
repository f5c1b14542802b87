import { getDocumentAsync } from 'expo-document-picker';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import type { FileTransfer } from './fileTransfer';
import { createIn, remove, takeIn, transitFolder } from './phoneFiles';

const SHARE_LINK = /^[\w.+-]+:\/\/expo-sharing/;

/** "Open with" brings the file's address. Android's share sheet brings a link, and keeps the file aside. */
function fileAddressIn(url: string): string | undefined {
  if (Platform.OS === 'ios') return url.startsWith('file:') ? url : undefined;
  if (!SHARE_LINK.test(url)) return url.startsWith('content:') ? url : undefined;
  const [payload] = getSharedPayloads();
  clearSharedPayloads();
  return payload?.value.startsWith('content:') ? payload.value : undefined;
}

export const transfer: FileTransfer = {
  async openOutbox(kind) {
    const folder = transitFolder(kind);
    remove(folder);
    return { create: async () => createIn(folder) };
  },
  async pick() {
    // Android's picker would copy on the main thread, which for a large export freezes the app.
    const { assets } = await getDocumentAsync({
      multiple: true,
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    return (assets ?? []).map((asset) => () => takeIn(asset.uri));
  },
  start(onArrival) {
    remove(transitFolder());
    const receive = (url: string | null): void => {
      const address = url && fileAddressIn(url);
      if (address) onArrival(() => takeIn(address));
    };
    void Linking.getInitialURL().then(receive);
    const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
    return () => subscription.remove();
  },
};
