// Package optional handles the pointers that represent optional values.
package optional

import "strings"

// GetOr returns *value, or fallback when value is nil.
func GetOr[T any](value *T, fallback T) T {
	if value == nil {
		return fallback
	}
	return *value
}

// TrimText trims text and returns nil when nothing remains.
func TrimText(text *string) *string {
	trimmed := strings.TrimSpace(GetOr(text, ""))
	if trimmed == "" {
		return nil
	}
	return &trimmed
}
