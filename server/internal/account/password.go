package account

import (
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"zeemplan/server/internal/apperror"
)

const (
	// MinPasswordLength is the minimum character count of a new password.
	MinPasswordLength = 10
	// bcrypt ignores everything after this many bytes.
	maxPasswordByteCount = 72
)

// HashPassword checks the length of a new password and returns its bcrypt hash.
func HashPassword(password string) (string, error) {
	var fieldErrors apperror.FieldErrors
	checkPassword(&fieldErrors, password)
	if err := fieldErrors.Err(); err != nil {
		return "", err
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	return string(hash), err
}

func checkPassword(fieldErrors *apperror.FieldErrors, password string) {
	if length := utf8.RuneCountInString(password); length < MinPasswordLength {
		fieldErrors.Add("password", "password_too_short", "must have at least %d characters, got %d", MinPasswordLength, length)
	}
	if len(password) > maxPasswordByteCount {
		fieldErrors.Add("password", "password_too_long", "must have at most %d bytes, got %d", maxPasswordByteCount, len(password))
	}
}

func verifyPassword(hash *string, password string) bool {
	return hash != nil && len(password) <= maxPasswordByteCount &&
		bcrypt.CompareHashAndPassword([]byte(*hash), []byte(password)) == nil
}
