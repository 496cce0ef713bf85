// These functions run in the page, so they cannot refer to anything outside themselves.

/** Describes each visible control that lacks a role, a name, a state or `minSize` points. */
export function findControlDefects(minSize: number) {
  const stateByRole = { tab: 'aria-selected', radio: 'aria-checked', checkbox: 'aria-checked' };
  const controls = document.querySelectorAll('button, input, textarea, [tabindex="0"]');
  return [...controls].flatMap((control: HTMLElement) => {
    if (!control.checkVisibility() || control.closest('[aria-hidden="true"]')) return [];
    const name = control.ariaLabel ?? control.innerText.replace(/\p{Co}/gu, '').trim();
    const { offsetWidth: width, offsetHeight: height, role } = control;
    if (role === 'presentation' || role === 'none' || height === 0) return [];
    // The pins of the simulated map stand in for the platform's markers.
    if (name.startsWith('Pin: ')) return [];
    const stateAttribute = stateByRole[role];
    return [
      control.tagName === 'DIV' && !role && 'no role',
      name === '' && 'no name',
      stateAttribute && !control.hasAttribute(stateAttribute) && `no ${stateAttribute}`,
      // A switch is the platform's control, which has a different size on a phone.
      role !== 'switch' && Math.min(width, height) < minSize && `target ${width}x${height}`,
    ]
      .filter(Boolean)
      .map((defect) => `${defect}: ${name || control.outerHTML.slice(0, 120)}`);
  });
}

/** Describes each visible text that is truncated, or that wraps inside a word or a number. */
export function findTextDefects() {
  const defects = new Set<string>();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const { currentNode: node } = walker;
    const element = node.parentElement;
    if (!element.checkVisibility() || element.closest('[aria-hidden="true"]')) continue;
    const hasHiddenLine = element.scrollHeight > element.clientHeight * 1.3;
    if (element.scrollWidth > element.clientWidth || hasHiddenLine)
      defects.add(`truncated: ${element.textContent}`);
    for (const word of node.textContent.matchAll(/[\p{L}\p{M}]+|\d[\d.,]*\d/gu)) {
      // Chinese and Japanese wrap between any two characters.
      if (/[\p{sc=Han}\p{sc=Hiragana}]/u.test(word[0])) continue;
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lineTops.size > 1) defects.add(`broken word: ${word[0]}`);
    }
  }
  return [...defects];
}
