import type { Sharing } from '@/services/sharing';
import { toPng } from 'html-to-image';

/** Downloads what the share sheet would offer. */
export const fakeSharing: Sharing = {
  async shareViewImage(view, message) {
    console.info(`Share: ${message}`);
    const link = document.createElement('a');
    link.download = 'pass.png';
    link.href = await toPng(view as unknown as HTMLElement, { pixelRatio: 2 });
    link.click();
  },
  deleteSharedImages: () => undefined,
};
