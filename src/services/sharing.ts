import { shareAsync } from 'expo-sharing';
import { Platform, Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface Sharing {
  /** Opens the share sheet with a picture of `view`. The picture must hold everything that `message` says. */
  shareViewImage(view: View, message: string): Promise<void>;
}

export const deviceSharing: Sharing = {
  async shareViewImage(view, message) {
    const path = await captureRef(view, { format: 'png' });
    // view-shot returns a bare path on iOS and a file URL on Android.
    if (Platform.OS === 'ios') {
      await Share.share({ url: `file://${path}`, message });
    } else {
      // Android's file share carries no text.
      await shareAsync(path, { mimeType: 'image/png', dialogTitle: message });
    }
  },
};
