export { cleanLength, cleanText, textLength } from './Length';
