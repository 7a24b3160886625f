import type { Page } from '@playwright/test';
import { nextFrames } from './wire';

/** Runs in the page. */
function scaleTextElements(scale: number): void {
  // These match the text that the app renders with `allowFontScaling={false}`.
  const FIXED_SIZE = '[style*="feather"], [role=img][style*=height] *';
  const TAB_LABEL_SIZE = 11;
  const elements = document.querySelectorAll<HTMLElement>('[dir], [dir] span, input, textarea');
  const sizes = [...elements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    if (element.matches(FIXED_SIZE) || fontSize <= TAB_LABEL_SIZE) continue;
    element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
  }
  // `Input` makes room for its label by the font scale.
  const LABEL_MARGIN = 8;
  for (const input of document.querySelectorAll<HTMLElement>(
    ':is(input, textarea)[style*=padding-top]',
  )) {
    const labelHeight = parseFloat(input.style.paddingTop) - LABEL_MARGIN;
    input.style.paddingTop = `${LABEL_MARGIN + labelHeight * scale}px`;
  }
}

/**
 * Multiplies the size of the text on screen by `scale`. It approximates a phone's font scale,
 * which react-native-web lacks.
 */
export async function scaleText(page: Page, scale: number): Promise<void> {
  await page.evaluate(scaleTextElements, scale);
  await nextFrames(page);
}
