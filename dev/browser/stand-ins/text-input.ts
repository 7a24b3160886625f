import { TextInput } from 'react-native';

/** Adds what the bottom sheet's text input needs and react-native-web lacks. */
export function polyfillTextInput(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  // The web has no `findNodeHandle`, and the library falls back to this method.
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getScrollableNode(this: HTMLElement): HTMLElement {
        return this;
      },
    });
  }
}
