export type PickedDocument = {
  /** Resolves to a URI for `Files.openPickedReader`. A large file can take minutes. */
  importToCache: () => Promise<string>;
};

export type DocumentPicker = {
  /** Resolves to null if the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
};
