const FRAME_SECONDS = 0.016;

export async function doubleTapPoint(page, x, y) {
  const session = await page.context().newCDPSession(page);
  const touchEvents = [
    { type: 'touchStart', touchPoints: [{ x, y }] },
    { type: 'touchEnd', touchPoints: [] },
  ];
  // Queued together, so that a busy machine cannot separate the taps.
  await Promise.all(
    [...touchEvents, ...touchEvents].map((event) =>
      session.send('Input.dispatchTouchEvent', event),
    ),
  );
}

export async function doubleTapElement(locator) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  await doubleTapPoint(locator.page(), x + width / 2, y + height / 2);
}

/** Drags `distance` points sideways (negative is forward) over `frameCount` frames, then rests for `restFrameCount`. */
export async function swipePage(
  page,
  { distance = -200, frameCount = 8, restFrameCount = 0 } = {},
) {
  const session = await page.context().newCDPSession(page);
  const startX = distance < 0 ? 350 : 40;
  let timestamp = Date.now() / 1000;

  async function dispatchTouch(type, touchPoints) {
    timestamp += FRAME_SECONDS;
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }

  await dispatchTouch('touchStart', [{ x: startX, y: 400 }]);
  for (let frame = 1; frame <= frameCount + restFrameCount; frame += 1) {
    const x = startX + distance * Math.min(1, frame / frameCount);
    // The browser drops a move to the same point, so the finger also moves a little vertically.
    await dispatchTouch('touchMove', [{ x, y: 400 + (frame % 2) }]);
  }
  await dispatchTouch('touchEnd', []);
}
