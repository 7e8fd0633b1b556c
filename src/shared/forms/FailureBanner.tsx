import type { ReactElement } from 'react';
import { Banner } from '../components';
import { describeFailure } from './errorMessages';

/** Shows a failed request inline, as a sheet must because it covers the snackbar. */
export function FailureBanner({ error }: { error: unknown }): ReactElement | null {
  return error ? (
    <Banner tone="danger" icon="alert-circle-outline" text={describeFailure(error)} />
  ) : null;
}
