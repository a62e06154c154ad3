/** react-native-maps has no browser build, so the base view never loads there. */
export function GoogleBase(_props: { onLoaded: () => void }): null {
  return null;
}
