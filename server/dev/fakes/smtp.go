package fakes

import (
	"errors"
	"io"
	"net"
	"strings"

	"github.com/emersion/go-message/mail"
	"github.com/emersion/go-smtp"

	"zeemplan/server/internal/config"
)

// StartSMTPCapture accepts mail on a free loopback port and records it in inbox. It returns the
// settings that reach it and its closer.
func StartSMTPCapture(inbox *Inbox) (config.SMTP, io.Closer, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return config.SMTP{}, nil, err
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{inbox: inbox}, nil }))
	go func() { _ = server.Serve(listener) }()
	return config.SMTP{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: "none", From: "noreply@zeemplan.example"}, server, nil
}

type smtpSession struct {
	inbox      *Inbox
	recipients []string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Reset()                               { s.recipients = nil }

func (s *smtpSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, to)
	return nil
}

func (s *smtpSession) Data(data io.Reader) error {
	message, err := parseEmail(data)
	if err != nil {
		return err
	}
	message.To = strings.Join(s.recipients, ", ")
	return s.inbox.captureMessage(message)
}

func parseEmail(data io.Reader) (Message, error) {
	reader, err := mail.CreateReader(data)
	if err != nil {
		return Message{}, err
	}
	message := Message{Channel: "email", Attachments: []Attachment{}}
	message.Subject, _ = reader.Header.Subject()
	message.From, _ = reader.Header.Text("From")
	message.ReplyTo, _ = reader.Header.Text("Reply-To")
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return message, nil
		}
		if err != nil {
			return Message{}, err
		}
		content, err := io.ReadAll(part.Body)
		if err != nil {
			return Message{}, err
		}
		if header, isAttachment := part.Header.(*mail.AttachmentHeader); isAttachment {
			fileName, _ := header.Filename()
			contentType, _, _ := header.ContentType()
			message.Attachments = append(message.Attachments, Attachment{FileName: fileName, ContentType: contentType, Content: content})
		} else {
			message.Body = strings.TrimSuffix(strings.ReplaceAll(string(content), "\r\n", "\n"), "\n")
		}
	}
}
