export type SharedFile = {
  uri: string;
  fileName: string;
  /** Read by Android. */
  mimeType: string;
  /** Read by iOS. */
  uniformTypeIdentifier: string;
};

export type Sharing = {
  isAvailable: () => Promise<boolean>;
  /** Resolves when the share sheet closes. Neither platform reports whether the file was sent. */
  shareFile: (file: SharedFile) => Promise<void>;
};
