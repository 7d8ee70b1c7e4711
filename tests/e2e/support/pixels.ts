import type { Locator, Page } from '@playwright/test';

export function getPreview(page: Page) {
  return page.getByRole('img', { name: /^Jacket preview/ });
}

/** Returns how many pixels of `locator`, as it appears on screen, are strongly red and strongly green. */
export async function countColoredPixels(locator: Locator) {
  const png = (await locator.screenshot()).toString('base64');
  return locator.page().evaluate(async (base64) => {
    const bitmap = await createImageBitmap(await (await fetch(`data:image/png;base64,${base64}`)).blob());
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    const counts = { red: 0, green: 0 };
    for (let offset = 0; offset < data.length; offset += 4) {
      const [red, green, blue] = data.subarray(offset, offset + 3);
      if (red > Math.max(green, blue) + 90) counts.red++;
      if (green > red + 60) counts.green++;
    }
    return counts;
  }, png);
}
