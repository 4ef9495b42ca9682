import html2canvas from 'html2canvas';

import type { ShareSheet } from '@/services/media';

function downloadUrl(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
}

function downloadText(fileName: string, mimeType: string, text: string): void {
  downloadUrl(fileName, URL.createObjectURL(new Blob([text], { type: mimeType })));
}

/** Downloads what a phone would hand to its share sheet. */
export const shareSheet: ShareSheet = {
  shareText: async (text) => downloadText('shared.txt', 'text/plain', text),
  shareFile: async ({ name, mimeType, content }) => downloadText(name, mimeType, content),
  async shareImage({ name, view, pixelWidth, pixelHeight }) {
    // In react-native-web, the ref of a view is its DOM element.
    const element = view.current as unknown as HTMLElement;
    const scale = pixelWidth / element.getBoundingClientRect().width;
    const capture = await html2canvas(element, { scale, logging: false });
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: pixelWidth, height: pixelHeight });
    canvas.getContext('2d')?.drawImage(capture, 0, 0, pixelWidth, pixelHeight);
    downloadUrl(name, canvas.toDataURL('image/png'));
  },
};
