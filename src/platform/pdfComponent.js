// Metro defers a named import to its first use, but evaluates a default import at once.
export { default as Pdf } from 'react-native-pdf';
