/** `uri` names a copy in the app's cache. Release it with `Files.releasePickedFile`. */
export type PickedVideo = {
  uri: string;
  /** Lower case, without the dot. */
  extension: string;
  /** These three are 0 for a file that is no playable video. */
  durationMs: number;
  width: number;
  height: number;
};

export type VideoPickResult =
  { status: 'picked'; video: PickedVideo } | { status: 'cancelled' | 'denied' | 'unplayable' };

export type VideoPicker = {
  /** Opens the gallery, after asking for permission on a platform that has one. */
  pickVideo: () => Promise<VideoPickResult>;
};
