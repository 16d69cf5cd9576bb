import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {PreviewShell} from './PreviewShell';
import {acquireLock} from './runtime/acquireLock';
import {installBackHandler} from './runtime/backButton';
import {createSimulator} from './runtime/createSimulator';
import {applyScreenSize, readDisplay} from './runtime/display';
import {installFontScale} from './runtime/fontScale';
import {installNightMode} from './runtime/installNightMode';
import {suppressClickAfterDrag} from './runtime/suppressClickAfterDrag';
import {SecondTabNotice} from './system/SecondTabNotice';

/** Long enough for the previous page to release its lock during a reload. */
const SECOND_TAB_NOTICE_DELAY_MS = 1000;

function getElement(ownerDocument: Document, id: string): HTMLElement {
  const element = ownerDocument.getElementById(id);
  if (element === null) {
    throw new Error(`#${id} is missing: open index.html, not app.html`);
  }
  return element;
}

// This script runs in the phone's frame and also renders the controls of the
// parent page, so the app and the fake phone share one JavaScript realm.
const pageDocument = window.parent.document;
const shellRoot = createRoot(getElement(pageDocument, 'system-ui'));

const noticeTimeout = setTimeout(
  () => shellRoot.render(<SecondTabNotice />),
  SECOND_TAB_NOTICE_DELAY_MS,
);
await acquireLock('textward-preview');
clearTimeout(noticeTimeout);

applyScreenSize(pageDocument);
installFontScale(readDisplay().fontScale);
installNightMode();
installBackHandler();
suppressClickAfterDrag();
const simulator = await createSimulator();

shellRoot.render(
  <PreviewShell
    simulator={simulator}
    panelElement={getElement(pageDocument, 'panel')}
  />,
);
createRoot(getElement(document, 'app')).render(
  <App services={simulator.services} />,
);
