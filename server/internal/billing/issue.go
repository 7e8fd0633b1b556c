package billing

import (
	"context"
	"errors"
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

// ensureIssued locks an invoice and, if it is a draft, numbers it, snapshots the parties and
// stores its PDF.
func (s *Service) ensureIssued(tx *gorm.DB, actor model.Actor, id uuid.UUID) (model.Invoice, error) {
	invoice, err := lockInvoice(tx, actor, id)
	if err != nil || invoice.Status != contract.InvoiceStatusDraft {
		return invoice, err
	}
	company, err := s.assignNumber(tx, &invoice)
	if err != nil {
		return invoice, err
	}
	parties, err := snapshotParties(tx, company, invoice.RelationID)
	if err != nil {
		return invoice, err
	}
	if err := errors.Join(checkSellerComplete(parties), checkVATRequirements(invoice, parties)); err != nil {
		return invoice, err
	}
	lines, err := findLines(tx, invoice.ID)
	if err != nil {
		return invoice, err
	}
	if err := recalculateLines(tx, &invoice, lines, parties); err != nil {
		return invoice, err
	}
	invoice.Parties = &parties
	invoice.DueDate = invoice.Date.AddDays(company.PaymentTermDays)
	invoice.Status = derivePaymentStatus(invoice)
	if err := database.UpdateAll(tx, &invoice); err != nil {
		return invoice, err
	}
	return invoice, storePDF(tx, invoicepdf.Document{Invoice: invoice, Parties: parties, Lines: lines})
}

// assignNumber gives invoice the next number and today's date, and returns the company. The
// company row stays locked until tx ends, so numbers have no gaps.
func (s *Service) assignNumber(tx *gorm.DB, invoice *model.Invoice) (model.Company, error) {
	var company model.Company
	err := tx.Raw("UPDATE companies SET next_invoice_no = next_invoice_no + 1 WHERE id = ? RETURNING *", invoice.CompanyID).
		Scan(&company).Error
	invoice.Number = new(fmt.Sprintf("%s%04d", company.InvoicePrefix, company.NextInvoiceNo-1))
	invoice.Date = calendar.GetToday(s.clock)
	return company, err
}

// recalculateLines stores new VAT amounts when the recipient has come under another rounding rule
// since the draft was built.
func recalculateLines(tx *gorm.DB, invoice *model.Invoice, lines []model.InvoiceLine, parties model.InvoiceParties) error {
	storedVATCents := make([]int64, len(lines))
	for index, line := range lines {
		storedVATCents[index] = line.VATCents
	}
	applyTotals(invoice, lines, parties)
	for index, line := range lines {
		if line.VATCents != storedVATCents[index] {
			if err := tx.Model(&line).Update("vat_cents", line.VATCents).Error; err != nil {
				return err
			}
		}
	}
	return nil
}
