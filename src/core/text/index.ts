export { cleanText, textLength } from './Length';
