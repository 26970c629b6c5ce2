import type { Sharing } from '../sharing';

export const webSharing: Sharing = {
  async shareText(content) {
    if (!navigator.share) {
      await navigator.clipboard.writeText(content.url ?? content.text);
      return 'copied';
    }
    try {
      await navigator.share(content);
      return 'shared';
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') {
        return 'cancelled';
      }
      throw error;
    }
  },

  async shareFile({ name, blob }) {
    const url = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), { href: url, download: name }).click();
    URL.revokeObjectURL(url);
  },

  copyText: text => navigator.clipboard.writeText(text),
};
