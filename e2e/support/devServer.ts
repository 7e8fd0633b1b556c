import { API_URL } from './environment';

export interface Login {
  id?: string;
  email: string;
  password: string;
}

export interface CapturedMessage {
  channel: 'email' | 'sms';
  to: string;
  subject: string;
  body: string;
  /** content is base64. */
  attachments: { fileName: string; contentType: string; content: string }[];
}

export async function requestJson<Result>(
  method: string,
  path: string,
  body?: unknown,
  accessToken?: string,
): Promise<Result> {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : (undefined as Result);
}

/** Sets the server's fake clock; null returns it to the real time. */
export async function setServerClock(now: string | null): Promise<void> {
  await requestJson('PUT', '/dev/clock', { now });
}

export async function runJob(name: string): Promise<void> {
  await requestJson('POST', `/dev/jobs/${name}`);
}

export async function listMessages(recipient: string): Promise<CapturedMessage[]> {
  const { items } = await requestJson<{ items: CapturedMessage[] }>('GET', '/dev/messages');
  return items.filter(message => message.to === recipient);
}
