package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

var requiredVariables = map[string]string{
	"DATABASE_URL": "postgres://localhost/zeemplan",
	"PUBLIC_URL":   "https://app.example.com/",
	"TOKEN_SECRET": "q7Zp0sVx3KdLw9RtYb2NcF5hJm8GaE1u",
	"SMTP_HOST":    "localhost",
	"SMTP_FROM":    "noreply@example.com",
}

func loadWith(t *testing.T, name, value string) error {
	for requiredName, requiredValue := range requiredVariables {
		t.Setenv(requiredName, requiredValue)
	}
	t.Setenv(name, value)
	_, err := Load()
	return err
}

func TestLoad_AcceptsTheRequiredVariables(t *testing.T) {
	assert.NoError(t, loadWith(t, "PORT", "8080"))
}

func TestLoad_NamesAMissingVariable(t *testing.T) {
	for name := range requiredVariables {
		assert.ErrorContains(t, loadWith(t, name, ""), name)
	}
}

func TestLoad_NamesAnInvalidVariable(t *testing.T) {
	for _, row := range [][2]string{
		{"TOKEN_SECRET", "q7Zp0sVx3KdLw9Rt"},
		{"TOKEN_SECRET", strings.Repeat("secret", 8)},
		{"PUBLIC_URL", "app.example.com"},
		{"SMTP_FROM", "Zeemplan"},
	} {
		assert.ErrorContains(t, loadWith(t, row[0], row[1]), row[0])
	}
}
