package outbox

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/sms"
)

// The reasons for which a message is not attempted. The app translates them.
const (
	ReasonDailyLimitReached = "daily_limit_reached"
	ReasonSMSNotConfigured  = "sms_not_configured"
	ReasonUnsupportedNumber = "unsupported_number"
)

// GetRejectionReason returns why recipient cannot be reached on channel, or "" when it can.
func (d *Dispatcher) GetRejectionReason(channel contract.Channel, recipient string) string {
	switch {
	case channel != contract.ChannelSMS:
		return ""
	case !d.IsSMSConfigured():
		return ReasonSMSNotConfigured
	case !sms.IsSupportedNumber(recipient):
		return ReasonUnsupportedNumber
	default:
		return ""
	}
}

// CheckDailyLimit returns a 429 error when the company has used today's messages on channel.
func (d *Dispatcher) CheckDailyLimit(ctx context.Context, companyID uuid.UUID, channel contract.Channel) error {
	var messageCount int
	err := d.db.WithContext(ctx).Table("daily_message_counts").Select("message_count").
		Where("company_id = ? AND date = ? AND channel = ?", companyID, calendar.GetToday(d.clock), channel).Scan(&messageCount).Error
	if limit := d.getDailyLimit(channel); err == nil && messageCount >= limit {
		return apperror.New(http.StatusTooManyRequests, ReasonDailyLimitReached, "the limit of %d %s messages per day is reached", limit, channel)
	}
	return err
}

// admitMessage returns why message must not be attempted, or "". It counts a first attempt
// against the daily limit; retries are free.
func (d *Dispatcher) admitMessage(ctx context.Context, message messageRow) (string, error) {
	if reason := d.GetRejectionReason(message.Channel, message.Recipient); reason != "" || message.AttemptCount > 1 {
		return reason, nil
	}
	var messageCount int
	err := d.db.WithContext(ctx).Raw(`
		INSERT INTO daily_message_counts AS counts (company_id, date, channel, message_count) VALUES (?, ?, ?, 1)
		ON CONFLICT (company_id, date, channel) DO UPDATE SET message_count = counts.message_count + 1
		RETURNING message_count`, message.CompanyID, calendar.GetToday(d.clock), message.Channel).Scan(&messageCount).Error
	if messageCount > d.getDailyLimit(message.Channel) {
		return ReasonDailyLimitReached, err
	}
	return "", err
}

func (d *Dispatcher) getDailyLimit(channel contract.Channel) int {
	if channel == contract.ChannelSMS {
		return d.options.Settings.DailySMSLimit
	}
	return d.options.Settings.DailyEmailLimit
}
