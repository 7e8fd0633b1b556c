package fakes

import (
	"context"
	"errors"
	"sync"
)

// Message is a captured e-mail or SMS.
type Message struct {
	Channel     string       `json:"channel"`
	To          string       `json:"to"`
	From        string       `json:"from"`
	ReplyTo     string       `json:"replyTo"`
	Subject     string       `json:"subject"`
	Body        string       `json:"body"`
	Attachments []Attachment `json:"attachments"`
}

// Attachment is a file of a captured e-mail.
type Attachment struct {
	FileName    string `json:"fileName"`
	ContentType string `json:"contentType"`
	Content     []byte `json:"content"`
}

// Interceptor runs before a message is captured. It may block, or return an error to fail the delivery.
type Interceptor func(message Message) error

// Inbox collects what the SMTP capture and the fake SmsSender receive.
type Inbox struct {
	mutex       sync.Mutex
	messages    []Message
	interceptor Interceptor
}

// ListMessages returns the captured messages, oldest first.
func (i *Inbox) ListMessages() []Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return append([]Message{}, i.messages...)
}

// SetInterceptor installs interceptor; nil removes it.
func (i *Inbox) SetInterceptor(interceptor Interceptor) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.interceptor = interceptor
}

// FailChannel makes every delivery on channel "email" or "sms" fail.
func (i *Inbox) FailChannel(channel string) {
	i.SetInterceptor(func(message Message) error {
		if message.Channel == channel {
			return errors.New("simulated delivery failure")
		}
		return nil
	})
}

func (i *Inbox) captureMessage(message Message) error {
	i.mutex.Lock()
	interceptor := i.interceptor
	i.mutex.Unlock()
	if interceptor != nil {
		if err := interceptor(message); err != nil {
			return err
		}
	}
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.messages = append(i.messages, message)
	return nil
}

// FakeSmsSender records text messages in Inbox.
type FakeSmsSender struct{ Inbox *Inbox }

// Send implements sms.SmsSender.
func (s FakeSmsSender) Send(_ context.Context, to, body string) error {
	return s.Inbox.captureMessage(Message{Channel: "sms", To: to, Body: body})
}
