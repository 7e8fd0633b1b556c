package billing

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/invoicepdf"
	"zeemplan/server/internal/model"
)

// IssueInvoice issues a draft. An invoice that is already issued is returned unchanged.
func (s *Service) IssueInvoice(ctx context.Context, actor model.Actor, id uuid.UUID) (contract.Invoice, error) {
	err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error {
		_, err := s.ensureIssued(tx, actor, id)
		return err
	})
	if err != nil {
		return contract.Invoice{}, err
	}
	return s.GetInvoice(ctx, actor, id)
}

// ensureIssued locks an invoice and issues it if it is a draft.
func (s *Service) ensureIssued(tx *gorm.DB, actor model.Actor, id uuid.UUID) (model.Invoice, error) {
	invoice, err := lockInvoice(tx, actor, id)
	if err != nil || invoice.Status != contract.InvoiceStatusDraft {
		return invoice, err
	}
	document, err := s.findDraftDocument(tx, invoice)
	if err != nil {
		return invoice, err
	}
	if err := checkIssuable(document); err != nil {
		return invoice, err
	}
	if err := storeLineVAT(tx, document.Lines); err != nil {
		return invoice, err
	}
	err = issueDrafts(tx, actor.CompanyID, []*invoicepdf.Document{&document})
	return document.Invoice, err
}

// findDraftDocument returns a stored draft as it would be issued today, with the current details
// of both parties.
func (s *Service) findDraftDocument(tx *gorm.DB, invoice model.Invoice) (invoicepdf.Document, error) {
	company, recipient, err := findParties(tx, invoice.CompanyID, invoice.RelationID)
	if err != nil {
		return invoicepdf.Document{}, err
	}
	lines, err := findLines(tx, invoice.ID)
	if err != nil {
		return invoicepdf.Document{}, err
	}
	invoice.Date = calendar.GetToday(s.clock)
	invoice.DueDate = invoice.Date.AddDays(company.PaymentTermDays)
	document := invoicepdf.Document{Invoice: invoice, Parties: snapshotParties(company, recipient), Lines: lines}
	applyTotals(&document)
	return document, nil
}

// storeLineVAT stores the VAT of each line. It differs from the draft's when the recipient has
// come under another rounding rule since.
func storeLineVAT(tx *gorm.DB, lines []model.InvoiceLine) error {
	vatCentsByLineID := make(map[uuid.UUID]int64, len(lines))
	for _, line := range lines {
		vatCentsByLineID[line.ID] = line.VATCents
	}
	vatCentsJSON, err := json.Marshal(vatCentsByLineID)
	if err != nil {
		return err
	}
	return tx.Exec(`
		UPDATE invoice_lines SET vat_cents = value::bigint FROM jsonb_each_text(?::jsonb)
		WHERE id = key::uuid AND vat_cents <> value::bigint`, string(vatCentsJSON)).Error
}

// issueDrafts books the payments made on site, numbers the stored drafts, snapshots their parties
// and stores their PDFs. Call it late in tx: other issuers of the company wait until tx ends.
func issueDrafts(tx *gorm.DB, companyID uuid.UUID, drafts []*invoicepdf.Document) error {
	if err := bookOnSitePayments(tx, companyID, drafts); err != nil {
		return err
	}
	if err := assignNumbers(tx, companyID, drafts); err != nil {
		return err
	}
	for _, document := range drafts {
		document.Invoice.Parties, document.Invoice.Status = &document.Parties, contract.InvoiceStatusSent
		if err := database.UpdateAll(tx, &document.Invoice); err != nil {
			return err
		}
	}
	if err := updateBalances(tx, getDocumentInvoiceIDs(drafts)); err != nil {
		return err
	}
	return storePDFs(tx, companyID, drafts)
}

// assignNumbers gives the invoices the next numbers. The company row stays locked until tx ends,
// so numbers have no gaps.
func assignNumbers(tx *gorm.DB, companyID uuid.UUID, documents []*invoicepdf.Document) error {
	var company model.Company
	err := tx.Raw("UPDATE companies SET next_invoice_no = next_invoice_no + ? WHERE id = ? RETURNING invoice_prefix, next_invoice_no",
		len(documents), companyID).Scan(&company).Error
	firstNumber := company.NextInvoiceNo - len(documents)
	for index, document := range documents {
		document.Invoice.Number = new(fmt.Sprintf("%s%04d", company.InvoicePrefix, firstNumber+index))
	}
	return err
}
