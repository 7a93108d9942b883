import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** react-native-web drops these props, so they are read from the element's React ancestors. */
function getMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

/** Enlarges text as a phone's text size setting does. A browser has no such setting. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  const scaledElements = new WeakSet<HTMLElement>();

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')) {
      if (!scaledElements.has(element)) {
        scaledElements.add(element);
        const scale = Math.min(fontScale, getMaxFontScale(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}
