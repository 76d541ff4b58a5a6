import {AppPage} from './AppPage.js';

const MOST_PRESSES = 150;

/** Runs in the page: the key that moves the focus toward an element, or null once it is there. */
function keyToward(element) {
  if (element === document.activeElement) {
    return null;
  }
  const all = [...document.querySelectorAll('*')];
  return all.indexOf(element) > all.indexOf(document.activeElement)
    ? 'Tab'
    : 'Shift+Tab';
}

/** Runs in the page: what is wrong with where the focus is, if anything. */
function focusFault() {
  const element = document.activeElement;
  const hidden = element.closest('[aria-hidden="true"]');
  const unmarked =
    element !== document.body &&
    getComputedStyle(element).outlineStyle === 'none';
  return hidden || unmarked ? [element.cloneNode().outerHTML] : [];
}

/** The app for someone with no pointer: every control is reached by Tab and pressed by Space. */
export class KeyboardUser extends AppPage {
  /** Elements that took the focus while hidden, or without showing it. */
  faults = [];

  async reach(control) {
    for (let presses = 0; presses < MOST_PRESSES; presses++) {
      const key = await control.evaluate(keyToward);
      if (!key) {
        return;
      }
      await this.page.keyboard.press(key);
      this.faults.push(...(await this.page.evaluate(focusFault)));
    }
    throw new Error(`Tab does not reach ${control}`);
  }

  async activate(control) {
    await this.reach(control);
    await this.page.keyboard.press('Space');
  }

  async type(name, text) {
    await this.reach(this.control('textbox', name));
    await this.page.keyboard.press('ControlOrMeta+A');
    await this.page.keyboard.insertText(text);
  }
}
