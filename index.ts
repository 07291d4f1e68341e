/** The production entry. An ad network's `AdSlot` would be handed in here too. */

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import type { Services } from '@state/Services';

import { App } from './App';

/** The HTTP clients load with the first call, since the first screen makes none. */
function connectTo(serverUrl: string): Services {
  const clients = (): Promise<typeof import('@api/client')> => import('@api/client');
  return {
    judge: {
      requestTurn: async (...call) =>
        (await clients()).createJudgeClient(serverUrl).requestTurn(...call),
      requestVerdict: async (...call) =>
        (await clients()).createJudgeClient(serverUrl).requestVerdict(...call),
    },
    reports: {
      send: async (report) => (await clients()).createReportClient(serverUrl).send(report),
    },
  };
}

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
const services = serverUrl ? connectTo(serverUrl) : {};

registerRootComponent(() => createElement(App, { services }));
