/** The services that the dev entry hands in, each picked from the controls as it is called. */

import { createJudgeClient, createReportClient } from '@api/client';
import { CATALOGUE } from '@content/Catalogue';
import type { CasePack } from '@core/models/Case';
import type { JudgeService } from '@services/JudgeService';
import type { Services } from '@state/Services';
import { createScriptedJudge } from '@test/judge';

import { useControls } from './Controls';
import { localAdSlot } from './LocalAd';

function loadCase(setupId: string): Promise<CasePack> {
  const entry = CATALOGUE.find(({ def }) => def.trialSetupId === setupId);
  return entry ? entry.loadPack() : Promise.reject(new Error(`No trial ${setupId}.`));
}

function currentJudge(): JudgeService {
  const { judge, serverUrl } = useControls.getState();
  return judge === 'model'
    ? createJudgeClient(serverUrl)
    : createScriptedJudge({ loadCase, getMode: () => judge });
}

export const devServices: Services = {
  adSlot: localAdSlot,
  judge: {
    requestTurn: (...call) => currentJudge().requestTurn(...call),
    requestVerdict: (...call) => currentJudge().requestVerdict(...call),
  },
  reports: { send: (report) => createReportClient(useControls.getState().serverUrl).send(report) },
};
