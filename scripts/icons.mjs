// Draws every icon and launch image of both apps from assets/icon/frond.svg:
//   node scripts/icons.mjs
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';

const ANDROID = 'android/app/src/main';
const IOS = 'ios/Fernfold/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const svg = readFileSync('assets/icon/frond.svg', 'utf8');

/** A centred square that takes `share` of its parent's width. */
const box = (share, style, content) =>
  `<div style="position: absolute; inset: ${50 - share * 50}%; display: flex; ${style}">${content}</div>`;
const frond = share => box(share, '', svg);
const silhouette = share => box(share, 'filter: brightness(0) invert(1)', svg);
const tile = (share, radius) =>
  box(share, `background: #2B6CB0; border-radius: ${radius}%`, frond(0.76));

// Android: [folder, name, size in dp, drawing]. Launchers show the middle 72 dp of
// an adaptive layer, and Android 12 gives a splash icon 288 dp.
const androidImages = [
  ['mipmap', 'ic_launcher', 48, tile(40 / 48, 18)],
  ['mipmap', 'ic_launcher_round', 48, tile(44 / 48, 50)],
  ['mipmap', 'ic_launcher_foreground', 108, frond(56 / 108)],
  ['mipmap', 'ic_launcher_monochrome', 108, silhouette(52 / 108)],
  ['drawable', 'ic_notification', 24, silhouette(1)],
  ['drawable', 'launch_mark', 288, tile(128 / 288, 50)],
];
const iosIcons = JSON.parse(
  readFileSync(`${IOS}/AppIcon.appiconset/Contents.json`, 'utf8'),
).images;

const browser = await chromium.launch({
  executablePath:
    process.env.CHROMIUM_PATH ||
    execSync('command -v chromium', { encoding: 'utf8' }).trim(),
});
const page = await browser.newPage();

// A drawing that fills its square is saved with no alpha channel, as the App Store requires.
async function draw(path, pixels, html) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(html);
  await page.screenshot({ path, omitBackground: true });
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  for (const [folder, name, size, html] of androidImages) {
    const path = `${ANDROID}/res/${folder}-${density}/${name}.png`;
    await draw(path, size * scale, html);
  }
}
await draw(`${ANDROID}/ic_launcher-playstore.png`, 512, tile(1, 0));

for (const { filename, size, scale } of iosIcons) {
  const pixels = parseFloat(size) * parseFloat(scale);
  await draw(`${IOS}/AppIcon.appiconset/${filename}`, pixels, tile(1, 0));
}
for (const scale of [1, 2, 3]) {
  const path = `${IOS}/LaunchMark.imageset/mark@${scale}x.png`;
  await draw(path, 128 * scale, tile(1, 50));
}

await browser.close();
