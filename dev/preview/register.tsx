import './preview.css';

import { registerRootComponent } from 'expo';
import { type ReactNode, use } from 'react';

import { AppRoot } from '@/app/app-root';
import type { Services } from '@/services/services';

import { seedStorage } from '../sample-data/seed-storage';
import { createPreviewServices, type PreviewOptions } from './services';

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    /** Lets browser tests and the console control the stand-ins. */
    previewServices: Services;
  }
}

const options = window.previewOptions ?? {};
const services = createPreviewServices(options);
window.previewServices = services;

async function seedEmptyStorage(): Promise<void> {
  if (options.seed && (await services.storage.getAllKeys()).length === 0)
    await seedStorage(services.storage, options.seed);
}

const seeding = seedEmptyStorage();

function PreviewApp(): ReactNode {
  use(seeding);
  return <AppRoot services={services} />;
}

registerRootComponent(PreviewApp);
