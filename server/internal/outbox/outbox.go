// Package outbox is the only route by which e-mail and SMS leave the server. A message is stored
// in the sender's transaction and delivered afterwards, under a lease, with retries.
package outbox

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/mail"
)

const notificationChannel = "outbox"

// Message is an e-mail or SMS to deliver.
type Message struct {
	CompanyID uuid.UUID
	// DeduplicationKey is unique within the company: a second message with it is dropped.
	DeduplicationKey string
	Channel          contract.Channel
	Recipient        string
	SenderName       string
	ReplyTo          *string
	Subject          string
	Body             string
	// ContainsSecret has Body erased when the last attempt has been made.
	ContainsSecret bool
	InvoiceID      *uuid.UUID
	Attachments    []mail.Attachment `gorm:"-"`
}

type messageRow struct {
	ID uuid.UUID
	Message
	Status        contract.DeliveryStatus
	AttemptCount  int
	NextAttemptAt time.Time
	CreatedAt     time.Time
}

func (messageRow) TableName() string { return "outbox" }

type attachmentRow struct {
	CompanyID uuid.UUID
	MessageID uuid.UUID
	mail.Attachment
}

func (attachmentRow) TableName() string { return "outbox_attachments" }

// Enqueue stores message in tx and returns its id, or uuid.Nil for a duplicate. Delivery starts
// when tx commits.
func Enqueue(tx *gorm.DB, message Message) (uuid.UUID, error) {
	row := buildRow(tx, message)
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
	if result.Error != nil || result.RowsAffected == 0 {
		return uuid.Nil, result.Error
	}
	return row.ID, completeRows(tx, []messageRow{row})
}

// EnqueueAll is Enqueue in bulk. It returns the ids in order; a duplicate is an error.
func EnqueueAll(tx *gorm.DB, messages []Message) ([]uuid.UUID, error) {
	if len(messages) == 0 {
		return nil, nil
	}
	rows, ids := make([]messageRow, len(messages)), make([]uuid.UUID, len(messages))
	for index, message := range messages {
		rows[index] = buildRow(tx, message)
		ids[index] = rows[index].ID
	}
	if err := tx.Create(&rows).Error; err != nil {
		return nil, err
	}
	return ids, completeRows(tx, rows)
}

// completeRows stores the attachments of inserted rows and notifies the dispatchers.
func completeRows(tx *gorm.DB, rows []messageRow) error {
	var attachments []attachmentRow
	for _, row := range rows {
		for _, attachment := range row.Attachments {
			attachments = append(attachments, attachmentRow{CompanyID: row.CompanyID, MessageID: row.ID, Attachment: attachment})
		}
	}
	if len(attachments) > 0 {
		if err := tx.Create(&attachments).Error; err != nil {
			return err
		}
	}
	return database.Notify(tx, notificationChannel, "")
}

func buildRow(tx *gorm.DB, message Message) messageRow {
	return messageRow{ID: database.NewID(), Message: message, Status: contract.DeliveryStatusQueued, NextAttemptAt: tx.NowFunc()}
}
