/** A socket that stays silent until a test plays the server's part. */
export class FakeWebSocket {
  static readonly OPEN = 1;
  static instances: FakeWebSocket[] = [];

  readyState = 0;
  readonly sentMessages: unknown[] = [];
  onopen: (() => unknown) | null = null;
  onmessage: ((message: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  send(json: string): void {
    this.sentMessages.push(JSON.parse(json));
  }

  close(code = 1000): void {
    this.readyState = 3;
    this.onclose?.({ code });
  }

  async acceptConnection(): Promise<void> {
    this.readyState = FakeWebSocket.OPEN;
    await this.onopen?.();
    this.receiveEvent({ type: 'ready' });
  }

  receiveEvent(event: object): void {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}
