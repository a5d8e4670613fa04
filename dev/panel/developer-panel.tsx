import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { DAY_MS, MINUTE_MS } from '@/lib/domain/dates';

import type { BrowserServices } from '../browser/browser-services';
import { SAMPLE_PASSCODE } from '../development-values';
import { NotificationControls } from './notification-controls';
import { PanelButton, PanelChoice, PanelGroup } from './panel-controls';
import { StoreControls } from './store-controls';

const CLOCK_STEPS = {
  '−1 hour': -60 * MINUTE_MS,
  '+1 minute': MINUTE_MS,
  '+1 hour': 60 * MINUTE_MS,
  '+1 day': DAY_MS,
  '+30 days': 30 * DAY_MS,
};

function loadDataset(name: string): void {
  const url = new URL(window.location.href);
  url.searchParams.set('dataset', name);
  window.location.assign(url);
}

interface DeveloperPanelProps {
  services: BrowserServices;
  onRelaunch: () => void;
}

export function DeveloperPanel({ services, onRelaunch }: DeveloperPanelProps): ReactElement {
  const { backButton, billing, biometrics, clock, keyValueStorage, lifecycle, notifier } = services;
  return (
    <ScrollView
      style={{ width: 380, flexGrow: 0, maxHeight: '100%' }}
      contentContainerStyle={{ gap: 14, padding: 16 }}
    >
      <PanelGroup title={`Replace the data (passcode ${SAMPLE_PASSCODE})`}>
        {['empty', 'sample', 'large'].map((name) => (
          <PanelButton key={name} label={`Load ${name}`} onPress={() => loadDataset(name)} />
        ))}
      </PanelGroup>
      <PanelGroup title="Clock">
        {Object.entries(CLOCK_STEPS).map(([label, milliseconds]) => (
          <PanelButton key={label} label={label} onPress={() => clock.advance(milliseconds)} />
        ))}
      </PanelGroup>
      <PanelChoice
        title="App state"
        values={['active', 'inactive', 'background']}
        onChange={lifecycle.setState}
      />
      <PanelGroup title="Phone">
        <PanelButton label="Android Back" onPress={backButton.press} />
        <PanelButton label="Relaunch" onPress={onRelaunch} />
      </PanelGroup>
      <PanelChoice
        title="Biometric result"
        values={['success', 'failed', 'invalidated']}
        onChange={(nextResult) => Object.assign(biometrics, { nextResult })}
      />
      <PanelChoice
        title="Storage"
        values={['works', 'fails writes', 'fails reads']}
        onChange={(mode) =>
          Object.assign(keyValueStorage.faults, {
            failsWrites: mode === 'fails writes',
            failsReads: mode === 'fails reads',
          })
        }
      />
      <StoreControls billing={billing} />
      <NotificationControls notifier={notifier} />
    </ScrollView>
  );
}
