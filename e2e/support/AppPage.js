export const PHONE = {
  viewport: {width: 390, height: 844},
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
};

/** A Wednesday morning. */
const USUAL_TIME = '2027-01-13T10:00:00+01:00';

/** The app as a user meets it, for the browser flows and the benchmarks. */
export class AppPage {
  constructor(page) {
    this.page = page;
    this.timer = page.getByRole('timer');
    this.stepText = page.getByTestId('step-text');
    this.actionTitle = page.getByTestId('action-title').filter({visible: true});
  }

  control(role, name) {
    return this.page.getByRole(role, {name, exact: true});
  }

  button(name) {
    return this.control('button', name);
  }

  text(words) {
    return this.page.getByText(words).filter({visible: true});
  }

  activate(control) {
    return control.click();
  }

  type(name, text) {
    return this.control('textbox', name).fill(text);
  }

  press(name) {
    return this.activate(this.button(name));
  }

  choose(name) {
    return this.activate(this.control('radio', name));
  }

  toggle(name) {
    return this.activate(this.control('switch', name));
  }

  openTab(name) {
    return this.activate(this.control('tab', name));
  }

  /** Loads the app with a clock that starts at `time` and runs on. With `time: null` it is the real one. */
  async launch({path = '/', time = USUAL_TIME, standIns} = {}) {
    if (time) {
      await this.page.clock.install({time: new Date(time)});
    }
    if (standIns) {
      await this.page.addInitScript(
        (value) => Object.assign(globalThis, {standIns: value}),
        standIns,
      );
    }
    await this.page.goto(path);
  }

  /** A first launch, through onboarding to Now. */
  async begin(options) {
    await this.launch(options);
    await this.press('Accept');
    await this.button('Suggest').waitFor();
  }

  async startSuggested() {
    await this.press('Suggest');
    await this.press('Start');
    await this.timer.waitFor();
  }

  /** Presses Suggest, then Another until the card shows this title. */
  async findOffer(title) {
    await this.press('Suggest');
    const seen = new Set();
    for (
      let shown;
      (shown = await this.actionTitle.textContent()) !== title;
      seen.add(shown)
    ) {
      if (seen.has(shown)) {
        throw new Error(`"${title}" is not on offer`);
      }
      await this.press('Another');
    }
  }

  skipSeconds(seconds) {
    return this.page.clock.fastForward(seconds * 1000);
  }

  /** Stops the date this many seconds on, for exact readings. Timers keep running. */
  async holdClock(seconds = 0) {
    this.heldAtMs ??= await this.page.evaluate(() => Date.now());
    this.heldAtMs += seconds * 1000;
    await this.page.clock.setFixedTime(this.heldAtMs);
  }

  /** Sends the app to the background, or brings it back. */
  setVisible(visible) {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      visible ? 'visible' : 'hidden',
    );
  }

  /** The browser's own text size setting. Call it before `launch`. */
  async setTextScale(scale) {
    const browser = await this.page.context().newCDPSession(this.page);
    await browser.send('Page.enable');
    await browser.send('Page.setFontSizes', {
      fontSizes: {standard: 16 * scale},
    });
  }
}
