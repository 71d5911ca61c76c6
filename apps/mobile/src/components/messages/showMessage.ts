import { AccessibilityInfo } from 'react-native';
import type { MessageOptions } from 'react-native-flash-message';
import type FlashMessage from 'react-native-flash-message';

const DEFAULT_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

export interface Message {
  text: string;
  tone?: 'neutral' | 'error';
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

/** The object that FlashMessage hands back to the message component. */
export type FlashMessageOptions = MessageOptions & Message;

/** Mounted hosts, topmost last. iOS presents a sheet above the root view, so a sheet has its own. */
const messageHosts: FlashMessage[] = [];

export function registerMessageHost(host: FlashMessage): () => void {
  // The current message would cover the new sheet's controls.
  hideMessage();
  messageHosts.push(host);
  return () => {
    messageHosts.splice(messageHosts.indexOf(host), 1);
  };
}

/** Shows a short message, replacing the current one. */
export function showMessage(message: Message): void {
  const defaultDurationMs = message.tone === 'error' ? ERROR_DURATION_MS : DEFAULT_DURATION_MS;
  const options: FlashMessageOptions = {
    ...message,
    message: message.text,
    duration: message.durationMs ?? defaultDurationMs,
  };
  messageHosts.at(-1)?.showMessage(options);
  AccessibilityInfo.announceForAccessibility(message.text);
}

export function hideMessage(): void {
  messageHosts.at(-1)?.hideMessage();
}
