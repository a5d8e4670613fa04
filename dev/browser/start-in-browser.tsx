import { registerRootComponent } from 'expo';

import { installDataset } from '../datasets/install-dataset';
import { createBrowserServices } from './browser-services';
import { Preview } from './preview';
import { takePreviewOptions } from './preview-options';

async function startPreview(): Promise<void> {
  const { dataset, ...options } = takePreviewOptions();
  const services = createBrowserServices({ dataset, ...options });
  if (dataset) await installDataset(services, { dataset, ...options });
  registerRootComponent(() => <Preview services={services} hasInsets={options.hasInsets} />);
}

void startPreview();
