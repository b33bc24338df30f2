function makeScrollViewsFocusable(root: HTMLElement): void {
  for (const element of [root, ...root.querySelectorAll('div')]) {
    const isScrollView = getComputedStyle(element).overflow.includes('auto');
    if (isScrollView && !element.querySelector('input, [tabindex="0"]')) element.tabIndex = 0;
  }
}

/** A browser's keyboard scrolls a view only when the view or one of its children has the focus. */
export function enableKeyboardScrolling(): void {
  const observer = new MutationObserver((mutations) => {
    for (const node of mutations.flatMap(({ addedNodes }) => [...addedNodes])) {
      if (node instanceof HTMLElement) makeScrollViewsFocusable(node);
    }
  });
  observer.observe(document.body, { childList: true, subtree: true });
}
