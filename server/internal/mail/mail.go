// Package mail sends e-mail over SMTP.
package mail

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"zeemplan/server/internal/config"
	"zeemplan/server/internal/textnorm"
)

const smtpTimeout = 30 * time.Second

// Message is a plain-text e-mail.
type Message struct {
	// ID becomes the Message-ID, so that mail clients recognize a repeated delivery.
	ID          string
	SenderName  string
	ReplyTo     *string
	To          string
	Subject     string
	Body        string
	Attachments []Attachment
}

// Attachment is a file attached to a Message.
type Attachment struct {
	FileName    string
	ContentType string
	Content     []byte
}

// Sender delivers e-mail.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPSender is a Sender that opens one connection per message.
type SMTPSender struct {
	settings config.SMTP
	options  []gomail.Option
}

// NewSMTPSender returns a sender for settings. It does not connect yet.
func NewSMTPSender(settings config.SMTP) (*SMTPSender, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(smtpTimeout)}
	switch settings.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, got %q", settings.Security)
	}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	return &SMTPSender{settings: settings, options: options}, nil
}

// Send delivers message.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	email, err := s.buildEmail(message)
	if err != nil {
		return err
	}
	client, err := gomail.NewClient(s.settings.Host, s.options...)
	if err != nil {
		return err
	}
	err = client.DialAndSendWithContext(ctx, email)
	if email.IsDelivered() {
		// The server accepted the message; an error while disconnecting must not repeat it.
		return nil
	}
	return err
}

func (s *SMTPSender) buildEmail(message Message) (*gomail.Msg, error) {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	email.SetMessageIDWithValue(message.ID + "@zeemplan")
	email.Subject(textnorm.CollapseSpace(message.Subject))
	email.SetBodyString(gomail.TypeTextPlain, message.Body)
	errs := []error{email.FromFormat(textnorm.CollapseSpace(message.SenderName), s.settings.From), email.To(message.To)}
	if message.ReplyTo != nil {
		errs = append(errs, email.ReplyTo(*message.ReplyTo))
	}
	for _, attachment := range message.Attachments {
		errs = append(errs, email.AttachReader(attachment.FileName, bytes.NewReader(attachment.Content),
			gomail.WithFileContentType(gomail.ContentType(attachment.ContentType))))
	}
	return email, errors.Join(errs...)
}
