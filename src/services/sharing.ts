import { shareAsync } from 'expo-sharing';
import { Platform, Share, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

export interface Sharing {
  /** Opens the share sheet with a picture of `view`. The picture must hold everything that `message` says. */
  shareViewImage(view: View, message: string): Promise<void>;
  /** Deletes the pictures. Not right after a share, because the receiving app can read the file later. */
  deleteSharedImages(): void;
}

const sharedPaths: string[] = [];

export const deviceSharing: Sharing = {
  async shareViewImage(view, message) {
    const path = await captureRef(view, { format: 'png' });
    sharedPaths.push(path);
    // view-shot returns a bare path on iOS and a file URL on Android.
    if (Platform.OS === 'ios') {
      await Share.share({ url: `file://${path}`, message });
    } else {
      // Android's file share carries no text.
      await shareAsync(path, { mimeType: 'image/png', dialogTitle: message });
    }
  },
  deleteSharedImages: () => sharedPaths.splice(0).forEach(releaseCapture),
};
