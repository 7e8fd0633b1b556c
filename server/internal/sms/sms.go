// Package sms sends text messages.
package sms

import "context"

// SmsSender delivers one text message to an E.164 number.
type SmsSender interface { //nolint:revive // The product specification fixes this name.
	Send(ctx context.Context, to, body string) error
}
