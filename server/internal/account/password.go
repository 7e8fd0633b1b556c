package account

import (
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"zeemplan/server/internal/apperror"
)

const (
	minPasswordLength = 10
	// bcrypt ignores everything after this many bytes.
	maxPasswordByteCount = 72
)

// HashPassword checks the length of a new password and returns its bcrypt hash.
func HashPassword(password string) (string, error) {
	if length := utf8.RuneCountInString(password); length < minPasswordLength {
		return "", apperror.Invalid("password", "password_too_short", "must have at least %d characters, got %d", minPasswordLength, length)
	}
	if len(password) > maxPasswordByteCount {
		return "", apperror.Invalid("password", "too_long", "must have at most %d bytes, got %d", maxPasswordByteCount, len(password))
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	return string(hash), err
}

func verifyPassword(hash *string, password string) bool {
	return hash != nil && len(password) <= maxPasswordByteCount &&
		bcrypt.CompareHashAndPassword([]byte(*hash), []byte(password)) == nil
}
