package ratelimit

import (
	"context"
	"crypto/sha256"
	"net/http"
	"time"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/database"
)

const (
	windowDuration = 15 * time.Minute
	queryTimeout   = 10 * time.Second
)

// store counts attempts in a fixed window that starts at an identifier's first attempt.
type store struct {
	db              *database.Database
	clock           calendar.Clock
	scope           string
	maxAttemptCount int
}

// Allow implements middleware.RateLimiterStore. It stores identifier, which is personal data, as a hash.
func (s store) Allow(identifier string) (bool, error) {
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	keyHash, now := sha256.Sum256([]byte(s.scope+" "+identifier)), s.clock.Now()
	var attemptCount int
	err := s.db.WithContext(ctx).Raw(`
		INSERT INTO attempt_counts AS stored (attempt_count, key_hash, expires_at) VALUES (1, ?, ?)
		ON CONFLICT (key_hash) DO UPDATE SET
			attempt_count = CASE WHEN stored.expires_at > ? THEN stored.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN stored.expires_at > ? THEN stored.expires_at ELSE excluded.expires_at END
		RETURNING attempt_count`, keyHash[:], now.Add(windowDuration), now, now).Scan(&attemptCount).Error
	return err == nil && attemptCount <= s.maxAttemptCount, err
}

func (s store) newLimitError() error {
	return apperror.New(http.StatusTooManyRequests, "too_many_attempts",
		"at most %d attempts per %s are allowed in %.0f minutes", s.maxAttemptCount, s.scope, windowDuration.Minutes())
}
