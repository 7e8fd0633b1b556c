package outbox

import (
	"context"
	"log/slog"
	"strings"
	"time"

	"gorm.io/gorm"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/mail"
)

const (
	sendTimeout = time.Minute
	// leaseDuration exceeds sendTimeout, so a lease expires only when its holder has died.
	leaseDuration = 2 * time.Minute
)

// retryDelays are the waits before the three retries that follow the first attempt.
var retryDelays = []time.Duration{time.Minute, 5 * time.Minute, 30 * time.Minute}

// leaseMessage claims the longest-due message. Leases use PostgreSQL's clock, which all instances share.
func (d *Dispatcher) leaseMessage(ctx context.Context) (messageRow, bool, error) {
	var message messageRow
	result := d.db.WithContext(ctx).Raw(`
		UPDATE outbox SET leased_until = now() + make_interval(secs => ?), attempt_count = attempt_count + 1
		WHERE id = (
			SELECT id FROM outbox
			WHERE status = 'queued' AND next_attempt_at <= ? AND (leased_until IS NULL OR leased_until < now())
			ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED)
		RETURNING *`, leaseDuration.Seconds(), d.clock.Now()).Scan(&message)
	return message, result.RowsAffected == 1, result.Error
}

// deliverMessage makes one attempt and records its result. No transaction is open while sending.
func (d *Dispatcher) deliverMessage(ctx context.Context, message messageRow) error {
	rejectionReason, err := d.admitMessage(ctx, message)
	if err != nil {
		return err
	}
	if rejectionReason != "" {
		return finishMessage(d.db.WithContext(ctx), message, map[string]any{"status": contract.DeliveryStatusFailed, "error": rejectionReason})
	}
	if err := d.sendMessage(ctx, message); err != nil {
		// The error's text can contain the recipient's address, so it is stored and not logged.
		slog.Warn("delivery failed", "messageId", message.ID, "channel", message.Channel, "attemptCount", message.AttemptCount)
		return d.recordFailure(ctx, message, err)
	}
	return d.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		if err := d.options.OnSent(tx, message.ID); err != nil {
			return err
		}
		changes := map[string]any{"status": contract.DeliveryStatusSent, "sent_at": d.clock.Now(), "error": nil}
		if err := finishMessage(tx, message, changes); err != nil {
			return err
		}
		return tx.Where("message_id = ?", message.ID).Delete(&attachmentRow{}).Error
	})
}

func (d *Dispatcher) recordFailure(ctx context.Context, message messageRow, sendError error) error {
	// The text comes from a remote server; PostgreSQL rejects NUL and invalid UTF-8.
	db, errorText := d.db.WithContext(ctx), strings.ToValidUTF8(strings.ReplaceAll(sendError.Error(), "\x00", ""), "")
	if message.AttemptCount > len(retryDelays) {
		return finishMessage(db, message, map[string]any{"status": contract.DeliveryStatusFailed, "error": errorText})
	}
	nextAttemptAt := d.clock.Now().Add(retryDelays[message.AttemptCount-1])
	return db.Model(&message).Updates(map[string]any{"leased_until": nil, "error": errorText, "next_attempt_at": nextAttemptAt}).Error
}

// finishMessage stores changes, the result of a message's last attempt, and releases its lease.
func finishMessage(tx *gorm.DB, message messageRow, changes map[string]any) error {
	changes["leased_until"] = nil
	if message.ContainsSecret {
		changes["body"] = ""
	}
	return tx.Model(&message).Updates(changes).Error
}

func (d *Dispatcher) sendMessage(ctx context.Context, message messageRow) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	if message.Channel == contract.ChannelSMS {
		return d.options.SmsSender.Send(ctx, message.Recipient, message.Body)
	}
	attachments, err := database.FindAll[mail.Attachment](
		d.db.WithContext(ctx).Model(&attachmentRow{}).Where("message_id = ?", message.ID).Order("file_name"))
	if err != nil {
		return err
	}
	return d.options.MailSender.Send(ctx, mail.Message{
		ID:          message.ID.String(),
		SenderName:  message.SenderName,
		ReplyTo:     message.ReplyTo,
		To:          message.Recipient,
		Subject:     message.Subject,
		Body:        message.Body,
		Attachments: attachments,
	})
}
