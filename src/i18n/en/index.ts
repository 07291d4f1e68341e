import { caseFile } from './CaseFile';
import { cases } from './Cases';
import { common } from './Common';
import { court } from './Court';
import { deadlines } from './Deadlines';
import { home } from './Home';
import { settings } from './Settings';

export const en = { caseFile, cases, common, court, deadlines, home, settings };
