import { writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { toSVG } from '@bwip-js/react-native';
import { expect } from '@playwright/test';
import { test } from './support/app';
import { CHROMIUM } from './support/chromium';

const [WIDTH, HEIGHT] = [640, 480];
const VIDEO = join(tmpdir(), `sealbook-label-${process.pid}.y4m`);

test.use({ launchOptions: { ...CHROMIUM, args: [...CHROMIUM.args, `--use-file-for-fake-video-capture=${VIDEO}`] } });

/** Draws a label as the one frame that Chromium's camera shows. */
async function holdUp(page, bcid, text) {
  const brightness = await page.evaluate(
    async ([svg, width, height]) => {
      const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` });
      await image.decode();
      const pen = new OffscreenCanvas(width, height).getContext('2d');
      pen.fillStyle = 'white';
      pen.fillRect(0, 0, width, height);
      pen.drawImage(image, 130, 70, width - 260, height - 140);
      return pen
        .getImageData(0, 0, width, height)
        .data.filter((_, index) => index % 4 === 0)
        .join();
    },
    [toSVG({ bcid, text }), WIDTH, HEIGHT],
  );
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  writeFileSync(
    VIDEO,
    Buffer.concat([header, Buffer.from(brightness.split(',')), Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]),
  );
}

for (const [bcid, symbology, text] of [
  ['code128', 'code128', 'PUMP-0042'],
  ['qrcode', 'qr', 'https://example.org/p/7'],
  ['ean13', 'ean13', '0036000291452'],
  ['datamatrix', 'datamatrix', 'Valve 17/B'],
]) {
  test(`acceptance 7: the real scanner reads a ${symbology} label into the field`, async ({ app, page }) => {
    await holdUp(page, bcid, text);
    await app.panel.getByLabel('Use the computer’s camera').check();
    await app.startWith(['code', 'Barcode']);
    await app.tap('New record', 'Scan');
    await expect(app.field('code')).toHaveValue(text);
    await app.tap('Save');
    expect(await app.exported()).toMatchObject([
      { values: { code: text }, origins: { code: { via: 'scan', symbology } } },
    ]);
  });
}
