export type PickedDocument = {
  /** The space that `importToCache` takes up. 0 if it only moves the file, or the size is unknown. */
  copySizeBytes: number;
  /** Resolves to a URI for `Files.openPickedReader`. A large file can take minutes. */
  importToCache: () => Promise<string>;
};

export type DocumentPicker = {
  /** Resolves to null if the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
};
