export type { WireSchema } from './Fields';
export {
  scoresSchema,
  turnRequestSchema,
  turnResponseSchema,
  verdictRequestSchema,
  verdictResponseSchema,
} from './Hearing';
export { reportRequestSchema } from './Reports';
export { ROUTES } from './Routes';
