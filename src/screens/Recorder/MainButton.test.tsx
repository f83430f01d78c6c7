import { sendInput } from '@/store/recorder/recorderActions';
import {
  advanceClock,
  getStoredTimes,
  pressVolumeKey,
  renderRecorder,
} from '@test/recorderControls';
import { pressControl, runAndSettle } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const BUTTON_FRAME = { left: 16, top: 700, width: 358, height: 96 };
const OUTSIDE_PAGE_Y = 300;

/** Calls the responder handlers, so that the touch passes through React Native's Pressability. */
async function touchButton(name) {
  const button = screen.getByRole('button', { name });
  const { left, top, width, height } = BUTTON_FRAME;
  const currentTarget = { measure: (report) => report(0, 0, width, height, left, top) };
  const { props } = button;

  function dispatchTouch(handlerName, pageY = top + 10) {
    const event = { currentTarget, nativeEvent: { pageX: 100, pageY }, persist: () => {} };
    return runAndSettle(() => props[handlerName](event));
  }

  await dispatchTouch('onResponderGrant');
  return {
    moveOutside: () => dispatchTouch('onResponderMove', OUTSIDE_PAGE_Y),
    moveInside: () => dispatchTouch('onResponderMove'),
    release: () => dispatchTouch('onResponderRelease'),
  };
}

function sendVolumeUp(phase) {
  return runAndSettle(() => sendInput({ type: 'key', key: 'volumeUp', phase }));
}

beforeEach(() => renderRecorder());

describe('3 s into step A', () => {
  beforeEach(async () => {
    await pressVolumeKey('volumeDown');
    await advanceClock(3_000);
  });

  test('a touch ends the step at touch-down', async () => {
    const touch = await touchButton('Next step');
    await advanceClock(200);
    await touch.release();
    expect(getStoredTimes()).toEqual([[1, 'A', 'step', 3_000]]);
  });

  test('a finger that slides off and back is one press', async () => {
    const touch = await touchButton('Next step');
    for (const gesture of [touch.moveOutside, touch.moveInside, touch.release]) {
      await advanceClock(150);
      await gesture();
    }
    await advanceClock(150);
    expect(getStoredTimes()).toEqual([[1, 'A', 'step', 3_000]]);
  });

  test('a hold that slides off opens an interruption', async () => {
    const touch = await touchButton('Next step');
    await advanceClock(200);
    await touch.moveOutside();
    await advanceClock(800);
    await touch.release();
    expect(screen.getByRole('heading', { name: 'Interruption' })).toBeVisible();
  });

  test('locking the screen during a touch leaves the clock running', async () => {
    await touchButton('Next step');
    await pressControl('Lock the screen');
    await advanceClock(2_000);
    expect(screen.getByRole('timer')).toHaveTextContent('2.00 s');
  });
});

test('releasing Start does not cut a hold of the real key short', async () => {
  const touch = await touchButton('Start');
  await advanceClock(1_000);
  await sendVolumeUp('down');
  await advanceClock(200);
  await touch.release();
  await advanceClock(800);
  await sendVolumeUp('up');
  expect(screen.getByRole('heading', { name: 'Interruption' })).toBeVisible();
});

test('a screen reader can activate the button without a touch', async () => {
  await pressControl('Start');
  await advanceClock(3_000);
  await pressControl('Next step');
  expect(getStoredTimes()).toEqual([[1, 'A', 'step', 3_000]]);
});
