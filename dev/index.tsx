/** The dev entry: the same App, handed stand-ins. */

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '../App';
import { ControlPanel } from './ControlPanel';
import { LocalAd } from './LocalAd';
import { devServices } from './Services';

function DevApp(): ReactElement {
  return (
    <>
      <App services={devServices} />
      <LocalAd />
      <ControlPanel />
    </>
  );
}

registerRootComponent(DevApp);
