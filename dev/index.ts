// First, so that the router never sees the preview's query parameters.
import { parameters } from './parameters';

import { startApp } from '@/start-app';

import { showPanel } from './panel';
import { applyScenario } from './samples/scenarios';
import { createPreviewServices } from './stand-ins';
import { deleteStoredDatabase, loadDatabase } from './stand-ins/database';
import { loadFonts } from './stand-ins/fonts';
import { emulateNativeText } from './stand-ins/native-text';

async function startPreview(): Promise<void> {
    const hasScenario = parameters.has('scenario');
    if (hasScenario) {
        localStorage.clear();
        await deleteStoredDatabase();
    }

    const fontScale = Number(parameters.get('fontScale') ?? 1);
    const [database] = await Promise.all([loadDatabase(), loadFonts()]);
    const services = createPreviewServices(database, fontScale);
    if (hasScenario) applyScenario(services, parameters);

    emulateNativeText(document.body, fontScale);
    showPanel();
    performance.mark('storage-loaded');
    startApp(services);
}

void startPreview();
