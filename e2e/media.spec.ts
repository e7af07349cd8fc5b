import { callApi, getSeededUser } from './support/api';
import { createConversation, createMessages } from './support/chat';
import { createMedia } from './support/media';
import { expect, tapButton, test } from './support/test';

const STEP_COUNT = 10;

/** Moves one finger along each of `paths`, a `[startPoint, endPoint]`. */
async function dragFingers(page, paths) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const interpolate = (start, end) => start + ((end - start) * step) / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([start, end], id) => ({
        id,
        x: interpolate(start.x, end.x),
        y: interpolate(start.y, end.y),
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a pinched photo is enlarged, and cannot be dragged off the screen', async ({ openApp }) => {
  const { owner, provider, id, path } = await createConversation();
  await createMessages(provider, id, [{ mediaId: (await createMedia(provider)).id }]);
  const page = await openApp(owner, path, { hasTouch: true });
  await tapButton(page, 'Open photo');
  const photo = page.getByTestId('zoomable');
  await photo.locator('..').hover();
  const getCenterY = async () => {
    const { y, height } = await photo.boundingBox();
    return Math.round(y + height / 2);
  };
  const initialCenterY = await getCenterY();

  await dragFingers(page, [
    [
      { x: 145, y: 450 },
      { x: 45, y: 450 },
    ],
    [
      { x: 245, y: 450 },
      { x: 345, y: 450 },
    ],
  ]);
  await dragFingers(page, [
    [
      { x: 195, y: 200 },
      { x: 195, y: 700 },
    ],
  ]);

  expect((await photo.boundingBox()).width).toBeGreaterThan(1.5 * 390);
  await expect.poll(getCenterY).toBe(initialCenterY);
});

test('a tap on the waveform plays a voice message from that position', async ({ openApp }) => {
  // Its latest conversation has a 10-second voice message, which it has already played.
  const user = await getSeededUser('boarding');
  const [{ id }] = (await callApi(user, 'GET', '/conversations')).items;
  const page = await openApp(user, `/conversation?id=${id}`);
  await page.evaluate(() => {
    const { play } = HTMLAudioElement.prototype;
    HTMLAudioElement.prototype.play = function () {
      window.playedAudio = this;
      return play.call(this);
    };
  });

  await page.getByTestId('waveform').click();

  await page.waitForFunction(() => window.playedAudio?.played.length > 0);
  expect(await page.evaluate(() => window.playedAudio.played.start(0))).toBeCloseTo(5, 0);
});
