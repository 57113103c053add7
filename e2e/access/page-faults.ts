/**
 * Runs in the page, so it refers to nothing outside itself. Lists what is too small to tap, cut off, drawn over
 * other text, or left with no room to scroll in, within `root`.
 */
export function pageFaults(root) {
  const TOUCH = 44;
  const faults = [];
  const nameOf = (element) => `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
  const all = [...root.querySelectorAll('*')].filter((element) => element.checkVisibility());
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);
  const ancestor = (element, matches) => {
    for (let up = element.parentElement; up && root.contains(up); up = up.parentElement)
      if (matches(up)) return up;
    return null;
  };
  const isPastEdge = (element, box) => {
    if (ancestor(element, (up) => scrolls(up, 'X'))) return false;
    const card = ancestor(element, (up) => getComputedStyle(up).backgroundColor !== 'rgba(0, 0, 0, 0)');
    const { left, right } = (card ?? root).getBoundingClientRect();
    return box.left < Math.max(left, 0) - 1 || box.right > Math.min(right, innerWidth) + 1;
  };

  const TARGETS = 'input, textarea, button, a, [role=tab], [role=radio], [role=checkbox], [role=switch]';
  for (const target of all.filter((element) => element.matches(TARGETS))) {
    const box = target.getBoundingClientRect();
    if (Math.min(box.width, box.height) < TOUCH - 0.5)
      faults.push(`${nameOf(target)} is ${Math.round(box.width)}×${Math.round(box.height)}`);
    if (isPastEdge(target, box)) faults.push(`${nameOf(target)} runs past the edge`);
  }

  const lines = [];
  for (const element of all) {
    if (scrolls(element, 'Y') && element.clientHeight < Math.min(TOUCH, element.scrollHeight))
      faults.push(`${nameOf(element)} has ${element.clientHeight} px to scroll in`);
    const text = [...element.childNodes].find((node) => node.nodeType === Node.TEXT_NODE && node.data.trim());
    if (!text || element.matches('textarea')) continue;
    const range = document.createRange();
    range.selectNodeContents(element);
    const isCut =
      element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 8;
    if (getComputedStyle(element).overflowX !== 'visible' && isCut) {
      // A long name may end in an ellipsis, once enough of it shows to know it by.
      // A phone shrinks the text of a widget's picture to fit, which a browser cannot do.
      if (element.textContent.length < 40 && !element.closest('[data-testid^=widget]'))
        faults.push(`${nameOf(element)} is cut off`);
      continue;
    }
    if (isPastEdge(element, range.getBoundingClientRect()))
      faults.push(`${nameOf(element)} runs past the edge`);
    const layer = ancestor(element, (up) => scrolls(up, 'Y') || up.role === 'status');
    for (const box of range.getClientRects()) lines.push({ element, layer, box });
    // Only a word that is longer than any in the app's own texts may be broken.
    for (const { 0: word, index } of text.data.matchAll(/[^\s\-–/]+/g)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      if (word.length <= 14 && new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
        faults.push(`"${word}" is broken across lines`);
    }
  }
  for (const [index, a] of lines.entries()) {
    for (const b of lines.slice(index + 1)) {
      const across = Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left);
      const down = Math.min(a.box.bottom, b.box.bottom) - Math.max(a.box.top, b.box.top);
      const isApart = a.layer !== b.layer || a.element.contains(b.element);
      if (!isApart && across > 2 && down > 8)
        faults.push(`${nameOf(a.element)} overlaps ${nameOf(b.element)}`);
    }
  }
  return [...new Set(faults)];
}

/** Runs in the page. Lists the fields that cannot be scrolled into view, and the fixed buttons that are out of it. */
export function outOfReach(root) {
  const isFixed = (element) =>
    element === root || (getComputedStyle(element).overflowY !== 'auto' && isFixed(element.parentElement));
  const controls = [...root.querySelectorAll('input, button')].filter(
    (control) => control.checkVisibility() && (control.matches('input') || isFixed(control)),
  );
  return controls.flatMap((control) => {
    control.scrollIntoView({ block: 'nearest', inline: 'nearest' });
    const { left, top, width, height } = control.getBoundingClientRect();
    const heights = control.matches('input') ? [0.2, 0.8] : [0.5];
    const isHit = (share) =>
      control.contains(document.elementFromPoint(left + width / 2, top + height * share));
    return control.disabled || heights.every(isHit)
      ? []
      : `"${control.ariaLabel ?? control.textContent}" is out of reach`;
  });
}
