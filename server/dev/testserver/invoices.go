package testserver

import (
	"github.com/google/uuid"

	"zeemplan/server/internal/contract"
)

// CreatePayment records a bank transfer dated today.
func (c Company) CreatePayment(invoice contract.Invoice, amountCents int64) contract.Payment {
	return Decode[contract.Payment](c.Admin.Post("/payments", JSON{"invoiceId": invoice.ID, "amountCents": amountCents}))
}

// CreateInvoiceBatch starts a batch and returns it without waiting for its items.
func (c Company) CreateInvoiceBatch(assignmentIDs []uuid.UUID) contract.InvoiceBatch {
	return Decode[contract.InvoiceBatch](c.Admin.Post("/invoice-batches", JSON{"assignmentIds": assignmentIDs}))
}
