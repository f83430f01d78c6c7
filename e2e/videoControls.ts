import path from 'node:path';

export const LANDSCAPE_VIDEO = path.join(__dirname, '../dev/videos/landscape-29.97fps.mp4');
export const PORTRAIT_VIDEO = path.join(__dirname, '../dev/videos/portrait-25fps.mp4');

/** Runs `openPicker` and answers the file chooser with `file`, a path or a Playwright payload. */
export async function chooseFile(page, openPicker, file) {
  const chooser = page.waitForEvent('filechooser');
  await openPicker();
  await (await chooser).setFiles(file);
}

/** Decodes the frame index from the pixels that the player shows. Null while it loads or seeks. */
export function readDisplayedFrameIndex(page) {
  return page.locator('video').evaluate((video) => {
    if (video.seeking || video.readyState < video.HAVE_CURRENT_DATA) return null;
    const { videoWidth: width, videoHeight: height } = video;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(video, 0, 0);
    const topRow = context.getImageData(0, 8, width, 1).data;
    const BIT_COUNT = 12;
    let frameIndex = 0;
    for (let bitIndex = 0; bitIndex < BIT_COUNT; bitIndex += 1) {
      const x = Math.floor(((bitIndex + 0.5) * width) / BIT_COUNT);
      if (topRow[4 * x] > 160) frameIndex += 2 ** bitIndex;
    }
    return frameIndex;
  });
}
