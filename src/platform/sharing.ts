interface SharedFile {
  name: string;
  mimeType: string;
  blob: Blob;
}

export interface Sharing {
  /** Resolves to `copied` where there is no share sheet and the clipboard was used instead. */
  shareText(content: { text: string; url?: string }): Promise<'shared' | 'copied' | 'cancelled'>;
  /** Opens the phone's share sheet, or downloads the file in a browser. */
  shareFile(file: SharedFile): Promise<void>;
  copyText(text: string): Promise<void>;
}
