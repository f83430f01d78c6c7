import { TaskCancelledError } from '@/domain/task';
import { buildRichStudy } from '@test/reportExample';
import { renderStudyFile } from '@test/reportBuilders';

const FORMATS = ['pdf', 'xlsx', 'csv'];

beforeEach(() => {
  // Every reading of the clock ends the time slice.
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));
});

afterEach(() => jest.mocked(performance.now).mockRestore());

test.each(FORMATS)('a %s export reports a rising progress below 100 %%', async (format) => {
  const ratios = [];
  await renderStudyFile(buildRichStudy(), format, { onProgress: (ratio) => ratios.push(ratio) });
  expect(ratios).toEqual([...ratios].sort((first, second) => first - second));
  expect(ratios.at(-1)).toBeGreaterThan(0.5);
  expect(ratios.at(-1)).toBeLessThan(1);
});

test.each(FORMATS)('a %s export stops when it is cancelled midway', async (format) => {
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: (ratio) => ratio > 0 && controller.abort(),
  };
  await expect(renderStudyFile(buildRichStudy(), format, options)).rejects.toThrow(
    TaskCancelledError,
  );
});
