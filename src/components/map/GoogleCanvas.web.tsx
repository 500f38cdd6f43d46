// react-native-maps throws on import in a browser.
export { GridCanvas as GoogleCanvas } from './GridCanvas';
