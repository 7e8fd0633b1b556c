package billing

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/invoicepdf"
	"zeemplan/server/internal/model"
)

// onSitePayment is what the cleaner received for an assignment on a draft.
type onSitePayment struct {
	model.Payment
	// CreditedInvoiceID is the invoice that holds the payment when the work is being billed again.
	CreditedInvoiceID *uuid.UUID
}

// findOnSitePayments returns the payments to book on the drafts. It omits one that was booked on
// a credited invoice and has been refunded or moved since.
func findOnSitePayments(tx *gorm.DB, draftIDs []uuid.UUID) ([]onSitePayment, error) {
	return database.FindAll[onSitePayment](tx.Table("assignments").
		Select(`assignments.company_id, assignments.id AS assignment_id, assignments.invoice_id, drafts.relation_id,
			on_site_payment_method AS method, (done_at AT TIME ZONE ?)::date AS date,
			coalesce(booked.amount_cents, on_site_payment_cents) AS amount_cents, booked.invoice_id AS credited_invoice_id`,
			calendar.Location.String()).
		Joins("JOIN invoices drafts ON drafts.id = assignments.invoice_id").
		Joins("LEFT JOIN payments booked ON booked.assignment_id = assignments.id").
		Joins("LEFT JOIN invoices credited ON credited.id = booked.invoice_id").
		Where("assignments.invoice_id = ANY(?) AND on_site_payment_cents > 0", database.UUIDArray(draftIDs)).
		Where("booked.id IS NULL OR credited.paid_cents >= booked.amount_cents").
		Order("booked.invoice_id, assignments.id"))
}

// bookOnSitePayments stores the payments and sets each draft's PaidCents and PrepaidCents.
func bookOnSitePayments(tx *gorm.DB, companyID uuid.UUID, drafts []*invoicepdf.Document) error {
	payments, err := findOnSitePayments(tx, getDocumentInvoiceIDs(drafts))
	if err != nil {
		return err
	}
	var newPayments []model.Payment
	paidCentsByInvoiceID := map[uuid.UUID]int64{}
	for _, payment := range payments {
		if payment.CreditedInvoiceID == nil {
			payment.ID = database.NewID()
			newPayments = append(newPayments, payment.Payment)
			paidCentsByInvoiceID[payment.InvoiceID] += payment.AmountCents
			continue
		}
		movedCents, err := moveOnSitePayment(tx, companyID, payment)
		if err != nil {
			return err
		}
		paidCentsByInvoiceID[payment.InvoiceID] += movedCents
	}
	for _, document := range drafts {
		document.Invoice.PaidCents = paidCentsByInvoiceID[document.Invoice.ID]
		document.Invoice.PrepaidCents = document.Invoice.PaidCents
	}
	if len(newPayments) == 0 {
		return nil
	}
	return tx.Create(&newPayments).Error
}

// moveOnSitePayment moves a payment from the credited invoice to the new one, if the credited
// invoice still holds that amount, and returns the amount moved.
func moveOnSitePayment(tx *gorm.DB, companyID uuid.UUID, payment onSitePayment) (int64, error) {
	creditedIDs := []uuid.UUID{*payment.CreditedInvoiceID}
	credited, err := lockInvoices(tx, companyID, creditedIDs)
	if err != nil || credited[0].PaidCents < payment.AmountCents {
		return 0, err
	}
	result := tx.Model(&model.Payment{}).Where("assignment_id = ?", payment.AssignmentID).
		Updates(map[string]any{"invoice_id": payment.InvoiceID, "relation_id": payment.RelationID})
	if result.Error != nil || result.RowsAffected == 0 {
		return 0, result.Error
	}
	return payment.AmountCents, updateBalances(tx, creditedIDs)
}

// updateOnSiteMethod copies a corrected payment's method to the assignment that it was taken for,
// if any. A method that cannot be used on site clears it.
func updateOnSiteMethod(tx *gorm.DB, payment model.Payment) error {
	if payment.AssignmentID == nil {
		return nil
	}
	var method *string
	if contract.OnSitePaymentMethod(payment.Method).Valid() {
		method = &payment.Method
	}
	return tx.Model(&model.Assignment{}).Where("id = ?", payment.AssignmentID).Update("on_site_payment_method", method).Error
}
