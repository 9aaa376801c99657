/** Runs in the page, so it can use nothing from outside its body. Returns one line for each fault of the top screen. */
export function findLayoutFaults() {
  const MIN_TARGET_SIZE = 48;
  const CONTROLS = '[tabindex="0"], button, input, textarea, select';
  const faults = [];
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"], svg');
  const getLabel = (element) => (element.ariaLabel ?? element.textContent).slice(0, 50);

  function isInHorizontalScrollView(element) {
    if (!element) return false;
    return getComputedStyle(element).overflowX === 'auto' || isInHorizontalScrollView(element.parentElement);
  }

  function checkControl(control) {
    const { width, height } = control.getBoundingClientRect();
    // A dialog's focus traps have no size.
    if (width === 0 || height === 0) return;
    if (control.matches('div:not([role])')) faults.push(`No role: ${getLabel(control)}`);
    if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE)
      faults.push(`Target of ${Math.round(width)}×${Math.round(height)}: ${getLabel(control)}`);
  }

  function checkText(node) {
    const element = node.parentElement;
    const isTruncated =
      getComputedStyle(element).overflowX !== 'visible' &&
      (element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 4);
    if (isTruncated) {
      if (node.data.includes('₹')) faults.push(`Truncated amount: ${node.data}`);
      return;
    }
    for (const { 0: word, index } of node.data.matchAll(/[^\s\-–/@]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const boxes = [...range.getClientRects()];
      if (new Set(boxes.map((box) => Math.round(box.top))).size > 1)
        faults.push(`Word split over lines: ${word}`);
      if (boxes.some((box) => box.right > innerWidth) && !isInHorizontalScrollView(element))
        faults.push(`Past the screen's edge: ${word}`);
    }
  }

  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  [...root.querySelectorAll(CONTROLS)].filter(isShown).forEach(checkControl);
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) if (isShown(walker.currentNode.parentElement)) checkText(walker.currentNode);
  return [...new Set(faults)];
}
