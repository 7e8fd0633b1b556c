package businessid

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNormalizeVATNumber_ChecksTheChecksum(t *testing.T) {
	for text, expectedIsValid := range map[string]bool{
		"NL004495445B01": true, "nl 0024.55.799 b11": true, "NL123456789B90": false,
		"BE 0428.759.497": true, "BE0431150351": false, "12345": false,
	} {
		_, isValid := NormalizeVATNumber(text)

		assert.Equal(t, expectedIsValid, isValid, text)
	}
}

func TestNormalizeEmail_AcceptsOnlyOneBareAddress(t *testing.T) {
	for text, expectedIsValid := range map[string]bool{
		" Info@Example.com ": true, "info@example": false, "Jan <jan@example.com>": false,
		"a@example.com, b@example.com": false, "a@example.com\nBcc: b@example.com": false,
	} {
		_, isValid := NormalizeEmail(text)

		assert.Equal(t, expectedIsValid, isValid, text)
	}
}
