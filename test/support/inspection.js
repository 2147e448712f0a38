// What is wrong with a drawn page, as lines of text.
import AxeBuilder from '@axe-core/playwright';

const LOCALE_KEY = /^[a-z]+(\.[a-zA-Z_]+)+$(?<!\.(uz|example|vcf))|{{/gm;

const seriousFaults = async page => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`
    );
};

/** Runs in the page. An ellipsis or a way to scroll excuses a cut. */
export const findCutText = () => {
  const AXES = [
    { overflow: 'overflowX', from: 'left', to: 'right' },
    { overflow: 'overflowY', from: 'top', to: 'bottom' }
  ];
  const isCut = (element, text, { overflow, from, to }) => {
    const leaves = box => text[from] < box[from] - 1 || text[to] > box[to] + 1;
    for (let box = element; box !== document.body; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (style.textOverflow === 'ellipsis') {
        text = box.getBoundingClientRect();
      } else if (/auto|scroll/.test(style[overflow])) {
        return false;
      } else if (style[overflow] !== 'visible' || box.role === 'button') {
        if (leaves(box.getBoundingClientRect())) return true;
      }
    }
    return leaves(new DOMRect(0, 0, innerWidth, innerHeight));
  };

  const found = [];
  const range = document.createRange();
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { parentElement, data } = texts.currentNode;
    if (!parentElement.checkVisibility({ visibilityProperty: true })) continue;
    // Word by word, because the space at a line's end may hang outside.
    const hasCutWord = [...data.matchAll(/\S+/g)].some(({ 0: word, index }) => {
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      const text = range.getBoundingClientRect();
      return AXES.some(axis => isCut(parentElement, text, axis));
    });
    if (hasCutWord) found.push(`cut off: ${data}`);
  }
  return found;
};

/** axe's serious faults, text that is cut off, and untranslated keys. */
export const faultsOn = async page => [
  ...(await seriousFaults(page)),
  ...(await page.evaluate(findCutText)),
  ...((await page.locator('body').innerText()).match(LOCALE_KEY) ?? [])
];
