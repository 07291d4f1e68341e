/** The app's one stack. Routes pass ids; a wrapper reads the rest from state. */

import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CaseParams } from './routes/CaseRoutes';
import type { CourtParams } from './routes/CourtRoutes';
import type { DeadlineParams } from './routes/DeadlineRoutes';

/** The routes whose code loads after the first screen. */
export type LaterParams = CaseParams & CourtParams & DeadlineParams & { Settings: undefined };

export type StackParams = { Home: undefined; CaseList: undefined } & LaterParams;

export type RouteProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
