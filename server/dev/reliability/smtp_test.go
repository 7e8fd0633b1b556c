package reliability_test

import (
	"errors"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"

	"zeemplan/server/dev/fakes"
	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func TestTemporarySMTPFailure_IsRetriedByItself(t *testing.T) {
	server := testserver.Start(t)
	server.Inbox.SetInterceptor(func(fakes.Message) error { return &smtp.SMTPError{Code: 451, Message: "try again later"} })
	sendNewInvoice(server.CreateCompany(), "mulder@example.com")
	server.DeliverMessages()

	server.Inbox.SetInterceptor(nil)
	server.AdvanceClock(2 * time.Minute)

	assert.Len(t, server.DeliverMessages(), 1)
}

// This takes as long as the SMTP timeout of package mail.
func TestHangingSMTP_TimesOutAndIsRetriedByItself(t *testing.T) {
	server := testserver.Start(t)
	server.Inbox.SetInterceptor(func(fakes.Message) error {
		<-t.Context().Done()
		return errors.New("connection closed")
	})
	sendNewInvoice(server.CreateCompany(), "mulder@example.com")
	waitUntil(t, server, "EXISTS (SELECT FROM outbox WHERE error IS NOT NULL)")

	server.Inbox.SetInterceptor(nil)
	server.AdvanceClock(2 * time.Minute)

	assert.Len(t, server.DeliverMessages(), 1)
}

func TestPermanentSMTPFailure_KeepsTheNumberAndShowsAsFailed(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	server.Inbox.SetInterceptor(func(fakes.Message) error { return &smtp.SMTPError{Code: 550, Message: "no such mailbox"} })
	invoiceID := sendNewInvoice(company, "mulder@example.com").ID

	for range 4 {
		server.DeliverMessages()
		server.AdvanceClock(time.Hour)
	}

	invoice := testserver.Decode[contract.Invoice](company.Admin.Get("/invoices/" + invoiceID.String()))
	assert.Equal(t, []string{"F0001", "failed"}, []string{*invoice.Number, string(*invoice.DeliveryStatus)})
}
