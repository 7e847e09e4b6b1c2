export { createFakeWidgets as createPreviewWidgets } from '../fakes/widgets';
