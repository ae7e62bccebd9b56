const SMALL_PHONE = { width: 360, height: 640 };
const LARGE_TEXT_SCALE = 1.3;

async function setDeviceLanguage(page, language) {
  await page.evaluate((value) => {
    Object.defineProperty(navigator, 'languages', { value: [value], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, language);
}

/** Approximates a phone's text size setting, which a browser does not have. */
async function enlargeText(page) {
  await page.evaluate((scale) => {
    const texts = [...document.querySelectorAll('[dir="auto"]:not([aria-hidden])')];
    const sizes = texts
      .map((text) => getComputedStyle(text))
      .map(({ fontSize, lineHeight }) => ({ fontSize, lineHeight }));
    texts.forEach((text, index) => {
      text.style.fontSize = `calc(${sizes[index].fontSize} * ${scale})`;
      text.style.lineHeight = `calc(${sizes[index].lineHeight} * ${scale})`;
    });
  }, LARGE_TEXT_SCALE);
}

/** Waits for the render that a change of size, scheme or language causes. */
export async function waitForRender(page) {
  for (let frameIndex = 0; frameIndex < 3; frameIndex++)
    await page.evaluate(() => new Promise(requestAnimationFrame));
}

export async function captureScreen(page) {
  await waitForRender(page);
  return page.screenshot();
}

/** The phone images are light, dark, small in Portuguese, and small in Spanish with large text. */
export async function captureVariants(page) {
  const light = await captureScreen(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  const dark = await captureScreen(page);
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize({ width: 1280, height: 800 });
  const desktopImage = await captureScreen(page);
  await page.setViewportSize(SMALL_PHONE);
  await setDeviceLanguage(page, 'pt-PT');
  const small = await captureScreen(page);
  await setDeviceLanguage(page, 'es');
  await waitForRender(page);
  await enlargeText(page);
  return { phoneImages: [light, dark, small, await captureScreen(page)], desktopImage };
}
