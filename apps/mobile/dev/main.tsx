import '../global.css';
import './preview.css';

import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { createPreviewDependencies } from './createPreviewDependencies';
import { consumeOption, readOption } from './options';
import { enableRomajiConversion, keepReplyFieldFocused } from './phoneKeyboard';
import { PreviewControls } from './PreviewControls';
import { seedProfile } from './samples/profiles';

const dependencies = createPreviewDependencies();

const profileName = consumeOption('profile');
if (profileName !== 'stored') {
  seedProfile(dependencies.progressStorage, profileName);
}
keepReplyFieldFocused();
if (readOption('keyboard') === 'ja') {
  enableRomajiConversion();
}

createRoot(document.body.appendChild(document.createElement('main'))).render(
  <>
    <div id="phone">
      <App dependencies={dependencies} />
    </div>
    <PreviewControls />
  </>,
);
