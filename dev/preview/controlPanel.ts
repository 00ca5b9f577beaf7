import { DEMO_EMAIL } from '../demo/demoEmail';
import { readSignInCode } from '../signInWithDevApi';
import { API_URL } from './apiUrl';

const phone = document.querySelector<HTMLIFrameElement>('#phone')!;
const offline = document.querySelector<HTMLInputElement>('#offline')!;
const permissionsDenied = document.querySelector<HTMLInputElement>('#permissions-denied')!;

function getControls(): Window['previewControls'] {
  return phone.contentWindow!.previewControls;
}

function showMessage(text: string): void {
  document.querySelector('#message')!.textContent = text;
}

function applySwitches(): void {
  getControls().setOffline(offline.checked);
  getControls().setPermissionsDenied(permissionsDenied.checked);
}

function handleSubmit(selector: string, callback: (value: string) => Promise<void>): void {
  const form = document.querySelector<HTMLFormElement>(selector)!;
  form.addEventListener('submit', event => {
    event.preventDefault();
    callback(form.querySelector('input')!.value).catch(error => showMessage(String(error)));
  });
}

window.addEventListener('message', event => {
  if (event.source === phone.contentWindow && event.data === 'previewReady') {
    applySwitches();
    getControls().subscribeToSystemEvents(({ type, text }) => showMessage(`${type}: ${text}`));
  }
});
offline.addEventListener('change', applySwitches);
permissionsDenied.addEventListener('change', applySwitches);
document.querySelector('#demo-sign-in')!.addEventListener('click', () => {
  getControls()
    .signIn(DEMO_EMAIL)
    .catch(error => showMessage(String(error)));
});
handleSubmit('#code-form', async email => showMessage(await readSignInCode(API_URL, email)));
handleSubmit('#share-form', text => getControls().shareText(text));
