import { requestJson, runJob, setServerClock } from './devServer';
import type { TestCompany } from './TestCompany';

const ATTEMPT_COUNT = 4;
const HOUR_MS = 60 * 60 * 1000;

/** Runs the scheduler hourly from startTime while SMS is down, until every attempt has failed. */
export async function exhaustSmsAttempts(company: TestCompany, startTime: string): Promise<void> {
  await requestJson('PUT', '/dev/failing-channel', { channel: 'sms' });
  try {
    for (let index = 0; index < ATTEMPT_COUNT; index++) {
      await setServerClock(new Date(Date.parse(startTime) + index * HOUR_MS).toISOString());
      await runJob('send-announcements');
    }
  } finally {
    await requestJson('PUT', '/dev/failing-channel', { channel: '' });
  }
  await company.renewToken();
}
