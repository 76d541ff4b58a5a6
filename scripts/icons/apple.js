import {dark, light} from '../../src/assets/styles/palettes.js';

const PHONE = 'ios/WorkdayBreak/Assets.xcassets';
const WATCH = 'ios/WorkdayBreakWatch/Assets.xcassets';
const SPLASH_POINTS = 192;
const WHEN_DARK = [{appearance: 'luminosity', value: 'dark'}];

const contents = (fields) =>
  `${JSON.stringify({...fields, info: {author: 'xcode', version: 1}}, null, 2)}\n`;

function colour(hex, appearances) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => `0x${pair}`);
  const components = {alpha: '1.000', red, green, blue};
  return {
    appearances,
    color: {'color-space': 'srgb', components},
    idiom: 'universal',
  };
}

async function draw(page, side, options) {
  await page.setViewportSize({width: side, height: side});
  return page.screenshot(options);
}

const catalogue = (folder, platform, icon) => ({
  [`${folder}/Contents.json`]: contents(),
  [`${folder}/AppIcon.appiconset/icon.png`]: icon,
  [`${folder}/AppIcon.appiconset/Contents.json`]: contents({
    images: [
      {filename: 'icon.png', idiom: 'universal', platform, size: '1024x1024'},
    ],
  }),
});

async function splashMark(page, folder) {
  const files = {};
  const images = [];
  for (const [name, palette] of Object.entries({light, dark})) {
    for (const scale of [2, 3]) {
      const filename = `${name}@${scale}x.png`;
      files[`${folder}/${filename}`] = await draw(page, SPLASH_POINTS * scale, {
        omitBackground: true,
        style: `rect {fill: none} g {stroke: ${palette.primary}}`,
      });
      images.push({
        appearances: palette.dark ? WHEN_DARK : undefined,
        filename,
        idiom: 'universal',
        scale: `${scale}x`,
      });
    }
  }
  return {...files, [`${folder}/Contents.json`]: contents({images})};
}

/** Both asset catalogues by path, from a page that shows the icon. */
export async function appleFiles(page) {
  const icon = await draw(page, 1024);
  return {
    ...catalogue(PHONE, 'ios', icon),
    ...catalogue(WATCH, 'watchos', icon),
    ...(await splashMark(page, `${PHONE}/SplashMark.imageset`)),
    [`${PHONE}/Ground.colorset/Contents.json`]: contents({
      colors: [colour(light.background), colour(dark.background, WHEN_DARK)],
    }),
    [`${WATCH}/AccentColor.colorset/Contents.json`]: contents({
      colors: [colour(dark.primary)],
    }),
  };
}
