/**
 * Describes each word that is broken across lines, each text that overlaps other content, and each
 * text, drawing or control that extends beyond an ancestor. Runs in the page, so it imports nothing.
 */
export function listLayoutFaults() {
  const TOLERANCE = 1.5;
  const OVERLAY_SELECTOR = "[aria-modal=true], [data-testid=toastAnimatedContainer]";
  const CONTENT_SELECTOR = "svg:not([role=progressbar] svg), [role]:not([role=dialog])";
  const WORD_PATTERN = /[^\s\u00ad/–-]+/g;

  function listAncestors(element) {
    return element === document.body ? [] : [element, ...listAncestors(element.parentElement)];
  }

  /** A navigator keeps its inactive screens mounted behind the active one. */
  function isDisplayed(element) {
    return (
      element.checkVisibility({ opacityProperty: true }) &&
      !listAncestors(element).some(
        (ancestor) => ancestor.ariaHidden === "true" && ancestor.querySelector("h1, [role=alert]"),
      )
    );
  }

  function listLineRects(textNode, start = 0, end = textNode.length) {
    const range = new Range();
    range.setStart(textNode, start);
    range.setEnd(textNode, end);
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  }

  function listWords() {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const words = [];
    while (walker.nextNode()) {
      const textNode = walker.currentNode;
      const parent = textNode.parentElement;
      if (parent.closest("svg") || !isDisplayed(parent)) continue;
      for (const { 0: name, index } of textNode.data.matchAll(WORD_PATTERN)) {
        const rects = listLineRects(textNode, index, index + name.length);
        words.push({ name, parent, rect: rects.at(-1), lineCount: rects.length });
      }
    }
    return words;
  }

  function listElements(selector) {
    return [...document.querySelectorAll(selector)].filter(isDisplayed).map((element) => ({
      name: element.closest("[aria-label]")?.ariaLabel ?? element.textContent,
      parent: element.parentElement,
      rect: element.getBoundingClientRect(),
    }));
  }

  /** Content may extend beyond a scroll view on the axis on which it scrolls. */
  function isOverflowing({ rect, parent }, [startEdge, endEdge, overflowProperty]) {
    for (const ancestor of listAncestors(parent)) {
      const style = getComputedStyle(ancestor);
      if (style[overflowProperty] === "auto" || style.position === "fixed") return false;
      if (["inline", "contents"].includes(style.display)) continue;
      const bounds = ancestor.getBoundingClientRect();
      if (bounds[startEdge] - rect[startEdge] > TOLERANCE) return true;
      if (rect[endEdge] - bounds[endEdge] > TOLERANCE) return true;
    }
    return false;
  }

  /** An overlay covers the screen, and a scroll view clips its content: each is its own layer. */
  function findLayer({ parent }) {
    return listAncestors(parent).find(
      (ancestor) =>
        ancestor.matches(OVERLAY_SELECTOR) || getComputedStyle(ancestor).overflowY === "auto",
    );
  }

  function areOverlapping(first, second) {
    const measureOverlap = (startEdge, endEdge) =>
      Math.min(first.rect[endEdge], second.rect[endEdge]) -
      Math.max(first.rect[startEdge], second.rect[startEdge]);
    return (
      measureOverlap("left", "right") > TOLERANCE &&
      measureOverlap("top", "bottom") > TOLERANCE &&
      findLayer(first) === findLayer(second)
    );
  }

  const words = listWords();
  const drawings = listElements("[role=img] svg");
  const faults = [];
  for (const [wordIndex, word] of words.entries()) {
    if (word.lineCount > 1) faults.push(`"${word.name}" is broken across lines`);
    for (const other of [...words.slice(wordIndex + 1), ...drawings]) {
      if (areOverlapping(word, other)) faults.push(`"${word.name}" overlaps "${other.name}"`);
    }
  }
  for (const item of [...words, ...listElements(CONTENT_SELECTOR)]) {
    if (isOverflowing(item, ["left", "right", "overflowX"]))
      faults.push(`"${item.name}" overflows horizontally`);
    if (isOverflowing(item, ["top", "bottom", "overflowY"]))
      faults.push(`"${item.name}" overflows vertically`);
  }
  return [...new Set(faults)];
}

/** Returns the largest distance by which a view of the top screen can scroll. Runs in the page. */
export function measureScrollRange() {
  const topLayer = document.querySelector("[aria-modal=true]") ?? document.body;
  const scrollRanges = [...topLayer.querySelectorAll("div:not([aria-hidden=true] div)")]
    .filter((element) => getComputedStyle(element).overflowY === "auto")
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...scrollRanges);
}
