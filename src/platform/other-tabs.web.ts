import type { TabTopic } from './other-tabs';

const channel = new BroadcastChannel('creature-reference');

export function tellOtherTabs(topic: TabTopic): void {
  channel.postMessage(topic);
}

export function listenToOtherTabs(topic: TabTopic, listener: () => void): () => void {
  const onMessage = (event: MessageEvent<TabTopic>): void => {
    if (event.data === topic) listener();
  };
  channel.addEventListener('message', onMessage);
  return () => channel.removeEventListener('message', onMessage);
}
