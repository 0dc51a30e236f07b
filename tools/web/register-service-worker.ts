// Runs before the app. A new version waits until a launch finds no other tab open, so that a tab never loses the files
// that it still needs and two versions never share the player's database.
import { SERVICE_WORKER_FILE } from '../server/site-layout';

async function register({ serviceWorker }: Navigator): Promise<void> {
  if (serviceWorker.controller) {
    serviceWorker.addEventListener('controllerchange', () => location.reload());
    const registration = await serviceWorker.ready;
    registration.waiting?.postMessage('launched');
  } else {
    await serviceWorker.register(`/${SERVICE_WORKER_FILE}`);
  }
}

// Browsers hide service workers from plain-http pages. The app's first screen explains that.
if ('serviceWorker' in navigator) void register(navigator);
