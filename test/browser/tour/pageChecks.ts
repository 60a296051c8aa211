// Playwright serialises each function and runs it in the page, so none may use module scope.

export function findSmallTargets(controls: Element[], minSize: number) {
  return controls.flatMap(control => {
    const { offsetWidth: width, offsetHeight: height } = control as HTMLElement;
    const name = control.ariaLabel ?? control.textContent;
    return Math.min(width, height) < minSize ? `${width}×${height} target: ${name}` : [];
  });
}

/** Text that is cut to one line, split inside a word or outside its container's width. */
export function findClippedText(elements: Element[]) {
  function isOutsideAncestor(element: Element) {
    const { left, right } = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflowX === 'auto') return false;
      const bounds = parent.getBoundingClientRect();
      const isContainer = parent.role !== null || getComputedStyle(parent).overflowX === 'hidden';
      if (isContainer && (left < bounds.left - 1 || right > bounds.right + 1)) return true;
    }
    return false;
  }

  function hasSplitWord(node: Node) {
    // An address or an identifier may be longer than a line.
    return [...node.textContent!.matchAll(/(?<!\S)\p{L}{2,}(?=[.,:]?(\s|$))/gu)].some(match => {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });
  }

  return elements.flatMap(element => {
    const textNodes = [...element.childNodes].filter(node => node instanceof Text);
    if (textNodes.length === 0 || !element.checkVisibility({ opacityProperty: true })) return [];
    if (element.scrollWidth > element.clientWidth + 1) return `truncated: ${element.textContent}`;
    if (isOutsideAncestor(element)) return `overflowing: ${element.textContent}`;
    return textNodes.some(hasSplitWord) ? `split word: ${element.textContent}` : [];
  });
}

/** Pinned controls that are off screen, and controls whose scroll view is too short to show them. */
export function findUnreachableControls(controls: Element[], minSize: number) {
  function findScrollView(element: Element | null): Element | null {
    if (!element || getComputedStyle(element).overflowY === 'auto') return element;
    return findScrollView(element.parentElement);
  }

  return controls.flatMap(control => {
    const bounds = (findScrollView(control.parentElement) ?? control).getBoundingClientRect();
    const requiredHeight = Math.min(minSize, control.clientHeight);
    const visibleHeight = Math.min(bounds.bottom, innerHeight) - Math.max(bounds.top, 0);
    return visibleHeight + 1 < requiredHeight
      ? `unreachable: ${control.ariaLabel ?? control.textContent}`
      : [];
  });
}

/**
 * Marks `texts` and returns CSS that enlarges each as a phone would at `fontScale`. The browser
 * ignores `maxFontSizeMultiplier` and `allowFontScaling`, so they are read from React's tree.
 */
export function buildLargeTextCss(texts: HTMLElement[], fontScale: number) {
  function findMaxScale(element: Element) {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const rules = texts.map((element, index) => {
    const scale = Math.min(fontScale, findMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  return rules.join('\n');
}
