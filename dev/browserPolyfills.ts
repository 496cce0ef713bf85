import { BackHandler, TextInput } from 'react-native';

// react-native-web lacks this function, which the bottom sheet's text input calls on blur.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// Escape stands in for Android's back button: the latest listener that returns true handles it.
const backListeners = new Set<() => unknown>();
Object.assign(BackHandler, {
  addEventListener(_eventName: string, listener: () => unknown) {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  },
});
addEventListener('keyup', (event) => {
  if (event.key === 'Escape') [...backListeners].reverse().some((listener) => listener());
});

// react-native-web ignores thumbColor while a switch is on.
const styleSheet = new CSSStyleSheet();
styleSheet.replaceSync(
  "div:has(> input[role='switch']) > div:nth-child(2) { background-color: white !important }",
);
document.adoptedStyleSheets.push(styleSheet);
