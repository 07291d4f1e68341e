/** The production entry. An ad network's `AdSlot` would be handed in here too. */

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createJudgeClient, createReportClient } from '@api/client';
import type { Services } from '@state/Services';

import { App } from './App';

const serverUrl = process.env.EXPO_PUBLIC_API_URL;

const services: Services = serverUrl
  ? { judge: createJudgeClient(serverUrl), reports: createReportClient(serverUrl) }
  : {};

registerRootComponent(() => createElement(App, { services }));
