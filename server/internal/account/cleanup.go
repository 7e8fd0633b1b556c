package account

import (
	"context"
	"errors"
	"time"
)

// idempotencyKeyLifetime exceeds the time that a phone can plausibly stay offline.
const idempotencyKeyLifetime = 90 * 24 * time.Hour

// DeleteExpiredRecords deletes the sessions, e-mailed links, attempt counts, idempotency keys and
// unconfirmed sign-ups that have expired.
func (s *Service) DeleteExpiredRecords(ctx context.Context) error {
	tx, now := s.db.WithContext(ctx), s.clock.Now()
	return errors.Join(
		tx.Exec("DELETE FROM sessions WHERE last_used_at < ?", now.Add(-sessionIdleTimeout)).Error,
		tx.Exec("DELETE FROM account_tokens WHERE expires_at < ?", now).Error,
		tx.Exec("DELETE FROM attempt_counts WHERE expires_at < ?", now).Error,
		s.deleteUnconfirmedSignUps(ctx, "created_at < ?", now.Add(-unconfirmedSignUpLifetime)),
		tx.Exec("DELETE FROM idempotency_keys WHERE created_at < ?", now.Add(-idempotencyKeyLifetime)).Error,
	)
}
