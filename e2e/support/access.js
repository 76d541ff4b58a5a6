import {AxeBuilder} from '@axe-core/playwright';
import {expect, test} from './index.js';

const LOOKS = {
  light: {colorScheme: 'light'},
  dark: {colorScheme: 'dark'},
  small: {colorScheme: 'dark', viewport: {width: 320, height: 568}},
  'large-text': {
    colorScheme: 'light',
    viewport: {width: 320, height: 640},
    textScale: 2,
  },
};

/** Text that runs off the side of the screen or of its box, and controls too small for a thumb. */
function findLayoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const clipped = shown('[dir="auto"]:not(input, textarea)').filter((text) => {
    const {left, right} = text.getBoundingClientRect();
    return (
      left < -1 ||
      right > innerWidth + 1 ||
      text.scrollWidth > text.clientWidth + 1
    );
  });
  const small = shown(
    'button, input, [role=button], [role=radio], [role=switch], [role=checkbox], [role=tab]',
  ).filter(
    (control) => Math.min(control.offsetWidth, control.offsetHeight) < 44,
  );
  return [
    ...clipped.map((text) => `clipped: ${text.textContent}`),
    ...small.map(
      (control) => `small: ${control.ariaLabel ?? control.textContent}`,
    ),
  ];
}

/**
 * Runs a walk through some screens in each look. At each stop, `check(name)`
 * runs axe and the layout checks, and saves a picture if SCREENSHOTS names a folder.
 */
export function tour(title, walk) {
  for (const [look, {colorScheme, viewport, textScale = 1}] of Object.entries(
    LOOKS,
  )) {
    test(`${title} is accessible: ${look}`, async ({app, page}) => {
      await page.emulateMedia({colorScheme, reducedMotion: 'reduce'});
      await page.setViewportSize(viewport ?? page.viewportSize());
      await app.setTextScale(textScale);
      await walk(app, async (name) => {
        const {violations} = await new AxeBuilder({page})
          .setLegacyMode()
          .analyze();
        if (process.env.SCREENSHOTS) {
          await page.screenshot({
            path: `${process.env.SCREENSHOTS}/${name}.${look}.png`,
          });
        }
        const findings = violations.flatMap(({id, nodes}) =>
          nodes.map(({html}) => `${id}: ${html}`),
        );
        expect
          .soft([...findings, ...(await page.evaluate(findLayoutFaults))], name)
          .toEqual([]);
      });
    });
  }
}
