import type { ReactElement } from 'react';
import { Banner } from '../../../shared/components';
import { describeFailure } from '../../../shared/forms';

/** Shows a failed request inside a sheet, which would cover a snackbar. */
export function FailureBanner({ error }: { error: unknown }): ReactElement | null {
  return error ? (
    <Banner tone="danger" icon="alert-circle-outline" text={describeFailure(error)} />
  ) : null;
}
