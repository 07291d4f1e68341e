/** Something to read inside a scene, drawn by the app from data. */

import type { LocalizedText } from './Text';

export interface ChatMessage {
  side: 'me' | 'them' | 'system';
  sender?: LocalizedText;
  time?: string;
  text: LocalizedText;
}

export interface ChatExhibit {
  kind: 'chat';
  title: LocalizedText;
  messages: ChatMessage[];
}

export type DocumentBlock =
  | { type: 'fields'; rows: { label: LocalizedText; value: LocalizedText }[] }
  | { type: 'table'; columns: LocalizedText[]; rows: LocalizedText[][] }
  | { type: 'text'; text: LocalizedText };

export interface DocumentExhibit {
  kind: 'document';
  title: LocalizedText;
  issuer?: LocalizedText;
  sealed?: boolean;
  blocks: DocumentBlock[];
}

export type Exhibit = ChatExhibit | DocumentExhibit;
