import { AppRegistry } from 'react-native';

import { emulateFontScale } from './emulateFontScale';
import { parsePreviewOptions } from './previewOptions';
import { createPreviewServices } from './previewServices';
import { suppressClicksAfterDrags } from './suppressClicksAfterDrags';
import { App } from '../../App';

const options = parsePreviewOptions(location.search);
if (options.fontScale) {
  emulateFontScale(options.fontScale);
}
suppressClicksAfterDrags();

AppRegistry.registerComponent('Preview', () => App);
AppRegistry.runApplication('Preview', {
  rootTag: document.getElementById('root'),
  initialProps: { services: createPreviewServices(options) },
});
