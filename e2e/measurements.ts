import type { Locator, Page } from '@playwright/test';

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

function decodePng(page: Page, png: Buffer) {
  return page.evaluateHandle(async (base64) => {
    const image = new Image();
    image.src = `data:image/png;base64,${base64}`;
    await image.decode();
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    return context.getImageData(0, 0, image.width, image.height);
  }, png.toString('base64'));
}

/** Returns the distinct colours of `png` as `#rrggbb`. */
export async function listPngColors(page: Page, png: Buffer) {
  return (await decodePng(page, png)).evaluate(({ data }) => {
    const colors = new Set<number>();
    for (let offset = 0; offset < data.length; offset += 4) {
      colors.add((data[offset] << 16) | (data[offset + 1] << 8) | data[offset + 2]);
    }
    return Array.from(colors, (color) => `#${color.toString(16).padStart(6, '0')}`);
  });
}

/** Returns the size of the box around the near-white pixels inside `region` of `png`. */
export async function measureWhitePixels(page: Page, png: Buffer, region: Bounds) {
  return (await decodePng(page, png)).evaluate(({ data, width }, { left, top, right, bottom }) => {
    const columns = new Set<number>();
    const rows = new Set<number>();
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) {
        const offset = 4 * (y * width + x);
        if (Math.min(data[offset], data[offset + 1], data[offset + 2]) < 160) continue;
        columns.add(x);
        rows.add(y);
      }
    }
    const getExtent = (values: Set<number>) => Math.max(...values) - Math.min(...values) + 1;
    return { width: getExtent(columns), height: getExtent(rows) };
  }, region);
}

/** Returns the size, in physical pixels, that the font gives the glyphs of left-aligned `text`. */
export function measureGlyphs(text: Locator) {
  return text.evaluate((element) => {
    const { fontSize, fontFamily, lineHeight } = getComputedStyle(element);
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.font = `${parseFloat(fontSize) * devicePixelRatio}px ${fontFamily}`;
    const lines = element.textContent.split('\n').map((line) => context.measureText(line));
    const baselineSpan = (lines.length - 1) * parseFloat(lineHeight) * devicePixelRatio;
    return {
      width:
        Math.max(...lines.map((line) => line.actualBoundingBoxLeft)) +
        Math.max(...lines.map((line) => line.actualBoundingBoxRight)),
      height:
        lines[0].actualBoundingBoxAscent + baselineSpan + lines.at(-1).actualBoundingBoxDescent,
    };
  });
}

/** Returns the words of `text` that are split across lines or lie partly outside `container`. */
export async function findBrokenWords(text: Locator, container: Locator) {
  return text.evaluate(
    (element, { x, y, width, height }) => {
      const transformScale = element.getBoundingClientRect().width / element.clientWidth;
      const lineHeight = parseFloat(getComputedStyle(element).lineHeight) * transformScale;
      const isBroken = (word: RegExpExecArray) => {
        const range = new Range();
        range.setStart(element.firstChild, word.index);
        range.setEnd(element.firstChild, word.index + word[0].length);
        const { left, right, top, bottom } = range.getBoundingClientRect();
        // The font's own line box is taller than the line height, and its excess holds no glyph.
        const excess = (bottom - top - lineHeight) / 2 + 1;
        const isInside =
          left >= x - 1 &&
          right <= x + width + 1 &&
          top + excess >= y &&
          bottom - excess <= y + height;
        return range.getClientRects().length > 1 || !isInside;
      };
      return [...element.textContent.matchAll(/\S+/g)].filter(isBroken).map(([word]) => word);
    },
    await container.boundingBox(),
  );
}
