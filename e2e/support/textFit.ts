import type { Page } from '@playwright/test';

/** Describes each text on the page that is truncated, or that has a line break inside a word. */
export function findTextFitProblems(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const ROUNDING_TOLERANCE = 1;
    // E-mail addresses, URLs and file names have no spaces, so they may break anywhere.
    const WORD_PATTERN = /(?<![\w@./-])(\p{L}{2,}|\d[\d.,]*\d)(?![\w@]|\.\w)/gu;

    function isTruncated(element: HTMLElement): boolean {
      // A screen's pinned title has a line limit on purpose.
      return (
        element.tagName !== 'H1' &&
        getComputedStyle(element).overflowX !== 'visible' &&
        (element.scrollWidth > element.clientWidth ||
          element.scrollHeight > element.clientHeight + ROUNDING_TOLERANCE)
      );
    }

    function findBrokenWords(node: Node): string[] {
      return [...(node.textContent ?? '').matchAll(WORD_PATTERN)]
        .filter(match => {
          const range = document.createRange();
          range.setStart(node, match.index);
          range.setEnd(node, match.index + match[0].length);
          return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        })
        .map(([word]) => word);
    }

    // react-native-web gives every Text a dir attribute.
    return [...document.querySelectorAll<HTMLElement>('div[dir], h1[dir]')]
      .filter(element => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .flatMap(element => [
        ...(isTruncated(element) ? [`truncated: ${element.textContent}`] : []),
        ...[...element.childNodes]
          .filter(node => node.nodeType === Node.TEXT_NODE)
          .flatMap(findBrokenWords)
          .map(word => `broken word: ${word}`),
      ]);
  });
}
