import { waitFor } from '@testing-library/react-native';

/** Waits for the share sheet, and takes the file from the fake so that the next call waits again. */
export async function waitForSharedFile({ sharing }) {
  await waitFor(() => expect(sharing.sharedFiles).not.toEqual([]));
  const file = sharing.sharedFiles.shift();
  return { ...file, text: Buffer.from(file.bytes).toString() };
}
