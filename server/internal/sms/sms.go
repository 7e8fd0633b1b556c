// Package sms sends text messages.
package sms

import (
	"context"
	"strings"
)

// SmsSender delivers one text message to an E.164 number.
type SmsSender interface { //nolint:revive // The product specification fixes this name.
	Send(ctx context.Context, to, body string) error
}

// IsSupportedNumber reports whether an E.164 number is Dutch or Belgian.
func IsSupportedNumber(number string) bool {
	return strings.HasPrefix(number, "+31") || strings.HasPrefix(number, "+32")
}
