import { AccessibilityInfo, type View } from 'react-native';

/** A screen reader ignores a focus request for a view that is not mounted natively yet. */
const FOCUS_DELAY_MS = 300;

/**
 * Moves a screen reader from a paragraph to the selection panel and back. In reading order, the
 * rest of the article lies between the two.
 */
export class SelectionFocus {
  private panelHeading: View | null = null;
  private paragraph: View | null = null;

  setPanelHeading = (view: View | null): void => {
    this.panelHeading = view;
    if (!view) this.paragraph = null;
  };

  moveToPanel(paragraph: View | null): void {
    this.paragraph = paragraph;
    setTimeout(() => focusView(this.panelHeading), FOCUS_DELAY_MS);
  }

  /** Does nothing unless `moveToPanel` was called for the open panel. */
  returnToParagraph(): void {
    focusView(this.paragraph);
  }
}

function focusView(view: View | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
