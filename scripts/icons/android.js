import {dark, light} from '../../src/assets/styles/palettes.js';

const SHARED = 'android/icons';
const PHONE = 'android/app/src/main/res';
const HEADER = '<!-- Made by scripts/icons.js. -->';
const SIDE = 108;
// A launcher shows the middle 72 of an adaptive icon's 108.
const LAUNCHER_SCALE = 0.667;
// The ring fills 22 of a status bar icon's 24.
const STATUS_BAR_SCALE = 1.375;

const readStrokes = (page) =>
  page.locator('g > *').evaluateAll((shapes) =>
    shapes.map((shape) => {
      const {strokeWidth, strokeOpacity, strokeLinecap} =
        globalThis.getComputedStyle(shape);
      const [cx, cy, r] = ['cx', 'cy', 'r'].map((name) =>
        Number(shape.getAttribute(name)),
      );
      // A vector drawable has no circle.
      const circle = `M${cx - r} ${cy}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0z`;
      return {
        pathData: shape.getAttribute('d') ?? circle,
        strokeAlpha: strokeOpacity,
        strokeLineCap: strokeLinecap,
        strokeWidth: parseFloat(strokeWidth),
      };
    }),
  );

const attributes = (values) =>
  Object.entries(values)
    .map(([name, value]) => `android:${name}="${value}"`)
    .join(' ');

const vector = (strokes, sideDp, scale, strokeColor) => `${HEADER}
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  ${attributes({width: `${sideDp}dp`, height: `${sideDp}dp`, viewportWidth: SIDE, viewportHeight: SIDE})}>
  <group ${attributes({pivotX: SIDE / 2, pivotY: SIDE / 2, scaleX: scale, scaleY: scale})}>
${strokes.map((stroke) => `    <path ${attributes({...stroke, strokeColor})} />`).join('\n')}
  </group>
</vector>
`;

const colours = (values) => `${HEADER}
<resources>
${Object.entries(values)
  .map(([name, value]) => `  <color name="${name}">${value}</color>`)
  .join('\n')}
</resources>
`;

const theme = ({background, primary}) =>
  colours({app_background: background, app_primary: primary});

/** Android's resources by path, from a page that shows the icon. */
export async function androidFiles(page) {
  const strokes = await readStrokes(page);
  const ground = await page.locator('rect').getAttribute('fill');
  const ink = await page.locator('g').getAttribute('stroke');
  const launcher = vector(strokes, SIDE, LAUNCHER_SCALE, ink);
  const statusBar = vector(strokes, 24, STATUS_BAR_SCALE, ink);
  const splash = vector(strokes, 288, LAUNCHER_SCALE, '@color/app_primary');
  return {
    [`${SHARED}/drawable/ic_launcher_foreground.xml`]: launcher,
    [`${SHARED}/drawable/ic_notification.xml`]: statusBar,
    [`${SHARED}/values/icon.xml`]: colours({ic_launcher_background: ground}),
    [`${PHONE}/drawable/splash_mark.xml`]: splash,
    [`${PHONE}/values/colors.xml`]: theme(light),
    [`${PHONE}/values-night/colors.xml`]: theme(dark),
  };
}
