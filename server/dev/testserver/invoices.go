package testserver

import (
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"zeemplan/server/internal/contract"
)

const (
	batchTimeout      = time.Minute
	batchPollInterval = 20 * time.Millisecond
)

// CreatePayment records a bank transfer dated today.
func (c Company) CreatePayment(invoice contract.Invoice, amountCents int64) contract.Payment {
	return Decode[contract.Payment](c.Admin.Post("/payments", JSON{"invoiceId": invoice.ID, "amountCents": amountCents}))
}

// CreateInvoiceBatch starts a batch and returns it without waiting for its items.
func (c Company) CreateInvoiceBatch(assignmentIDs []uuid.UUID) contract.InvoiceBatch {
	return Decode[contract.InvoiceBatch](c.Admin.Post("/invoice-batches", JSON{"assignmentIds": assignmentIDs}))
}

// CreatePrintableBatch bills a new customer without an e-mail address in a batch, and waits for it.
func (c Company) CreatePrintableBatch() contract.InvoiceBatch {
	batch := c.CreateInvoiceBatch(c.CreateDoneAssignments(c.CreateCustomer(JSON{"email": nil}, nil), 1))
	require.Eventually(c.server.t, func() bool {
		batch = Decode[contract.InvoiceBatch](c.Admin.Get("/invoice-batches/" + batch.ID.String()))
		return batch.Items[0].Status == contract.BatchItemStatusPrintable
	}, batchTimeout, batchPollInterval)
	return batch
}
